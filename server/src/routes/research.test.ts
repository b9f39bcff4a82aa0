import { BlobReader, TextWriter, ZipReader } from '@zip.js/zip.js';
import Papa from 'papaparse';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { convert } from 'xmlbuilder2';
import { createSignedInClient, type SignedInClient } from '../../../test/support/apiRequests.ts';
import { insertFinds } from '../../../test/support/insertFinds.ts';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';

const ARCHIVE_PATH = '/research/occurrences.zip';
/** Ordnance Survey's test point TP09, at 530625, 178388. */
const LONDON = { lat: 51.489366, lng: -0.119926 };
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
  return {
    files,
    occurrences: parseCsv(files['occurrence.csv']),
    media: parseCsv(files['multimedia.csv']),
    measurements: parseCsv(files['measurementorfact.csv']),
  };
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
      [extension[0], 1],
      [extension[1], 1],
    ]) {
      const header = files[table.files.location].trimEnd().split(',');
      const fields = table.field.map((field) => [Number(field['@index']), field['@term'].split('/').at(-1)]);
      expect(fields).toEqual([...header.entries()].slice(firstIndex));
    }
  });

  it('exports the record with its taxon keys and nothing personal', async () => {
    const treeId = crypto.randomUUID();
    const { id } = await client.saveFindWithPhoto({
      treeId,
      site: 'secret site',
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
        recordedBy: 'Anonymous Leafmark contributor',
        occurrenceRemarks: '',
        license: 'CC-BY',
      },
    ]);
    expect(Object.values(files).join()).not.toMatch(
      new RegExp(['secret', '51\\.4789', id, treeId, client.email, client.userId].join('|')),
    );
  });

  it.each([
    ['a good fix', { ...LONDON, accuracyM: 5 }, 'GB', 'TQ30627838', '5'],
    ['a fair fix', { ...LONDON, accuracyM: 12 }, 'GB', 'TQ306783', '12'],
    ['a typed 1 km square', { ...LONDON, accuracyM: 708 }, 'GB', 'TQ3078', '708'],
    ['a rounded fix', { ...LONDON, locationPrecision: 'km1' }, 'GB', 'TQ37E', '758'],
    [
      'a rounded fix in Edinburgh',
      { lat: 55.92478, lng: -3.29479, locationPrecision: 'km1' },
      'GB',
      'NT17V',
      '741',
    ],
    ['a typed 10 km square', { ...LONDON, accuracyM: 7072 }, 'GB', 'TQ37', '7072'],
    ['a radius beyond any square', { ...LONDON, accuracyM: 20_000 }, 'GB', '', '20000'],
    ['Belfast', { lat: 54.597, lng: -5.93 }, 'GB', 'J338740', '30'],
    ['County Meath', { lat: 53.485267, lng: -6.920535 }, 'IE', 'N717488', '30'],
    ['Paris', { lat: 48.86, lng: 2.35 }, 'FR', '', '30'],
    ['no position', {}, '', '', ''],
  ])(
    'gives the country, grid reference and uncertainty for %s',
    async (_description, fields, countryCode, gridReference, coordinateUncertaintyInMeters) => {
      await client.saveFind(fields);
      expect((await downloadArchive()).occurrences).toMatchObject([
        { countryCode, gridReference, coordinateUncertaintyInMeters },
      ]);
    },
  );

  it('codes Jersey apart from the UK', async () => {
    await client.saveFind({ lat: 49.2, lng: -2.13 });
    expect((await downloadArchive()).occurrences).toMatchObject([{ countryCode: 'JE' }]);
  });

  it("gives the tree's details and the identification as data", async () => {
    const details = {
      girthCm: 240,
      heightM: 21.5,
      condition: 'declining',
      stage: 'fruit',
      origin: 'planted',
    };
    const identification = { identificationMethod: 'key', modelVersion: 'model "2"' };
    await client.saveFind({
      ...LONDON,
      ...details,
      ...identification,
      confidence: 0.8234,
      certainty: 'likely',
    });
    const {
      occurrences: [occurrence],
      measurements,
    } = await downloadArchive();
    expect(occurrence).toMatchObject({
      degreeOfEstablishment: 'cultivated',
      vitality: 'alive',
      reproductiveCondition: 'fruiting',
    });
    expect(JSON.parse(occurrence.dynamicProperties)).toEqual({
      ...details,
      ...identification,
      recognitionScore: 0.823,
      recorderCertainty: 'likely',
      qualityFlags: [],
    });
    expect(measurements.map(Object.values)).toEqual([
      [occurrence.occurrenceID, 'trunk girth', '240', 'cm'],
      [occurrence.occurrenceID, 'tree height', '21.5', 'm'],
      [occurrence.occurrenceID, 'tree condition', 'declining', ''],
      [occurrence.occurrenceID, 'phenological stage', 'fruit', ''],
      [occurrence.occurrenceID, 'tree origin', 'planted', ''],
    ]);
  });

  it('flags a doubtful record', async () => {
    await client.saveFind({ lat: 53.7, lng: -5.3, confidence: 0 });
    const [{ dynamicProperties, occurrenceRemarks }] = (await downloadArchive()).occurrences;
    expect(JSON.parse(dynamicProperties)).toEqual({
      qualityFlags: ['atSea', 'unsupportedByPhoto'],
      recognitionScore: 0,
    });
    expect(occurrenceRemarks).toContain('at sea');
  });

  it('links the visits to a tree, unless that would refine a rounded position', async () => {
    const { id: treeId } = await client.saveFind({ ...LONDON, girthCm: 1 });
    const rounded = { treeId, lng: LONDON.lng, locationPrecision: 'km1' };
    await client.saveFind({ ...LONDON, treeId, lat: 51.4894, girthCm: 2 });
    await client.saveFind({ ...rounded, lat: 51.4851, girthCm: 3 });
    await client.saveFind({ ...rounded, lat: 51.4852, girthCm: 4 });
    await client.saveFind({ ...rounded, lat: 51.4849, girthCm: 5 });
    await (await createSignedInClient(server)).saveFind({ ...LONDON, treeId, girthCm: 6 });
    await client.saveFind({ ...LONDON, girthCm: 7 });
    const organismIds = [];
    for (const { dynamicProperties, organismID } of (await downloadArchive()).occurrences)
      organismIds[JSON.parse(dynamicProperties).girthCm - 1] = organismID;
    expect(organismIds.map((id) => organismIds.indexOf(id))).toEqual([0, 0, 2, 2, 4, 5, 6]);
  });

  it.each([
    ['Ó Dálaigh,\n"Siân"', 'Ó Dálaigh, "Siân"'],
    ['=1+1', "'=1+1"],
    [null, 'Anonymous Leafmark contributor'],
  ])('gives the recorder name %j as %j, and to no other account', async (recorderName, expectedName) => {
    const namedClient = await createSignedInClient(server);
    await namedClient.saveFindWithPhoto({ speciesId: 'taxus-baccata' });
    await client.saveFind();
    await namedClient.sendRequest('PATCH', '/me', { baseRevision: 0, recorderName });
    const { occurrences, media } = await downloadArchive();
    expect(Object.fromEntries(occurrences.map((row) => [row.scientificName, row.recordedBy]))).toEqual({
      'Taxus baccata': expectedName,
      'Quercus robur': 'Anonymous Leafmark contributor',
    });
    expect(media).toMatchObject([{ creator: expectedName }]);
  });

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
