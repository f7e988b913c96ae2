import type { Payload } from '../coding/bits';
import { packDxpedition } from './types/dxpedition';
import { packEuVhfContest } from './types/euVhfContest';
import { packFieldDay } from './types/fieldDay';
import { packFreeText } from './types/freeText';
import { packNonstandard } from './types/nonstandard';
import { packRttyRoundup } from './types/rttyRoundup';
import { packStandard } from './types/standard';
import { packTelemetry } from './types/telemetry';

export interface PackOptions {
  /** Sends type 0.0 even if another type fits: `73` and `0123` would otherwise be telemetry. */
  readonly asFreeText?: boolean;
}

/** In the protocol's order of precedence. */
const PACKERS = [
  packDxpedition,
  packFieldDay,
  packTelemetry,
  packStandard,
  packRttyRoundup,
  packNonstandard,
  packEuVhfContest,
  packFreeText,
];

/** Converts to upper case, trims, and collapses runs of white space. */
export function normalizeMessageText(text: string): string {
  return text.toUpperCase().trim().replace(/\s+/g, ' ');
}

/** Packs `text` as the first type whose grammar fits all of it; returns null if none does. */
export function packMessage(text: string, options: PackOptions = {}): Payload | null {
  const normalizedText = normalizeMessageText(text);
  if (options.asFreeText) {
    return packFreeText(normalizedText);
  }
  for (const packType of PACKERS) {
    const payload = packType(normalizedText);
    if (payload !== null) {
      return payload;
    }
  }
  return null;
}
