import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SPECIES } from '@leafmark/domain/catalogue';
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import Papa from 'papaparse';
import sharp from 'sharp';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createPlainImage, createSignedInClient } from '../../test/support/apiRequests.ts';
import { startTestServer } from '../../test/support/startTestServer.ts';
import { importArchive } from './importArchive.ts';
import { parseOpenLicense } from './license.ts';
import { getSpeciesLabel } from './speciesLabel.ts';

const CC_BY = 'http://creativecommons.org/licenses/by/4.0/';
let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'leafmark-dataset-'));
  return () => rm(directory, { recursive: true });
});

async function importBytes(bytes, maxPhotoCount = 100) {
  const [archivePath, outputDirectory] = [join(directory, 'archive.zip'), join(directory, 'dataset')];
  await writeFile(archivePath, bytes);
  const result = await importArchive({ archivePath, outputDirectory, maxPhotoCount, logWarning: vi.fn() });
  const manifest = await readFile(join(outputDirectory, 'manifest.csv'), 'utf8');
  return { ...result, rows: Papa.parse(manifest, { header: true, skipEmptyLines: true }).data };
}

async function createZip(files) {
  const writer = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, text] of Object.entries(files)) await writer.add(name, new TextReader(text));
  return writer.close();
}

/** Tab-separated and unquoted, as GBIF writes it. The first row of each table is its header. */
function createGbifArchive(occurrences, multimedia) {
  const describeTable = (element, rowType, location, idElement, [header]) =>
    `<${element} rowType="${rowType}" fieldsTerminatedBy="\\t" fieldsEnclosedBy="" ignoreHeaderLines="1">
      <files><location>${location}</location></files><${idElement} index="0"/>
      ${header.map((name, index) => `<field index="${index}" term="http://example.org/terms/${name}"/>`).join('')}
    </${element}>`;
  const formatTable = (rows) => rows.map((row) => `${row.join('\t')}\n`).join('');
  return createZip({
    'verbatim/multimedia.txt': 'other columns',
    'meta.xml': `<archive xmlns="http://rs.tdwg.org/dwc/text/">
      ${describeTable('core', 'http://rs.tdwg.org/dwc/terms/Occurrence', 'occurrence.txt', 'id', occurrences)}
      ${describeTable('extension', 'http://rs.gbif.org/terms/1.0/Multimedia', 'multimedia.txt', 'coreid', multimedia)}
    </archive>`,
    'occurrence.txt': formatTable(occurrences),
    'multimedia.txt': formatTable(multimedia),
  });
}

async function startPhotoServer() {
  const photo = await createPlainImage(1280, 960).jpeg().toBuffer();
  const requestPaths = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url);
    response
      .writeHead(request.url === '/missing' ? 404 : 200)
      .end(request.url === '/page' ? '<html>' : photo);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requestPaths };
}

test("imports Leafmark's research export with its photos and credits", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await (await createSignedInClient(server)).saveFindWithPhoto({ speciesId: 'platanus-hispanica' });
  const response = await server.sendRequest('GET', '/research/occurrences.zip', {
    token: server.researchToken,
  });
  const { rows } = await importBytes(new Uint8Array(await response.arrayBuffer()));
  expect(rows).toMatchObject([
    { speciesId: 'platanus-hispanica', licence: 'CC BY 4.0', author: 'Anonymous Leafmark contributor' },
  ]);
  expect((await sharp(join(directory, 'dataset', rows[0].file)).metadata()).format).toBe('jpeg');
});

