import type { FileStore, OutgoingFile, PickedFile } from '../FileStore';

/** The browser reads a download's object URL after the click has returned. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Picks files with a file input and shares them as downloads. */
export class BrowserFileStore implements FileStore {
  pickFile(): Promise<PickedFile | null> {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? wrapFile(file) : null);
      });
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  }

  async createFile(name: string, mimeType: string): Promise<OutgoingFile> {
    const parts: Blob[] = [];
    return {
      async append(text) {
        parts.push(new Blob([text]));
      },
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        link.download = name;
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
        return true;
      },
    };
  }
}
