import { readFileSync } from 'node:fs';

import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';

const readText = (path: string) => readFileSync(path, 'utf8');
const findAll = (path: string, pattern: RegExp) =>
  [...readText(path).matchAll(pattern)].map(match => match[1]);

const ANDROID_MAIN = 'android/app/src/main';

test("both projects carry the package's version", () => {
  expect([
    ...findAll('android/app/build.gradle', /versionName "(.*)"/g),
    ...findAll('ios/Faintwave.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.*);/g),
  ]).toEqual([version, version, version]);
});

test('both projects start the component that the entry point registers', () => {
  expect([
    ...findAll(
      `${ANDROID_MAIN}/java/app/faintwave/MainActivity.kt`,
      /getMainComponentName.*"(.*)"/g,
    ),
    ...findAll('ios/Faintwave/SceneDelegate.swift', /withModuleName: "(.*)"/g),
  ]).toEqual([appName, appName]);
});

test('Android declares only the network and the microphone', () => {
  const permissions = findAll(
    `${ANDROID_MAIN}/AndroidManifest.xml`,
    /android\.permission\.(\w+)" \/>/g,
  );

  expect(permissions).toEqual(['INTERNET', 'RECORD_AUDIO']);
});

test('iOS declares no background mode', () => {
  expect(readText('ios/Faintwave/Info.plist')).not.toContain('UIBackgroundModes');
});

test.each(['data_extraction_rules', 'full_backup_content'])(
  "Android's %s includes the log's database",
  rules => {
    const [databaseName] = findAll(
      'src/platform/native/sqliteDriver.ts',
      /DATABASE_NAME = '(.*)'/g,
    );

    expect(findAll(`${ANDROID_MAIN}/res/xml/${rules}.xml`, /domain="root" path="(.*)"/g)).toContain(
      `${databaseName}.db`,
    );
  },
);
