import { InvalidFileError } from '@core/log/InvalidFileError';
import type { Clock } from '@platform/Clock';
import type { PickedFile } from '@platform/FileStore';
import { formatInteger } from '@utils/format';

import { TimeSlicer } from './TimeSlicer';

const BYTES_PER_MEGABYTE = 1_000_000;
const READ_SIZE_BYTES = 65_536;
/** Text is parsed in pieces of this length, each a few milliseconds of work. */
const PARSE_LENGTH = 16_384;

export class JobCancelledError extends Error {
  override readonly name = 'JobCancelledError';
}

/** Progress, cancellation and time slicing for one import, export, backup or restore. */
export class Job {
  private isCancelled = false;
  private readonly slicer: TimeSlicer;

  constructor(
    clock: Clock,
    /** Receives a fraction from 0 to 1. */
    readonly reportProgress: (fraction: number) => void = () => {},
  ) {
    this.slicer = new TimeSlicer(clock);
  }

  cancel(): void {
    this.isCancelled = true;
  }

  /** Lets the event loop run if that is due, and rejects once the job is cancelled. */
  async passCheckpoint(): Promise<void> {
    await this.slicer.yieldIfDue();
    if (this.isCancelled) {
      throw new JobCancelledError('The job was cancelled');
    }
  }
}

export function assertFileSize(file: PickedFile, maxMegabytes: number): void {
  if (file.sizeBytes === 0) {
    throw new InvalidFileError('This file is empty.');
  }
  if (file.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    const size = formatInteger(Math.ceil(file.sizeBytes / BYTES_PER_MEGABYTE));
    throw new InvalidFileError(
      `This file is ${size} MB, and the limit is ${formatInteger(maxMegabytes)} MB.`,
    );
  }
}

/** Passes `file` to `onText` in pieces, decoded as UTF-8 without a byte order mark. */
export async function readFileText(
  file: PickedFile,
  job: Job,
  onText: (text: string) => void | Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder();
  for (let offset = 0; offset < file.sizeBytes; offset += READ_SIZE_BYTES) {
    const end = Math.min(offset + READ_SIZE_BYTES, file.sizeBytes);
    const bytes = await file.readBytes(offset, end - offset);
    const text = decoder.decode(bytes, { stream: end < file.sizeBytes });
    for (let start = 0; start < text.length; start += PARSE_LENGTH) {
      await job.passCheckpoint();
      await onText(text.slice(start, start + PARSE_LENGTH));
    }
    job.reportProgress(end / file.sizeBytes);
  }
}
