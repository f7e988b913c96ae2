import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import {
  CloudError,
  type CloudErrorCode,
  type CloudFile,
  type CloudStore,
} from '@platform/CloudStore';
import { getErrorMessage } from '@utils/errors';

/** iOS lists a file that it has not downloaded as `.NAME.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

const ERROR_CODES: Partial<Record<string, CloudErrorCode>> = {
  // There is no container while iCloud Drive is off for the app.
  [CloudStorageErrorCode.DIRECTORY_NOT_FOUND]: 'signedOut',
  // The library reports no cause for a failed write; inside the container it is a lack of space.
  [CloudStorageErrorCode.WRITE_ERROR]: 'full',
};

function throwCloudError(error: { code?: string }): never {
  throw new CloudError(ERROR_CODES[error.code ?? ''] ?? 'failed', getErrorMessage(error));
}

/** The root of the app's iCloud container, which the Files app does not show. iOS only. */
export class ICloudStore implements CloudStore {
  private readonly storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  async listFiles(): Promise<CloudFile[]> {
    if (!(await this.storage.isCloudAvailable())) {
      throw new CloudError('signedOut', 'isCloudAvailable() returned false');
    }
    const names = await this.storage.readdir('/').catch(throwCloudError);
    return Promise.all(names.map(name => this.describeFile(name)));
  }

  readFile(name: string): Promise<string> {
    return this.storage.readFile(name).catch(throwCloudError);
  }

  writeFile(name: string, text: string): Promise<void> {
    return this.storage.writeFile(name, text).catch(throwCloudError);
  }

  async appendFile(name: string, text: string): Promise<void> {
    // The library appends to an evicted file by creating it anew, which would discard its content.
    await this.storage.stat(name).catch(throwCloudError);
    await this.storage.appendFile(name, text).catch(throwCloudError);
  }

  private async describeFile(listedName: string): Promise<CloudFile> {
    await this.storage.triggerSync(listedName).catch(() => {
      // A file that was never uploaded cannot be downloaded; its local content is current.
    });
    const placeholderMatch = PLACEHOLDER_PATTERN.exec(listedName);
    if (placeholderMatch) {
      return { name: placeholderMatch[1], revision: null };
    }
    const revision = await this.storage.stat(listedName).then(
      ({ size, mtimeMs }) => `${size}:${mtimeMs}`,
      // iOS can evict or replace a file after it was listed.
      error =>
        error.code === CloudStorageErrorCode.FILE_NOT_FOUND ? null : throwCloudError(error),
    );
    return { name: listedName, revision };
  }
}
