const path = require('node:path');
const { compilerOptions } = require('../tsconfig.json');

/** The `paths` of tsconfig.json in the form that Babel and Vite take: `@core` to a directory. */
const pathAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.resolve(__dirname, '..', path.dirname(target)),
  ]),
);

module.exports = { pathAliases };
