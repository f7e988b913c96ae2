import { z } from 'zod';

import type { LogEntry, LogEntryFields } from '@appTypes/LogEntry';

import { ALL_TIME } from './filter';

/** The characters that an ADIF field name may contain, in upper case. */
export const FIELD_NAME_PATTERN = /^[A-Z0-9_][^a-z,:<>{}\r\n]{0,99}$/;

/** The stored form of an entry, in backups and in the queue of unsaved contacts. */
export const logEntrySchema = z.object({
  id: z.string().regex(/^[\w.:-]{1,100}$/),
  call: z.string().min(1),
  grid: z.string().nullable(),
  band: z.string(),
  freqMHz: z.number().positive().nullable(),
  mode: z.string(),
  qsoDateMs: z.number().min(ALL_TIME.fromMs).max(ALL_TIME.toMs),
  rstSent: z.string(),
  rstRcvd: z.string(),
  myCall: z.string(),
  myGrid: z.string(),
  comment: z.string().nullable(),
  extraFields: z.record(z.string().regex(FIELD_NAME_PATTERN), z.string()),
  qrzUploaded: z.boolean(),
  qrzLogId: z.string().nullable(),
  updatedAtMs: z.number(),
  deleted: z.boolean(),
}) satisfies z.ZodType<LogEntry>;

export function createLogEntry(id: string, fields: LogEntryFields, nowMs: number): LogEntry {
  return { qrzUploaded: false, ...fields, id, qrzLogId: null, updatedAtMs: nowMs, deleted: false };
}

/** Returns the ADIF fields that mark a contact as made from the park `parkReference`. */
export function createParkFields(parkReference: string): Record<string, string> {
  return parkReference ? { MY_SIG: 'POTA', MY_SIG_INFO: parkReference } : {};
}
