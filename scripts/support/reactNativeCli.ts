import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `react-native` with `args` and returns its standard output. Throws if it fails. */
export function runReactNativeCli(args: readonly string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
