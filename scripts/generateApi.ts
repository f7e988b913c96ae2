// Generates the app's and the server's API types from server/openapi.yaml.
// With --check, fails if either committed file differs from the generated text.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const CONTRACT_PATH = path.resolve('server/openapi.yaml');
const APP_TYPES_PATH = 'src/api/schema.generated.ts';
const SERVER_TYPES_PATH = 'server/internal/api/api.generated.go';
const SERVER_CONFIG_PATH = path.resolve('server/internal/api/codegen.yaml');

async function generateAppTypes(): Promise<string> {
  const source = astToString(await openapiTS(pathToFileURL(CONTRACT_PATH)));
  const prettierOptions = await resolveConfig(APP_TYPES_PATH);
  return format(COMMENT_HEADER + source, {
    ...prettierOptions,
    filepath: APP_TYPES_PATH,
  });
}

function generateServerTypes(): string {
  return execFileSync(
    'go',
    ['tool', 'oapi-codegen', '-config', SERVER_CONFIG_PATH, CONTRACT_PATH],
    { cwd: 'server', encoding: 'utf8' },
  );
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const sourcesByPath = {
    [APP_TYPES_PATH]: await generateAppTypes(),
    [SERVER_TYPES_PATH]: generateServerTypes(),
  };

  for (const [filePath, source] of Object.entries(sourcesByPath)) {
    if (!values.check) {
      writeFileSync(filePath, source);
    } else if (readFileSync(filePath, 'utf8') !== source) {
      console.error(`${filePath} differs from server/openapi.yaml; run "npm run generate:api"`);
      process.exitCode = 1;
    }
  }
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
