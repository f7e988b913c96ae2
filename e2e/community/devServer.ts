import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { test as base } from '@playwright/test';

const START_TIMEOUT_MS = 300_000;

/** Starts the Go dev server on a free port, with a database that it deletes when it stops. */
async function startDevServer() {
  const flags = ['-ephemeral', '-address', '127.0.0.1:0'];
  // `go run` does not forward signals, so the server gets a process group of its own.
  const child = spawn('go', ['-C', 'server', 'run', './cmd/devserver', ...flags], {
    detached: true,
  });
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  await once(child, 'spawn');
  const closed = once(child, 'close');

  for await (const line of createInterface({ input: child.stdout })) {
    const url = line.match(/^Faintwave dev server: (\S+)/)?.[1];
    if (url) {
      child.stdout.resume();
      return {
        url,
        async stop() {
          process.kill(-child.pid, 'SIGTERM');
          await closed;
        },
      };
    }
  }
  await closed;
  throw new Error(`The dev server exited before it was ready:\n${errorOutput}`);
}

export const test = base.extend({
  serverUrl: [
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
});

export async function getJson(url) {
  return (await fetch(url)).json();
}
