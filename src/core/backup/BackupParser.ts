import { z } from 'zod';

import type { LogEntry } from '@appTypes/LogEntry';
import { formatInteger } from '@utils/format';

import { logEntrySchema } from '../log/entry';
import { ALL_TIME } from '../log/filter';
import { InvalidFileError } from '../log/InvalidFileError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type RestoredProfile,
  restoredProfileSchema,
} from './backupFormat';
import { JsonArraySplitter } from './JsonArraySplitter';

const NOT_A_BACKUP =
  'This file is not a Faintwave backup. To bring in a log from another program, use Import ADIF.';
const DAMAGED = 'This backup is damaged or was not copied completely.';
const NEWER_VERSION = 'This backup is from a newer Faintwave. Update the app, then restore it.';

const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const outlineSchema = z.object({
  createdAtMs: z.number().min(0).max(ALL_TIME.toMs),
  profile: restoredProfileSchema,
  entries: z.array(z.unknown()),
});

export interface BackupSummary {
  readonly createdAtMs: number;
  readonly profile: RestoredProfile;
  /** Without tombstones. */
  readonly contactCount: number;
}

function getInvalidPath(error: z.ZodError): string {
  return error.issues[0].path.join('.');
}

/** Validates a backup, given in pieces of any size. Every failure is an InvalidFileError. */
export class BackupParser {
  private readonly splitter = new JsonArraySplitter();
  private readonly ids = new Set<string>();
  private elementCount = 0;
  private contactCount = 0;
  private hasStarted = false;
  private hasFormatName = false;
  /** Reported by `finish`, after the version, which may be what explains it. */
  private entryProblem: string | null = null;

  /** Returns the entries that are complete. They count as valid only once `finish` returns. */
  parseChunk(chunk: string): LogEntry[] {
    if (!this.hasStarted && chunk.trim() !== '') {
      this.hasStarted = true;
      if (!chunk.trimStart().startsWith('{')) {
        throw new InvalidFileError(NOT_A_BACKUP);
      }
    }
    this.hasFormatName ||= chunk.includes(BACKUP_FORMAT);
    try {
      return this.splitter.splitChunk(chunk).flatMap(text => this.parseEntry(text) ?? []);
    } catch {
      throw this.createSyntaxError();
    }
  }

  finish(): BackupSummary {
    const document = this.parseOutline();
    const identity = identitySchema.safeParse(document);
    if (!identity.success) {
      throw new InvalidFileError(NOT_A_BACKUP);
    }
    if (identity.data.version > BACKUP_VERSION) {
      throw new InvalidFileError(NEWER_VERSION);
    }
    const outline = outlineSchema.safeParse(document);
    if (!outline.success) {
      throw new InvalidFileError(`This backup has an invalid “${getInvalidPath(outline.error)}”.`);
    }
    if (this.entryProblem) {
      throw new InvalidFileError(this.entryProblem);
    }
    const { createdAtMs, profile, entries } = outline.data;
    if (entries.length !== this.elementCount || entries.some(entry => entry !== null)) {
      throw new InvalidFileError(DAMAGED);
    }
    return { createdAtMs, profile, contactCount: this.contactCount };
  }

  private parseEntry(text: string): LogEntry | null {
    this.elementCount++;
    if (this.entryProblem) {
      return null;
    }
    const { data: entry, error } = logEntrySchema.safeParse(JSON.parse(text));
    if (!entry || this.ids.has(entry.id)) {
      const problem = error ? `an invalid “${getInvalidPath(error)}”` : 'the id of an earlier one';
      this.entryProblem = `Contact ${formatInteger(this.elementCount)} in this backup has ${problem}.`;
      return null;
    }
    this.ids.add(entry.id);
    this.contactCount += entry.deleted ? 0 : 1;
    return entry;
  }

  private parseOutline(): unknown {
    try {
      return JSON.parse(this.splitter.getOutline());
    } catch {
      throw this.createSyntaxError();
    }
  }

  private createSyntaxError(): InvalidFileError {
    return new InvalidFileError(this.hasFormatName ? DAMAGED : NOT_A_BACKUP);
  }
}
