/** Runs the steps of a phone build that need no SDK: autolinking and codegen. */
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { runReactNativeCli } from './support/reactNativeCli';

const PLATFORMS = ['ios', 'android'] as const;
type PlatformName = (typeof PLATFORMS)[number];

/** The libraries that are meant to be linked on one platform only. */
const SINGLE_PLATFORM_LIBRARIES: Partial<Record<string, PlatformName>> = {
  'react-native-sfsymbols': 'ios',
  'react-native-vector-icons': 'android',
};

interface CliConfig {
  project: Record<PlatformName, unknown>;
  dependencies: Partial<Record<string, { platforms: Record<PlatformName, unknown> }>>;
}

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function listNativeLibraries(platform: PlatformName): string[] {
  return Object.keys(readManifest('.').dependencies).filter(
    name =>
      name !== 'react-native' &&
      (SINGLE_PLATFORM_LIBRARIES[name] ?? platform) === platform &&
      readdirSync(join('node_modules', name)).some(entry => entry.endsWith('.podspec')),
  );
}

function findAutolinkingProblems(): string[] {
  const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
  return PLATFORMS.flatMap(platform => {
    if (!config.project[platform]) {
      return [`The ${platform} project was not found`];
    }
    return listNativeLibraries(platform)
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`);
  });
}

function findCodegenProblems(platform: PlatformName): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'faintwave-codegen-'));
  try {
    runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);
    const generatedNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(
      path => basename(path, '.h'),
    );
    return listNativeLibraries(platform)
      .filter(name => {
        const config = readManifest(join('node_modules', name)).codegenConfig;
        return config && !config.includesGeneratedCode && !generatedNames.includes(config.name);
      })
      .map(name => `Codegen produced nothing for ${name} on ${platform}`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Xcode reports a missing resource only when it builds. */
function findMissingXcodeFiles(): string[] {
  const project = readFileSync('ios/Faintwave.xcodeproj/project.pbxproj', 'utf8');
  return [
    ...project.matchAll(/ path = "?((?:Faintwave[./]|\.\.\/)[^";]+)"?; sourceTree = "<group>"/g),
  ]
    .map(([, path]) => join('ios', path))
    .filter(path => !existsSync(path))
    .map(path => `The Xcode project refers to ${path}, which does not exist`);
}

const problems = [
  ...findAutolinkingProblems(),
  ...PLATFORMS.flatMap(findCodegenProblems),
  ...findMissingXcodeFiles(),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('Autolinking and codegen passed for iOS and Android.');
