/**
 * Fields R1 and g15: the text after the callsigns of a standard message.
 *
 *   0..32399       grid
 *   32401..32404   nothing, RRR, RR73, 73
 *   32405..32485   report -30..+50
 *   32486..32505   report -50..-31
 */
import { packGrid4, unpackGrid4 } from './gridField';
import { formatReport, parseReport } from './reportField';

export interface ExchangeField {
  readonly hasRoger: boolean;
  readonly g15: number;
}

/** In the order of their codes, both in g15 and in the field r2 of type 4. */
export const ACKNOWLEDGEMENTS: readonly string[] = ['', 'RRR', 'RR73', '73'];

const ACKNOWLEDGEMENT_OFFSET = 32401;
const REPORT_OFFSET = 32435;
const MAX_REPORT_DB = 50;
/** Reports below this value wrap around to the codes above +50. */
const MIN_UNWRAPPED_REPORT_DB = -30;
const REPORT_COUNT = 2 * MAX_REPORT_DB + 1;

export function packExchange(text: string): ExchangeField | null {
  // Grids are tried first so that RR73 is sent as the grid square RR73, as WSJT-X sends it.
  const grid = packGrid4(text.replace(/^R /, ''));
  if (grid !== null) {
    return { hasRoger: text.startsWith('R '), g15: grid };
  }
  if (ACKNOWLEDGEMENTS.includes(text)) {
    return { hasRoger: false, g15: ACKNOWLEDGEMENT_OFFSET + ACKNOWLEDGEMENTS.indexOf(text) };
  }
  const reportDb = parseReport(text.replace(/^R/, ''));
  if (reportDb === null || Math.abs(reportDb) > MAX_REPORT_DB) {
    return null;
  }
  const wrappedDb = reportDb < MIN_UNWRAPPED_REPORT_DB ? reportDb + REPORT_COUNT : reportDb;
  return { hasRoger: text.startsWith('R'), g15: REPORT_OFFSET + wrappedDb };
}

/** Returns '' if nothing follows the callsigns, and null for an unassigned value. */
export function unpackExchange({ hasRoger, g15 }: ExchangeField): string | null {
  const grid = unpackGrid4(g15);
  if (grid !== null) {
    return hasRoger ? `R ${grid}` : grid;
  }
  const wrappedDb = g15 - REPORT_OFFSET;
  if (wrappedDb < MIN_UNWRAPPED_REPORT_DB) {
    return ACKNOWLEDGEMENTS[g15 - ACKNOWLEDGEMENT_OFFSET] ?? null;
  }
  if (wrappedDb >= MIN_UNWRAPPED_REPORT_DB + REPORT_COUNT) {
    return null;
  }
  const report = formatReport(wrappedDb > MAX_REPORT_DB ? wrappedDb - REPORT_COUNT : wrappedDb);
  return hasRoger ? `R${report}` : report;
}

/** True if the exchange may follow `CQ` and a callsign: nothing, or a grid without `R`. */
export function isCqExchange({ hasRoger, g15 }: ExchangeField): boolean {
  return g15 === ACKNOWLEDGEMENT_OFFSET || (!hasRoger && unpackGrid4(g15) !== null);
}
