import { findForbiddenModules } from '@scripts/support/releaseBundle';

const findIn = (path: string) => findForbiddenModules([`/dev/project/${path}`], '/dev/project');

test.each([
  'dev/fakes/FakeClock.ts',
  'test/support/renderApp.tsx',
  'desktop/main.ts',
  'src/platform/browser/WebAudioInput.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/serialport/dist/index.js',
  'node_modules/other/node_modules/@serialport/stream/dist/index.js',
])('forbids %s in a release bundle', path => {
  expect(findIn(path)).toEqual([path]);
});

test.each([
  'src/platform/native/keychainStore.ts',
  'node_modules/react-native-webview/lib/WebView.js',
  'node_modules/library/dev/index.js',
])('allows %s in a release bundle', path => {
  expect(findIn(path)).toEqual([]);
});
