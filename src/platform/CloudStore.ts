export interface CloudFile {
  readonly name: string;
  /** Changes whenever the content does. null while the file is not yet on this device. */
  readonly revision: string | null;
}

export type CloudErrorCode = 'signedOut' | 'full' | 'failed';

export class CloudError extends Error {
  override readonly name = 'CloudError';

  constructor(
    readonly code: CloudErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** One private directory that the user's devices share. Every method rejects with a CloudError. */
export interface CloudStore {
  /** Also requests the download of every file that is absent or outdated on this device. */
  listFiles(): Promise<CloudFile[]>;
  readFile(name: string): Promise<string>;
  writeFile(name: string, text: string): Promise<void>;
  appendFile(name: string, text: string): Promise<void>;
}
