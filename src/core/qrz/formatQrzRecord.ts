import type { LogEntryFields } from '@appTypes/LogEntry';

import { formatAdifRecord } from '../adif/formatAdif';

const NON_ASCII_CHARACTERS = /[\u{80}-\u{10ffff}]/gu;

function convertToAscii(character: string): string {
  const baseLetter = character.normalize('NFD')[0];
  return baseLetter <= '~' ? baseLetter : '?';
}

/**
 * QRZ does not document how it counts non-ASCII text, so `é` is sent as `e` and `日` as `?`.
 * Each code point becomes one character, which keeps the field lengths valid.
 */
export function formatQrzRecord(entry: LogEntryFields, fallbackCall: string): string {
  return formatAdifRecord(entry, fallbackCall).trim().replace(NON_ASCII_CHARACTERS, convertToAscii);
}
