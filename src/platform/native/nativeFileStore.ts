import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  moveFile,
  read,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';

import type { FileStore, OutgoingFile, PickedFile } from '@platform/FileStore';

/** A provider's own file name may hold characters that are not valid in a path. */
const LOCAL_COPY_NAME = 'import';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // ADIF has no registered type, so any narrower filter would disable .adi files.
    const [document] = await pick({ type: [types.allFiles] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** A picked document may be remote or unseekable. Resolves with the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  // The picker never deletes its copies; at one fixed path, each replaces the previous one.
  const path = `${CachesDirectoryPath}/${LOCAL_COPY_NAME}`;
  if (await exists(path)) {
    await unlink(path);
  }
  await moveFile(decodeURIComponent(copy.localUri.replace(/^file:\/\//, '')), path);
  return path;
}

async function pickFile(): Promise<PickedFile | null> {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  const path = await copyToCache(document.uri);
  const { size: sizeBytes } = await stat(path);
  return {
    name: document.name ?? LOCAL_COPY_NAME,
    sizeBytes,
    async readBytes(offset, length) {
      const byteCount = Math.min(length, sizeBytes - offset);
      // For a count of 0, iOS reads the whole file; past the end, Android throws.
      if (byteCount <= 0) {
        return new Uint8Array(0);
      }
      return toByteArray(await read(path, byteCount, offset, 'base64'));
    },
  };
}

async function createFile(name: string, mimeType: string): Promise<OutgoingFile> {
  // Android can share a file only from the cache directory.
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, '', 'base64');
  return {
    // The library's own UTF-8 encoder is JavaScript and throws on an unpaired surrogate.
    append: text => appendFile(path, fromByteArray(new TextEncoder().encode(text)), 'base64'),
    async share() {
      const url = `file://${encodeURI(path)}`;
      const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
      return success;
    },
  };
}

export const nativeFileStore: FileStore = { pickFile, createFile };
