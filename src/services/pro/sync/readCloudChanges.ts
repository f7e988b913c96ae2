import { isNewerLine } from '@core/sync/merge';
import { findHeaderProblem, getLineEntryId, type HeaderProblem } from '@core/sync/syncFile';
import type { CloudFile, CloudStore } from '@platform/CloudStore';

import type { Job } from '../../log/Job';

const LINES_PER_CHECKPOINT = 200;

export type FileProblem = HeaderProblem | 'downloading';

/** How much of one file has been merged. */
export interface FileCursor {
  readonly revision: string | null;
  /** The index after the last complete line. */
  readonly offset: number;
  /** Exceeds `offset` if the file ends in a half-written line. */
  readonly length: number;
  /** The text that ends at `offset`. A file that no longer has it there was replaced. */
  readonly lastLine: string;
  readonly problem: FileProblem | null;
}

export type FileCursors = ReadonlyMap<string, FileCursor>;

export interface CloudChanges {
  /** The newest line of each entry, by id. */
  readonly lines: Map<string, string>;
  readonly cursors: Map<string, FileCursor>;
  /** Lines that an earlier pass merged are no longer in the cloud. */
  readonly hasLostLines: boolean;
}

const START_CURSOR: FileCursor = {
  revision: null,
  offset: 0,
  length: 0,
  lastLine: '',
  problem: null,
};

/** Adds the complete lines after `cursor` to `lines`, and returns the position after them. */
async function collectLines(
  text: string,
  cursor: FileCursor,
  lines: Map<string, string>,
  job: Job,
): Promise<Pick<FileCursor, 'offset' | 'lastLine'>> {
  let offset = cursor.offset || text.indexOf('\n') + 1;
  let { lastLine } = cursor;
  let lineCount = 0;
  for (let end = text.indexOf('\n', offset); end >= 0; end = text.indexOf('\n', offset)) {
    lastLine = text.slice(offset, end);
    offset = end + 1;
    const id = getLineEntryId(lastLine);
    if (isNewerLine(lastLine, lines.get(id))) {
      lines.set(id, lastLine);
    }
    if (++lineCount % LINES_PER_CHECKPOINT === 0) {
      await job.passCheckpoint();
    }
  }
  return { offset, lastLine };
}

/** Reads what `files` gained after `previousCursors`. A file with a problem is only reported. */
export async function readCloudChanges(
  cloudStore: CloudStore,
  files: readonly CloudFile[],
  previousCursors: FileCursors,
  job: Job,
): Promise<CloudChanges> {
  const lines = new Map<string, string>();
  const cursors = new Map<string, FileCursor>();
  let hasLostLines = [...previousCursors.keys()].some(
    name => !files.some(file => file.name === name),
  );

  async function readFile({ name, revision }: CloudFile, cursor: FileCursor): Promise<FileCursor> {
    if (revision === null) {
      return { ...cursor, revision, problem: 'downloading' };
    }
    if (revision === cursor.revision) {
      return cursor;
    }
    const text = await cloudStore.readFile(name).catch(() => null);
    if (text === null) {
      // Without a revision, the next pass tries again.
      return { ...cursor, revision: null, problem: 'unreadable' };
    }
    hasLostLines ||= cursor.offset > 0 && !text.endsWith(`${cursor.lastLine}\n`, cursor.offset);
    const problem = findHeaderProblem(text);
    if (problem) {
      return { ...START_CURSOR, revision, problem };
    }
    const position = await collectLines(text, cursor, lines, job);
    const { length } = text;
    return {
      ...position,
      revision,
      length,
      problem: position.offset < length ? 'incomplete' : null,
    };
  }

  for (const file of files) {
    cursors.set(file.name, await readFile(file, previousCursors.get(file.name) ?? START_CURSOR));
  }
  return { lines, cursors, hasLostLines };
}
