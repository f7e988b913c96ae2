import { v4 as createUuid } from 'uuid';

import type { LogEntry } from '@appTypes/LogEntry';
import { AdifParser, type AdifRecord } from '@core/adif/AdifParser';
import { convertRecord, type InvalidRecordReason } from '@core/adif/convertRecord';
import { DuplicateIndex } from '@core/log/DuplicateIndex';
import { InvalidFileError } from '@core/log/InvalidFileError';
import { deriveImportId, IMPORTED_UPDATED_AT_MS, resolveImportIds } from '@core/sync/importId';
import { BATCH_SIZE } from '@database/LogRepository';
import type { PickedFile } from '@platform/FileStore';

import { assertFileSize, type Job, JobCancelledError, readFileText } from './Job';
import type { LogDatabase } from './LogDatabase';

/** About 500,000 records of a QRZ export, or two million of WSJT-X. */
export const MAX_ADIF_MEGABYTES = 500;
/** A file with no header and no record this far in is rejected without reading the rest. */
const MAX_PREAMBLE_LENGTH = 500_000;
const MAX_LISTED_RECORD_COUNT = 20;
const NOT_ADIF =
  'This file has no ADIF records. Export your log as ADIF (.adi) text, not as ADX, CSV, ' +
  'Cabrillo, UTF-16 or a ZIP archive.';

export type SkipReason = 'duplicate' | InvalidRecordReason;

export interface InvalidRecord {
  /** The position in the file, from 1. */
  readonly recordNumber: number;
  readonly call: string | null;
  readonly reason: InvalidRecordReason;
}

export interface ImportSummary {
  addedCount: number;
  skippedCount: number;
  skippedByReason: Partial<Record<SkipReason, number>>;
  /** The first few records that were skipped for a reason other than being duplicates. */
  invalidRecords: InvalidRecord[];
  /** Records in which bytes that are not UTF-8 were replaced. */
  replacedCharacterRecordCount: number;
  isCancelled: boolean;
}

function hasReplacedCharacter({ fields }: AdifRecord): boolean {
  return Object.values(fields).some(value => value.includes('\ufffd'));
}

/** One import of one file. Each batch is stored as it is read, and a second run skips it. */
export class AdifImport {
  private readonly summary: ImportSummary = {
    addedCount: 0,
    skippedCount: 0,
    skippedByReason: {},
    invalidRecords: [],
    replacedCharacterRecordCount: 0,
    isCancelled: false,
  };
  private readonly parser = new AdifParser();
  private readonly duplicates = new DuplicateIndex();
  /** One random id for the import and a counter: random bytes are slow to get on a phone. */
  private readonly idPrefix = createUuid().slice(0, -8);
  private randomIdCount = 0;
  private batch: LogEntry[] = [];
  private recordCount = 0;
  private textLength = 0;
  private hasReplacedText = false;

  constructor(
    private readonly database: LogDatabase,
    private readonly job: Job,
  ) {}

  /** Resolves also when cancelled. Batches that were stored before a rejection remain. */
  async importFile(file: PickedFile): Promise<ImportSummary> {
    assertFileSize(file, MAX_ADIF_MEGABYTES);
    try {
      await readFileText(file, this.job, text => this.importText(text, false));
      await this.importText('', true);
    } catch (error) {
      if (!(error instanceof JobCancelledError)) {
        throw error;
      }
      this.summary.isCancelled = true;
    } finally {
      await this.database.flush();
    }
    return this.summary;
  }

  private async importText(text: string, isFinal: boolean): Promise<void> {
    this.textLength += text.length;
    this.hasReplacedText ||= text.includes('\ufffd');
    const records = this.parser.parseChunk(text, isFinal);
    if (this.recordCount === 0 && records.length > 0) {
      await this.loadExistingContacts();
    }
    for (const record of records) {
      this.addRecord(record);
      if (this.batch.length === BATCH_SIZE) {
        await this.writeBatch();
      }
    }

    const isAdif = this.parser.hasHeader || this.recordCount > 0;
    if (!isAdif && (isFinal || this.textLength > MAX_PREAMBLE_LENGTH)) {
      throw new InvalidFileError(NOT_ADIF);
    }
    if (isFinal && this.batch.length > 0) {
      await this.writeBatch();
    }
  }

  private async loadExistingContacts(): Promise<void> {
    await this.database.runExclusive(repository =>
      repository.scanSummaries(contacts => {
        contacts.forEach(contact => this.duplicates.addContact(contact));
        return this.job.passCheckpoint();
      }),
    );
  }

  private addRecord(record: AdifRecord): void {
    const recordNumber = ++this.recordCount;
    if (this.hasReplacedText && hasReplacedCharacter(record)) {
      this.summary.replacedCharacterRecordCount++;
    }
    const contact = convertRecord(record);
    if (typeof contact === 'string') {
      this.countSkippedRecord(contact);
      if (this.summary.invalidRecords.length < MAX_LISTED_RECORD_COUNT) {
        const call = record.fields.CALL?.toUpperCase() ?? null;
        this.summary.invalidRecords.push({ recordNumber, call, reason: contact });
      }
      return;
    }
    if (this.duplicates.hasDuplicate(contact)) {
      this.countSkippedRecord('duplicate');
      return;
    }
    this.duplicates.addContact(contact);
    const id = deriveImportId(contact) ?? this.createRandomId();
    this.batch.push({ ...contact, id, updatedAtMs: IMPORTED_UPDATED_AT_MS, deleted: false });
  }

  private createRandomId(): string {
    return this.idPrefix + (++this.randomIdCount).toString(16).padStart(8, '0');
  }

  private countSkippedRecord(reason: SkipReason): void {
    const { skippedByReason } = this.summary;
    skippedByReason[reason] = (skippedByReason[reason] ?? 0) + 1;
    this.summary.skippedCount++;
  }

  private async writeBatch(): Promise<void> {
    const { batch } = this;
    this.batch = [];
    await this.database.runExclusive(async repository => {
      const stored = await repository.findEntries(batch.map(entry => entry.id));
      const entries = resolveImportIds(batch, stored, () => this.createRandomId());
      if (entries.length > 0) {
        this.database.events.emit('changed', await repository.insertEntries(entries));
      }
      this.summary.addedCount += entries.length;
      batch.slice(entries.length).forEach(() => this.countSkippedRecord('duplicate'));
    });
  }
}
