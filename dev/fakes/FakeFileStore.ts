import type { FileStore, OutgoingFile, PickedFile } from '@platform/FileStore';

export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export class FakeFileStore implements FileStore {
  /** What the picker returns. null means that the user dismisses it. */
  pickedFile: PickedFile | null = null;
  /** While set, appending to a file rejects with it. */
  writeError: Error | null = null;
  /** Whether the user completes the share sheet. */
  isShareAccepted = true;
  readonly sharedFiles: SharedFile[] = [];

  setPickedFile(name: string, content: string | Uint8Array): void {
    this.pickedFile = createPickedFile(name, content);
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  async createFile(name: string, mimeType: string): Promise<OutgoingFile> {
    let text = '';
    return {
      append: async part => {
        if (this.writeError) {
          throw this.writeError;
        }
        text += part;
      },
      share: async () => {
        if (this.isShareAccepted) {
          this.sharedFiles.push({ name, mimeType, text });
        }
        return this.isShareAccepted;
      },
    };
  }
}
