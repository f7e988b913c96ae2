/** Builds a phone's release JavaScript as Xcode or Gradle would, and checks what it contains. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { Argument, program } from 'commander';

import { getErrorMessage } from '@utils/errors';

import { runReactNativeCli } from './support/reactNativeCli';
import { findForbiddenModules } from './support/releaseBundle';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Metro writes an index map with one section per module. */
interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sections }: IndexMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections.flatMap(section => section.map.sources);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no hermesc for ${process.platform}`);
  }
  const args = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  execFileSync(join('node_modules/hermes-compiler/hermesc', executable), args, {
    stdio: 'inherit',
  });
}

function buildBundle(platform: string, { maxWorkers }: { maxWorkers?: string }): void {
  const outputDirectory = join('dist', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
    ...(maxWorkers ? [`--max-workers=${maxWorkers}`] : []),
  ]);

  const sources = readSourcePaths(sourceMapPath);
  const forbiddenModules = findForbiddenModules(sources, process.cwd());
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenModules.join('\n')}`);
  }

  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${bytecodePath}: ${sources.length} modules, ${sizeMb} MB`);
}

try {
  program
    .addArgument(new Argument('<platform>').choices(['ios', 'android']))
    .option('--max-workers <count>', "limit Metro's transform processes")
    .action(buildBundle)
    .parse();
} catch (error) {
  program.error(getErrorMessage(error));
}
