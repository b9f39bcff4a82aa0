import { BlobReader, TextWriter, ZipReader } from '@zip.js/zip.js';
import Papa from 'papaparse';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { convert } from 'xmlbuilder2';
import { createSignedInClient, type SignedInClient } from '../../../test/support/apiRequests.ts';
import { insertFinds } from '../../../test/support/insertFinds.ts';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';

const ARCHIVE_PATH = '/research/occurrences.zip';
let server: TestServer;
let client: SignedInClient;

beforeAll(async () => {
  server = await startTestServer();
  client = await createSignedInClient(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.database.queryRows('delete from finds');
});

async function downloadArchive(instance = server) {
  const response = await instance.sendRequest('GET', ARCHIVE_PATH, { token: instance.researchToken });
  const files: Record<string, string> = {};
  for (const entry of await new ZipReader(new BlobReader(await response.blob())).getEntries()) {
    files[entry.filename] = await entry.getData(new TextWriter());
  }
  const parseCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  return { files, occurrences: parseCsv(files['occurrence.csv']), media: parseCsv(files['multimedia.csv']) };
}

describe('GET /research/occurrences.zip', () => {
  it('requires RESEARCH_TOKEN', async () => {
    for (const token of [undefined, 'wrong', client.token]) {
      expect((await server.sendRequest('GET', ARCHIVE_PATH, { token })).status).toBe(401);
    }
  });

  it('is off, with the photo links, when RESEARCH_TOKEN is unset', async () => {
    const { photoRemoteKey } = await client.saveFindWithPhoto();
    const instance = await startTestServer({
      database: server.database,
      environment: { RESEARCH_TOKEN: '' },
    });
    onTestFinished(instance.close);
    for (const path of [ARCHIVE_PATH, `/research/photos/${photoRemoteKey}.jpg`]) {
      expect((await instance.sendRequest('GET', path, { token: server.researchToken })).status).toBe(404);
    }
  });

  it('describes every CSV column in meta.xml, also with no records', async () => {
    const { files, occurrences } = await downloadArchive();
    expect(occurrences).toEqual([]);
    expect(files['eml.xml']).toContain('creativecommons.org/licenses/by/4.0/legalcode');
    const { core, extension } = convert(files['meta.xml'], { format: 'object' }).archive;
    for (const [table, firstIndex] of [
      [core, 0],
      [extension, 1],
    ]) {
      const header = files[table.files.location].trimEnd().split(',');
      const fields = table.field.map((field) => [Number(field['@index']), field['@term'].split('/').at(-1)]);
      expect(fields).toEqual([...header.entries()].slice(firstIndex));
    }
  });

  it('exports the record with its taxon keys and nothing personal', async () => {
    const { id } = await client.saveFindWithPhoto({
      speciesId: 'alnus-glutinosa',
      locationPrecision: 'km1',
      lat: 51.478912,
      lng: -0.295573,
      accuracyM: 5,
      confidence: 0.8234,
      label: 'secret label',
      notes: 'secret notes',
    });
    const { files, occurrences } = await downloadArchive();
    expect(occurrences).toMatchObject([
      {
        basisOfRecord: 'HumanObservation',
        scientificName: 'Alnus glutinosa',
        taxonID: 'NHMSYS0000455771',
        taxonConceptID: 'https://www.gbif.org/species/2876213',
        eventDate: '2025-06-01',
        decimalLatitude: '51.48',
        decimalLongitude: '-0.30',
        coordinateUncertaintyInMeters: '758',
        dataGeneralizations: expect.stringContaining('rounded'),
        identificationVerificationStatus: 'Unconfirmed - not reviewed',
        identificationRemarks: expect.stringContaining('0.82'),
        license: 'CC-BY',
      },
    ]);
    expect(Object.values(files).join()).not.toMatch(
      new RegExp(['secret', '51\\.4789', id, client.email, client.userId].join('|')),
    );
  });

  it.each([
    ['an exact fix', { lat: 51.489366, lng: -0.119926, accuracyM: 8 }, 'GB', 'TQ306783'],
    ['a rounded fix', { lat: 52.65798, lng: 1.71605, locationPrecision: 'km1' }, 'GB', 'TG51'],
    ['Belfast', { lat: 54.597, lng: -5.93 }, 'GB', 'J338740'],
    ['County Meath', { lat: 53.485267, lng: -6.920535 }, 'IE', 'N7148'],
    ['Jersey', { lat: 49.2, lng: -2.13 }, 'JE', ''],
    ['no position', {}, '', ''],
  ])(
    'gives the country and grid reference for %s',
    async (_description, fields, countryCode, gridReference) => {
      await client.saveFind(fields);
      expect((await downloadArchive()).occurrences).toMatchObject([{ countryCode, gridReference }]);
    },
  );

  it('exports a Find with no photo and no position', async () => {
    await client.saveFind({ locationPrecision: 'km1' });
    const { occurrences, media } = await downloadArchive();
    expect(occurrences).toMatchObject([
      { decimalLatitude: '', geodeticDatum: '', coordinateUncertaintyInMeters: '', dataGeneralizations: '' },
    ]);
    expect(media).toEqual([]);
  });

  it('drops an unshared Find and its photo link, and keeps the id when it is shared again', async () => {
    const { id, revision } = await client.saveFindWithPhoto();
    const { occurrences, media } = await downloadArchive();
    const { occurrenceID, identifier } = media[0];
    expect(occurrences).toMatchObject([{ occurrenceID }]);
    expect((await fetch(identifier)).headers.get('Content-Type')).toBe('image/jpeg');

    await client.sendRequest('DELETE', `/finds/${id}`);
    expect(await downloadArchive()).toMatchObject({ occurrences: [], media: [] });
    expect((await fetch(identifier)).status).toBe(404);

    await client.saveFind({ baseRevision: revision + 1 }, id);
    expect((await downloadArchive()).occurrences).toMatchObject([{ occurrenceID }]);
  });

  it('builds photo links from PUBLIC_URL', async () => {
    const { photoRemoteKey } = await client.saveFindWithPhoto();
    const instance = await startTestServer({
      database: server.database,
      environment: { PUBLIC_URL: 'https://leafmark.example/' },
    });
    onTestFinished(instance.close);
    expect((await downloadArchive(instance)).media).toMatchObject([
      { identifier: `https://leafmark.example/research/photos/${photoRemoteKey}.jpg` },
    ]);
  });

  it('gives each record a distinct id across cursor batches and accounts', async () => {
    const { id } = await client.saveFind();
    await (await createSignedInClient(server)).saveFind({}, id);
    await insertFinds(server.database, 1197);
    const { occurrences, media } = await downloadArchive();
    expect(new Set(occurrences.map((row) => row.occurrenceID)).size).toBe(1199);
    expect(media).toHaveLength(1197);
  });
});
