/**
 * Usage: node scripts/runBundled.js ENTRY [ARGUMENT...]
 *
 * Bundles a TypeScript command and runs it. tsx reads every import through a getter, which makes
 * the receiver's inner loops almost twice as slow as they are in the app's worker bundle.
 */
const { compileFunction } = require('node:vm');
const { buildSync } = require('esbuild');

const [entryPath] = process.argv.splice(2, 1);
const { outputFiles } = buildSync({
  entryPoints: [entryPath],
  bundle: true,
  platform: 'node',
  packages: 'external',
  minifySyntax: true,
  write: false,
});
compileFunction(outputFiles[0].text, ['require', 'module'], { filename: entryPath })(require, {});
