// Generates the licence list of the About page from the production dependencies in
// package-lock.json and from the bundled fonts and data.
// With --check, fails if the committed list differs from the generated one.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const OUTPUT_PATH = 'src/app/Settings/licenses.generated.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)([.-].*)?$/i;
const HORIZONTAL_RULE_PATTERN = /^[-=*_]{4,}\s*$/gm;

interface Component {
  readonly name: string;
  readonly license: string;
  readonly text: string;
}

interface LockedPackage {
  readonly license?: string;
  readonly dev?: boolean;
  readonly devOptional?: boolean;
  readonly optional?: boolean;
}

/** Packages whose package.json has no `license` field. */
const UNDECLARED_LICENSES: Readonly<Record<string, string>> = {
  '@ham2k/lib-maidenhead-grid': 'MIT',
  '@nozbe/sqlite': 'Public domain',
  'base-64': 'MIT',
};

function listBundledAssets(): Component[] {
  return [
    {
      name: 'Amateur Radio Country Files',
      license: 'Data by AD1C',
      text: 'Country names and prefixes are collected by Jim Reisert, AD1C: country-files.com.',
    },
    {
      name: 'JetBrains Mono',
      license: 'OFL-1.1',
      text: readFileSync('assets/fonts/OFL.txt', 'utf8'),
    },
    {
      name: 'Material Design Icons',
      license: 'Apache-2.0',
      text: 'Icon font by Pictogrammers, under the Apache License 2.0: apache.org/licenses/LICENSE-2.0.',
    },
    {
      name: 'Natural Earth',
      license: 'Public domain',
      text: 'The offline map is made with Natural Earth: naturalearthdata.com.',
    },
  ];
}

function readPackage(directory: string, declaredLicense: string | undefined): Component {
  const name = directory.replace(/^.*node_modules\//, '');
  const license = declaredLicense ?? UNDECLARED_LICENSES[name];
  if (!license) {
    throw new Error(`${name} declares no license; add it to UNDECLARED_LICENSES`);
  }
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
  return { name, license, text: text || `Licence: ${license}. See npmjs.com/package/${name}.` };
}

/** Optional packages are omitted: they are build tools for one operating system. */
function listProductionPackages(): Component[] {
  const lockedPackages: Record<string, LockedPackage> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  const components = Object.entries(lockedPackages)
    .filter(([directory, it]) => directory !== '' && !it.dev && !it.devOptional && !it.optional)
    .map(([directory, it]) => readPackage(directory, it.license));
  const componentsByName = new Map(components.map(component => [component.name, component]));
  return [...componentsByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Most licences share their paragraphs, so each distinct paragraph is stored once. */
function generateLicenseList(): string {
  const indexesByParagraph = new Map<string, number>();
  function getParagraphIndex(paragraph: string): number {
    const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size;
    indexesByParagraph.set(paragraph, index);
    return index;
  }

  const components = [...listBundledAssets(), ...listProductionPackages()].map(
    ({ name, license, text }) => ({
      name,
      license,
      paragraphIndexes: text
        .replace(HORIZONTAL_RULE_PATTERN, '')
        .trim()
        .split(/\n\s*\n/)
        .map(paragraph => getParagraphIndex(paragraph.replace(/\s+/g, ' ').trim())),
    }),
  );
  const formatLines = (items: unknown[]): string =>
    `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;
  const paragraphs = [...indexesByParagraph.keys()];
  return `{"components":${formatLines(components)},"paragraphs":${formatLines(paragraphs)}}\n`;
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const licenseList = generateLicenseList();
if (!values.check) {
  writeFileSync(OUTPUT_PATH, licenseList);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== licenseList) {
  console.error(`${OUTPUT_PATH} differs from package-lock.json; run "npm run generate:licenses"`);
  process.exitCode = 1;
}
