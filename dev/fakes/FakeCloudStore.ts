import { CloudError, type CloudFile, type CloudStore } from '@platform/CloudStore';

export type FakeCloudMode = 'available' | 'signedOut' | 'full' | 'failed';

/** One device's view of a cloud directory. Devices of one account share `files`. */
export class FakeCloudStore implements CloudStore {
  mode: FakeCloudMode = 'available';
  /** The files that are listed but not yet downloaded. */
  readonly pendingNames = new Set<string>();
  /** Cuts the other devices' files to this share of their length, as a half-written file is. */
  visibleFraction = 1;
  private readonly writtenNames = new Set<string>();
  private readonly revisions = new Map<string, { text: string; revision: number }>();

  constructor(readonly files = new Map<string, string>()) {}

  async listFiles(): Promise<CloudFile[]> {
    this.assertMode('signedOut', 'failed');
    return [...this.files.keys()].map(name => ({
      name,
      revision: this.pendingNames.has(name) ? null : this.getRevision(name),
    }));
  }

  async readFile(name: string): Promise<string> {
    this.assertMode('signedOut', 'failed');
    if (!this.files.has(name) || this.pendingNames.has(name)) {
      throw new CloudError('failed', `File ${name} is not on this device`);
    }
    return this.getVisibleText(name);
  }

  async writeFile(name: string, text: string): Promise<void> {
    this.assertMode('signedOut', 'failed', 'full');
    this.writtenNames.add(name);
    this.files.set(name, text);
  }

  appendFile(name: string, text: string): Promise<void> {
    return this.writeFile(name, (this.files.get(name) ?? '') + text);
  }

  private getVisibleText(name: string): string {
    const text = this.files.get(name) ?? '';
    return this.writtenNames.has(name) ? text : text.slice(0, text.length * this.visibleFraction);
  }

  private getRevision(name: string): string {
    const text = this.getVisibleText(name);
    const previous = this.revisions.get(name);
    const revision = previous?.text === text ? previous.revision : (previous?.revision ?? 0) + 1;
    this.revisions.set(name, { text, revision });
    return String(revision);
  }

  private assertMode(...failingModes: Exclude<FakeCloudMode, 'available'>[]): void {
    const code = failingModes.find(mode => mode === this.mode);
    if (code) {
      throw new CloudError(code, `mode is ${code}`);
    }
  }
}
