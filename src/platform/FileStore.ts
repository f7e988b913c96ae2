export interface PickedFile {
  readonly name: string;
  readonly sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface OutgoingFile {
  /** Appends `text` as UTF-8. */
  append(text: string): Promise<void>;
  /** Opens the share sheet or save dialog. Resolves with false if the user dismisses it. */
  share(): Promise<boolean>;
}

export interface FileStore {
  /** Opens the system's file picker. Resolves with null if the user dismisses it. */
  pickFile(): Promise<PickedFile | null>;
  createFile(name: string, mimeType: string): Promise<OutgoingFile>;
}
