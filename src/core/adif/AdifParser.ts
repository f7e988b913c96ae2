import { FIELD_NAME_PATTERN } from '../log/entry';
import { findCharacterEnd, findValueEnd, getLookaheadLength } from './valueLength';

export const PROGRAM_ID = 'Faintwave';

/** A longer declared length is taken as damage, so that it cannot swallow the records after it. */
const MAX_VALUE_LENGTH = 65_536;
const MAX_TAG_LENGTH = 128;
const MAX_CACHED_TAG_COUNT = 10_000;
const DIGITS = /^\d+$/;
/** A value without these has the same length in every convention, and holds no part of a tag. */
const SPECIAL_CHARACTER = /[^ -;=-~]/;
/** A second value for one of these means that the <EOR> between two records is missing. */
const IDENTITY_FIELDS = new Set(['CALL', 'QSO_DATE', 'TIME_ON']);
const LINE_BREAKS = /\r\n|\r|\n/g;

export interface AdifRecord {
  /** Trimmed, non-empty values by upper-case field name. */
  readonly fields: Record<string, string>;
  /** True if the record has no `<EOR>`, two identities, or a value that runs past the file's end. */
  readonly isDamaged: boolean;
}

interface Tag {
  readonly name: string;
  /** null for a tag that carries no value. */
  readonly length: number | null;
}

function parseTag(text: string): Tag {
  const [name, length = ''] = text.split(':', 2).map(part => part.trim().toUpperCase());
  const isField = DIGITS.test(length) && FIELD_NAME_PATTERN.test(name);
  return { name, length: isField ? Number(length) : null };
}

/** Splits ADI text, given in pieces of any size, into records. Runs in linear time. */
export class AdifParser {
  /** Whether the text so far had an `<EOH>`. */
  hasHeader = false;
  private unparsedText = '';
  private fields: Record<string, string> = {};
  private isDamaged = false;
  private locateValueEnd = findValueEnd;
  /** A file repeats a few hundred distinct tags. */
  private readonly tagCache = new Map<string, Tag>();

  /** Returns the records that are complete. The last call must pass `isFinal`. */
  parseChunk(chunk: string, isFinal: boolean): AdifRecord[] {
    const text = this.unparsedText + chunk;
    const records: AdifRecord[] = [];
    let cursor = 0;
    for (;;) {
      const open = text.indexOf('<', cursor);
      const close = open < 0 ? -1 : text.indexOf('>', open);
      if (close < 0) {
        cursor = Math.max(cursor, text.length - MAX_TAG_LENGTH);
        break;
      }
      const tagStart = text.lastIndexOf('<', close);
      cursor = close + 1;
      if (close - tagStart >= MAX_TAG_LENGTH) {
        continue;
      }
      const { name, length } = this.getTag(text.slice(tagStart + 1, close));
      if (name === 'EOR') {
        this.endRecord(records);
      } else if (name === 'EOH') {
        this.endHeader(records);
      } else if (length !== null) {
        const isWaiting = !isFinal && cursor + getLookaheadLength(length) > text.length;
        if (isWaiting && length <= MAX_VALUE_LENGTH) {
          cursor = tagStart;
          break;
        }
        cursor = this.readField(text, cursor, name, length);
      }
    }
    this.unparsedText = text.slice(cursor);

    // Fields after the last record are a trailer unless they begin a contact.
    if (isFinal && (this.isDamaged || this.fields.CALL || this.fields.QSO_DATE)) {
      this.isDamaged = true;
      this.endRecord(records);
    }
    return records;
  }

  private getTag(text: string): Tag {
    let tag = this.tagCache.get(text);
    if (!tag) {
      tag = parseTag(text);
      if (this.tagCache.size < MAX_CACHED_TAG_COUNT) {
        this.tagCache.set(text, tag);
      }
    }
    return tag;
  }

  /** Returns the index at which parsing continues. */
  private readField(text: string, start: number, name: string, length: number): number {
    // A length in UTF-8 bytes is at most three times the length in code units.
    if (length > MAX_VALUE_LENGTH || length > 3 * (text.length - start)) {
      this.isDamaged = true;
      return start;
    }
    let end = start + length;
    let value = text.slice(start, end);
    if (SPECIAL_CHARACTER.test(value)) {
      end = this.locateValueEnd(text, start, length);
      value = text.slice(start, end).replace(LINE_BREAKS, '\r\n');
    }
    if (end >= text.length && length > 0) {
      this.isDamaged = true;
      return start;
    }
    value = value.trim();
    if (value !== '') {
      if ((this.fields[name] ?? value) !== value && IDENTITY_FIELDS.has(name)) {
        this.isDamaged = true;
      }
      this.fields[name] = value;
    }
    return end;
  }

  private endHeader(records: AdifRecord[]): void {
    this.hasHeader = true;
    this.locateValueEnd = this.fields.PROGRAMID === PROGRAM_ID ? findCharacterEnd : findValueEnd;
    // In concatenated files, the previous file may end inside a record.
    if (this.fields.CALL && this.fields.QSO_DATE) {
      records.push({ fields: this.fields, isDamaged: true });
    }
    this.fields = {};
    this.isDamaged = false;
  }

  private endRecord(records: AdifRecord[]): void {
    records.push({ fields: this.fields, isDamaged: this.isDamaged });
    this.fields = {};
    this.isDamaged = false;
  }
}
