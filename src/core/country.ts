import { parseCallsign } from '@ham2k/lib-callsigns';
import { analyzeFromCountryFile, useBuiltinCountryFile } from '@ham2k/lib-country-files';

/** A DXCC entity. */
export interface Country {
  readonly dxccCode: number;
  readonly name: string;
}

/** Maritime and aeronautical mobile stations count for no entity. */
const NO_ENTITY_SUFFIX = /\/(MM|AM)$/;

let isCountryFileLoaded = false;

/** Returns the entity of an upper-case callsign. The first call loads the prefix table. */
export function findCountry(callsign: string): Country | null {
  if (NO_ENTITY_SUFFIX.test(callsign)) {
    return null;
  }
  if (!isCountryFileLoaded) {
    // eslint-disable-next-line react-hooks/rules-of-hooks -- a plain function despite its name
    useBuiltinCountryFile();
    isCountryFileLoaded = true;
  }
  const { dxccCode, entityName } = analyzeFromCountryFile(parseCallsign(callsign));
  return dxccCode && entityName ? { dxccCode, name: entityName } : null;
}
