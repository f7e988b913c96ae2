import { BANDS } from '../band';
import { normalizeBandName } from './fieldValues';
import type { LogFilter } from './filter';
import { parseSearchDate } from './searchDates';

/** `FRIDAY 8 JANUARY 2027` is the longest phrase. */
const MAX_PHRASE_WORD_COUNT = 4;
const MAX_WORD_COUNT = 12;

function parsePhrase(phrase: string, nowMs: number): LogFilter | null {
  const band = BANDS.find(({ name }) => name === normalizeBandName(phrase));
  // `2 0 M` is not a band; `20 M` is.
  if (band && !/\d \d/.test(phrase)) {
    return { band: band.name };
  }
  const timeRanges = parseSearchDate(phrase, nowMs);
  return timeRanges.length > 0 ? { timeRanges } : null;
}

/** Returns the longest band or date at the start of `words`, and the count of words it takes. */
function findLeadingPhrase(words: string[], nowMs: number): [LogFilter, number] | null {
  for (let count = Math.min(words.length, MAX_PHRASE_WORD_COUNT); count > 0; count--) {
    // In `JAN 2027 20 M` the number belongs to the band.
    const isSplittingBand = /^[CM]?M$/.test(words[count] ?? '');
    const filter = isSplittingBand ? null : parsePhrase(words.slice(0, count).join(' '), nowMs);
    if (filter) {
      return [filter, count];
    }
  }
  return null;
}

/**
 * Converts the search field's text to a filter. Bands and dates are recognized; every other word
 * is literal text to find in the callsign or the grid.
 */
export function parseSearch(text: string, nowMs: number): LogFilter {
  // Operators write Ø for the zero in a callsign.
  const normalized = text.toUpperCase().replace(/Ø/g, '0');
  const words = normalized
    .split(/[\s\0]+/)
    .filter(Boolean)
    .slice(0, MAX_WORD_COUNT);
  const terms: string[] = [];
  let filter: LogFilter = {};
  while (words.length > 0) {
    const [phraseFilter, wordCount] = findLeadingPhrase(words, nowMs) ?? [null, 1];
    const [firstWord] = words.splice(0, wordCount);
    if (phraseFilter) {
      filter = { ...filter, ...phraseFilter };
    } else {
      terms.push(firstWord);
    }
  }
  return { ...filter, terms };
}
