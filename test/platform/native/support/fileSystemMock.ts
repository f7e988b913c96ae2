/** Stands in for react-native-fs, for base64 content. */
export const CachesDirectoryPath = '/app data/Caches';
export const MainBundlePath = '/Faintwave.app';
export const files = new Map<string, Buffer>();

function getFile(path: string) {
  const content = files.get(path);
  if (!content) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

export async function stat(path: string) {
  return { size: getFile(path).length };
}

export async function read(path: string, length: number, position: number, encoding: 'base64') {
  if (position >= getFile(path).length) {
    throw new Error('ArrayIndexOutOfBoundsException');
  }
  return getFile(path).toString(encoding, position, position + length);
}

export async function writeFile(path: string, content: string, encoding: 'base64') {
  files.set(path, Buffer.from(content, encoding));
}

export async function appendFile(path: string, content: string, encoding: 'base64') {
  files.set(path, Buffer.concat([getFile(path), Buffer.from(content, encoding)]));
}

export async function exists(path: string) {
  return files.has(path);
}

export async function unlink(path: string) {
  getFile(path);
  files.delete(path);
}

/** As on iOS, it fails if `destinationPath` exists. */
export async function moveFile(sourcePath: string, destinationPath: string) {
  if (files.has(destinationPath)) {
    throw new Error(`'${destinationPath}' already exists`);
  }
  files.set(destinationPath, getFile(sourcePath));
  files.delete(sourcePath);
}
