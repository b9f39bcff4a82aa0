import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import model from '../../server/models/built-in/model.json' with { type: 'json' };
import { createLogger } from '../../server/src/logger.ts';
import { createOnnxRecognizer } from '../../server/src/recognition/index.ts';
import { loadLeafPlate } from '../support/leafPhotos.ts';
import { exportRuntimePage, getMaxScoreDifference, openRuntimePage } from '../support/phoneRuntime.ts';
import { expect, test as base } from './fixtures.ts';

const SPECIES_IDS = ['quercus-robur', 'liriodendron-tulipifera', 'ginkgo-biloba', 'aesculus-hippocastanum'];
/** The JPEG decoders, resamplers and integer kernels differ in their rounding. */
const MAX_SCORE_DIFFERENCE = 0.1;

const test = base.extend<{ pagePath: string }>({
  baseURL: ({}, use) => use(undefined),
  recognizer: async ({}, use) => {
    const recognizer = await createOnnxRecognizer({ logger: createLogger('error'), builtInOnly: true });
    await use(recognizer);
    await recognizer.close();
  },
  pagePath: async ({}, use) => {
    const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'leafmark-ios-'));
    await use(await exportRuntimePage(outputDirectory));
    await rm(outputDirectory, { recursive: true });
  },
});

test.use({ offline: true });
test.describe.configure({ timeout: 20 * 60_000 });

test('a phone build’s WebView page scores photos from file:// as the server does', async ({
  page,
  pagePath,
  recognizer,
}) => {
  const identifyPhoto = await openRuntimePage(page, pagePath);
  await expect(identifyPhoto(Buffer.from('shopping list'))).rejects.toThrow('photoError');

  for (const speciesId of SPECIES_IDS) {
    // Off centre in a wide frame, so that the crop matters.
    const photo = await loadLeafPlate(speciesId)
      .resize(600)
      .extend({ left: 400, bottom: 150, background: '#FBFAF4' })
      .jpeg({ quality: 85 })
      .toBuffer();
    const deviceReply = await identifyPhoto(photo);
    const serverReply = await recognizer.identify(photo, model.speciesIds);
    expect(deviceReply.modelVersion).toBe(model.version);
    expect(Object.keys(deviceReply.scores!)).toEqual(model.speciesIds);
    // Two flat distributions would agree trivially.
    expect(serverReply.candidates[0].score, speciesId).toBeGreaterThan(2 * MAX_SCORE_DIFFERENCE);
    expect(getMaxScoreDifference(deviceReply, serverReply), speciesId).toBeLessThan(MAX_SCORE_DIFFERENCE);
  }
});
