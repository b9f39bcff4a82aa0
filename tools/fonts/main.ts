import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { MOBILE_DIRECTORY } from '../web/buildWebApp.ts';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets/fonts');
const SOURCE_DIRECTORIES = ['components', 'navigation', 'screens'];

const TEXT_FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
];
const LICENSE_FILES = [
  '@expo-google-fonts/inter/LICENSE_FONT',
  '@expo-google-fonts/poppins/LICENSE_FONT',
  '@mdi/font/LICENSE',
];

/** Latin with its accents, Welsh ones included, and punctuation. The system's fonts draw other scripts. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x300, 0x328],
  [0x1e80, 0x1e85],
  [0x1ef2, 0x1ef3],
  [0x2000, 0x203a],
  [0x20ac, 0x20ac],
  [0x2212, 0x2212],
] as const;

const readPackageFile = (specifier: string) => readFile(createRequire(import.meta.url).resolve(specifier));

async function writeSubset(specifier: string, codePoints: number[]): Promise<void> {
  const subset = await subsetFont(await readPackageFile(specifier), String.fromCodePoint(...codePoints));
  await writeFile(path.join(OUTPUT_DIRECTORY, path.basename(specifier)), subset);
}

async function collectStringLiterals(): Promise<Set<string>> {
  const literals = new Set<string>();
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(MOBILE_DIRECTORY, name))) {
    for (const file of await readdir(directory, { recursive: true })) {
      if (!/(?<!\.test)\.tsx?$/.test(file)) continue;
      const source = await readFile(path.join(directory, file), 'utf8');
      for (const [literal] of source.matchAll(/(?<=['"])[a-z0-9-]+(?=['"])/g)) literals.add(literal);
    }
  }
  return literals;
}

/** Maps each icon whose name occurs in the app's source to its code point. */
async function findIconCodePoints(): Promise<Record<string, number>> {
  const literals = await collectStringLiterals();
  const stylesheet = String(await readPackageFile('@mdi/font/css/materialdesignicons.css'));
  const codePoints: Record<string, number> = {};
  for (const [, name = '', hex = ''] of stylesheet.matchAll(
    /\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g,
  )) {
    if (literals.has(name)) codePoints[name] = parseInt(hex, 16);
  }
  return codePoints;
}

const textCodePoints = TEXT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);
for (const specifier of TEXT_FONTS) await writeSubset(specifier, textCodePoints);

const iconCodePoints = await findIconCodePoints();
await writeSubset('@mdi/font/fonts/materialdesignicons-webfont.ttf', Object.values(iconCodePoints));
await writeFile(path.join(OUTPUT_DIRECTORY, 'icons.json'), `${JSON.stringify(iconCodePoints, null, 2)}\n`);

const licenses = await Promise.all(LICENSE_FILES.map(readPackageFile));
await writeFile(path.join(OUTPUT_DIRECTORY, 'LICENSES.txt'), licenses.join('\n\n'));
