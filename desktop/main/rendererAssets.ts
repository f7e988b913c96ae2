import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { lookup as findMimeType } from 'mrmime';

export const APP_SCHEME = 'app';
/** IndexedDB, and so the log, belongs to this origin: changing it loses every user's log. */
export const APP_ORIGIN = `${APP_SCHEME}://faintwave`;

/** The renderer may contact `serverUrl` only. QRZ and time servers are the main process's. */
export function createContentSecurityPolicy(serverUrl: string | null): string {
  const origin = serverUrl && new URL(serverUrl).origin;
  return [
    "default-src 'none'",
    "script-src 'self'",
    "worker-src 'self'",
    "font-src 'self'",
    // react-native-web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    // The waterfall's strips are data URLs.
    "img-src 'self' data:",
    `connect-src ${origin ? `${origin} ${origin.replace(/^http/, 'ws')}` : "'none'"}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the built renderer in `directory`, and nothing outside it. */
export function createAssetHandler(
  directory: string,
  serverUrl: string | null,
): (request: Pick<Request, 'url'>) => Promise<Response> {
  const policy = createContentSecurityPolicy(serverUrl);
  return async ({ url }) => {
    // URL parsing removes dot segments. No asset name needs percent-decoding, which would add some.
    const { pathname } = new URL(url);
    const fileName = pathname === '/' ? 'index.html' : pathname;
    const content = /^[\w./-]+$/.test(fileName)
      ? await readFile(path.join(directory, fileName)).catch(() => null)
      : null;
    if (!content) {
      return new Response(null, { status: 404 });
    }
    const headers = {
      'Content-Type': findMimeType(fileName) ?? 'application/octet-stream',
      'Content-Security-Policy': policy,
      'X-Content-Type-Options': 'nosniff',
    };
    return new Response(new Uint8Array(content), { headers });
  };
}
