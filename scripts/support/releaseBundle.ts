import { relative, sep } from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'e2e', 'desktop', 'src/platform/browser'];
const FORBIDDEN_PACKAGES = ['react-native-web', 'serialport', '@serialport'];

/** The modules among the absolute `sourcePaths` that a phone release must not contain. */
export function findForbiddenModules(
  sourcePaths: readonly string[],
  projectRoot: string,
): string[] {
  return sourcePaths
    .map(path => relative(projectRoot, path).split(sep).join('/'))
    .filter(
      path =>
        FORBIDDEN_DIRECTORIES.some(directory => path.startsWith(`${directory}/`)) ||
        FORBIDDEN_PACKAGES.some(name => path.includes(`node_modules/${name}/`)),
    );
}
