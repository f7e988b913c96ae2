/** Builds the self-contained page in which phones run the modem worker. */
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const WORKER_ENTRY_PATH = 'src/modem/worker/main.browser.ts';
const PAGE_ENTRY_PATH = 'src/platform/native/decoder/page.browser.ts';
const OUTPUT_PATH = path.join(
  PROJECT_DIRECTORY,
  'src/platform/native/decoder/decoderPage.generated.js',
);

/**
 * @param {string} entryPath
 * @param {Record<string, string>} define Global identifiers and their replacement expressions.
 * @returns {string} One script. esbuild escapes any `</script` in it.
 */
function bundleScript(entryPath, define = {}) {
  const { outputFiles } = buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    define,
    format: 'iife',
    minify: true,
    target: ['safari15', 'chrome90'],
    write: false,
  });
  return outputFiles[0].text;
}

/**
 * @param {string} script
 * @returns {string} A page that may run `script` and its blob workers, and may load nothing.
 */
function createPageHtml(script) {
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    'worker-src blob:',
    'child-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return (
    '<!doctype html><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${policy}">` +
    `<script>${script}</script>`
  );
}

/**
 * Writes the page as a module that exports `DECODER_PAGE_HTML`.
 *
 * @returns {string} The page's HTML.
 */
function buildDecoderPage() {
  const workerSource = bundleScript(WORKER_ENTRY_PATH);
  const html = createPageHtml(
    bundleScript(PAGE_ENTRY_PATH, { WORKER_SOURCE: JSON.stringify(workerSource) }),
  );
  const moduleSource = `export const DECODER_PAGE_HTML = ${JSON.stringify(html)};\n`;
  // Metro and Jest may run at once: an unchanged module is left alone, and a new one appears whole.
  if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== moduleSource) {
    const temporaryPath = `${OUTPUT_PATH}.${process.pid}`;
    writeFileSync(temporaryPath, moduleSource);
    renameSync(temporaryPath, OUTPUT_PATH);
  }
  return html;
}

module.exports = { buildDecoderPage };