test('keeps only usable, openly licensed photos of a GBIF download, and resumes', async () => {
  const { url, requestPaths } = await startPhotoServer();
  const archive = await createGbifArchive(
    [
      ['gbifID', 'scientificName', 'kingdom', 'basisOfRecord', 'license'],
      [1, 'Quercus robur L.', 'Plantae', 'HUMAN_OBSERVATION', 'CC0_1_0'],
      [2, 'Hedera helix L.', 'Plantae', 'HUMAN_OBSERVATION', 'CC0_1_0'],
      [3, 'Quercus L.', 'Plantae', 'HUMAN_OBSERVATION', 'CC0_1_0'],
      [4, 'Quercus robur L.', 'Plantae', 'PRESERVED_SPECIMEN', 'CC0_1_0'],
    ],
    [
      ['gbifID', 'type', 'identifier', 'creator', 'license'],
      [1, 'StillImage', `${url}/oak`, '"Oak" photographer, é', CC_BY],
      [1, 'StillImage', `${url}/missing`, 'A', CC_BY],
      [1, 'StillImage', `${url}/page`, 'A', CC_BY],
      [1, 'StillImage', `${url}/fourth`, 'A', CC_BY],
      [1, 'MovingImage', `${url}/video`, 'A', CC_BY],
      [2, 'StillImage', `${url}/ivy`, '', 'CC0'],
      [2, 'StillImage', `${url}/uncredited`, '', CC_BY],
      [2, 'StillImage', `${url}/non-commercial`, 'A', 'http://creativecommons.org/licenses/by-nc/4.0/'],
      [2, 'StillImage', `${url}/unlicensed`, 'A', ''],
      [3, 'StillImage', `${url}/genus`, 'A', CC_BY],
      [4, 'StillImage', `${url}/herbarium`, 'A', CC_BY],
    ],
  );
  const { rows, skippedCounts } = await importBytes(archive, 3);
  expect(rows).toMatchObject([
    { speciesId: 'quercus-robur', author: '"Oak" photographer, é', origin: `${url}/oak` },
    { speciesId: '_other-species', specimenGroup: 'hedera-helix:2', licence: 'CC0 1.0' },
  ]);
  expect(skippedCounts).toEqual({
    otherLicense: 2,
    noCredit: 1,
    unusableRecord: 2,
    overLimit: 1,
    failedDownload: 2,
  });
  expect(requestPaths.splice(0).sort()).toEqual(['/ivy', '/missing', '/oak', '/page']);

  expect((await importBytes(archive, 3)).rows).toEqual(rows);
  expect(requestPaths.sort()).toEqual(['/missing', '/page']);
});

test('reads every row of tables that span many chunks', async () => {
  const ids = Array.from({ length: 3000 }, (_, index) => index);
  const archive = await createGbifArchive(
    [['gbifID', 'scientificName'], ...ids.map((id) => [id, 'Tilia × europaea L.'])],
    [['gbifID', 'identifier', 'license'], ...ids.map((id) => [id, `photo-${id}`, 'All rights reserved'])],
  );
  expect((await importBytes(archive)).skippedCounts.otherLicense).toBe(ids.length);
});

test("refuses to replace another dataset's manifest", async () => {
  await mkdir(join(directory, 'dataset'));
  await writeFile(join(directory, 'dataset/manifest.csv'), 'file,author\nquercus-robur/1.jpg,A\n');
  await expect(importBytes(await createGbifArchive([['gbifID']], [['gbifID']]))).rejects.toThrow(
    'another dataset',
  );
});

test.each([
  [{ 'records.csv': '' }, 'no meta.xml'],
  [{ 'meta.xml': '<archive><core/></archive>' }, 'Multimedia extension'],
])('names what unsuitable archive %# lacks', async (files, expectedMessage) => {
  await expect(importBytes(await createZip(files))).rejects.toThrow(expectedMessage);
});

test.each([
  ['https://creativecommons.org/publicdomain/zero/1.0/legalcode', 'CC0 1.0'],
  ['CC_BY_4_0', 'CC BY 4.0'],
  ['Photographer (cc-by)', 'CC BY'],
  ['Creative Commons Attribution 3.0', 'CC BY 3.0'],
  ['Photographer (cc-by-sa)', undefined],
  ['CC_BY_NC_4_0', undefined],
  ['Creative Commons Attribution-NoDerivatives 4.0', undefined],
  ['All rights reserved', undefined],
])('reads the licence "%s" as %s', (text, expected) => {
  expect(parseOpenLicense(text)).toBe(expected);
});

test('labels every catalogue name with its own species', () => {
  const labels = SPECIES.map(({ scientificName }) => getSpeciesLabel({ scientificName })?.speciesId);
  expect(labels).toEqual(SPECIES.map(({ id }) => id));
});

test.each([
  ['Tilia ×europaea L.', 'Plantae', 'tilia-europaea'],
  ['Pinus nigra subsp. laricio Maire', 'Plantae', 'pinus-nigra'],
  ['Quercus petraea x robur', 'Plantae', undefined],
  ['Quercus sp.', 'Plantae', undefined],
  ['Sciurus vulgaris', 'Animalia', undefined],
])('labels %s (%s) as %s', (scientificName, kingdom, expectedId) => {
  expect(getSpeciesLabel({ scientificName, kingdom })?.speciesId).toBe(expectedId);
});
