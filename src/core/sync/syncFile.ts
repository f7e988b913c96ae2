import { z } from 'zod';

import type { LogEntry } from '@appTypes/LogEntry';

import { logEntrySchema } from '../log/entry';

const SYNC_FORMAT = 'faintwave-sync';
const SYNC_VERSION = 1;

/** The order of the values in a line. `id` must stay first. */
const LINE_FIELDS = [
  'id',
  'updatedAtMs',
  'deleted',
  'call',
  'grid',
  'band',
  'freqMHz',
  'mode',
  'qsoDateMs',
  'rstSent',
  'rstRcvd',
  'myCall',
  'myGrid',
  'comment',
  'qrzUploaded',
  'qrzLogId',
  'extraFields',
] as const satisfies readonly (keyof LogEntry)[];

const ID_OFFSET = '["'.length;
const headerSchema = z.object({ format: z.literal(SYNC_FORMAT), version: z.number() });

/** A sync file is this header, then one line for each version of an entry. */
export const SYNC_HEADER = `${JSON.stringify({ format: SYNC_FORMAT, version: SYNC_VERSION })}\n`;

export type HeaderProblem = 'incomplete' | 'unreadable' | 'newerVersion';

export function formatSyncFileName(fileId: string): string {
  return `log-${fileId}.jsonl`;
}

/** Also true for the copies that iCloud makes in a conflict, such as `log-ID 2.jsonl`. */
export function isSyncFileName(name: string): boolean {
  return /^log-.+\.jsonl$/.test(name);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function findHeaderProblem(fileText: string): HeaderProblem | null {
  const headerLength = fileText.indexOf('\n');
  if (headerLength < 0) {
    return SYNC_HEADER.startsWith(fileText) ? 'incomplete' : 'unreadable';
  }
  const header = headerSchema.safeParse(parseJson(fileText.slice(0, headerLength)));
  if (!header.success) {
    return 'unreadable';
  }
  return header.data.version > SYNC_VERSION ? 'newerVersion' : null;
}

/** Equal entries give equal lines, so most lines are compared without being parsed. */
export function formatSyncLine(entry: LogEntry): string {
  return JSON.stringify(LINE_FIELDS.map(field => entry[field]));
}

/** Reads the id without parsing `line`; an id has no character that JSON escapes. */
export function getLineEntryId(line: string): string {
  return line.slice(ID_OFFSET, line.indexOf('"', ID_OFFSET));
}

/** Returns null unless `line` holds a valid entry. */
export function parseSyncLine(line: string): LogEntry | null {
  const values = parseJson(line);
  if (!Array.isArray(values)) {
    return null;
  }
  const fields: Record<string, unknown> = {};
  LINE_FIELDS.forEach((field, index) => (fields[field] = values[index]));
  return logEntrySchema.safeParse(fields).data ?? null;
}
