import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

describe('plates CLI', () => {
  let outputDirectory;

  function runCli(...args) {
    const mainPath = path.join(import.meta.dirname, 'main.ts');
    return promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      mainPath,
      '--output',
      outputDirectory,
      ...args,
    ]);
  }

  beforeEach(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'leafmark-plates-'));
  });
  afterEach(() => rm(outputDirectory, { recursive: true }));

  it('writes the plates of a genus, the index and a contact sheet', async () => {
    await runCli(
      '--species',
      'larix',
      '--parts',
      'bark',
      '--size',
      '250',
      '--sheet',
      path.join(outputDirectory, 'sheet.png'),
    );
    expect(await readdir(outputDirectory)).toEqual([
      'captions.json',
      'cutouts.ts',
      'index.ts',
      'larix-decidua',
      'larix-kaempferi',
      'sheet.png',
    ]);
    expect(await readdir(path.join(outputDirectory, 'larix-decidua'))).toEqual([
      'bark-small.webp',
      'bark.webp',
    ]);
  });

  it.each([
    [['--species', 'quercus-alba'], 'is not a species id or genus'],
    [['--parts', 'root'], 'Expected leaf'],
    [['--size', '9000'], 'Expected an integer from 250 to 2400'],
    [['--species', 'pinus', '--parts', 'leaf'], 'No selected species has'],
  ])('rejects %j and writes nothing', async (args, expectedMessage) => {
    await expect(runCli(...args)).rejects.toThrow(expectedMessage);
    expect(await readdir(outputDirectory)).toEqual([]);
  });
});
