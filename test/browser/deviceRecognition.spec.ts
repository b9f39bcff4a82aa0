import { getSpecies } from '@leafmark/domain/catalogue';
import { WEB_MODEL_DIRECTORY } from '../../mobile/workers/paths.ts';
import model from '../../server/models/built-in/model.json' with { type: 'json' };
import { createLogger } from '../../server/src/logger.ts';
import { createOnnxRecognizer } from '../../server/src/recognition/index.ts';
import { CAMERA_SPECIES, loadLeafPlate } from '../support/leafPhotos.ts';
import { confirmFirstCandidate, importPhoto, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { DOWNLOAD_TIMEOUT_MS, listCachedUrls } from './plateCache.ts';

const READINESS_TEXT = 'Works without signal';

test.use({ hasDeviceModel: true, serviceWorkers: 'allow' });
test.describe.configure({ timeout: DOWNLOAD_TIMEOUT_MS + 120_000 });

async function identifyOnServer(photo: Buffer) {
  const recognizer = await createOnnxRecognizer({ logger: createLogger('error'), builtInOnly: true });
  const { candidates } = await recognizer.identify(photo, model.speciesIds).finally(() => recognizer.close());
  return getSpecies(candidates[0].speciesId);
}

test('once it says that it is ready, the app reopens and identifies with no connection', async ({
  page,
  context,
  server,
}) => {
  const photo = await loadLeafPlate(CAMERA_SPECIES.id).resize(800).jpeg().toBuffer();
  const expectedSpecies = await identifyOnServer(photo);
  const modelUrls: string[] = [];
  context.on('request', (request) => {
    if (request.url().includes(WEB_MODEL_DIRECTORY)) modelUrls.push(request.url());
  });
  await page.goto('/');
  await expect(page.getByText(READINESS_TEXT)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  await server.stopListening();
  await context.setOffline(true);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

  await page.reload();
  await importPhoto(page, photo);
  await expect(page.getByTestId('candidate').first()).toContainText(expectedSpecies.commonName, {
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await confirmFirstCandidate(page);
  expect(modelUrls, 'the runtime, head and encoder are each downloaded once').toHaveLength(3);
});

test('the server answers while a proxy replaces the model, which loads after a reconnection', async ({
  page,
  context,
}) => {
  await context.route(`**/${WEB_MODEL_DIRECTORY}/*`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to use this network</h1>' }),
  );
  const workerExit = page
    .waitForEvent('worker', { timeout: 0 })
    .then((worker) => worker.waitForEvent('close'));
  await page.goto('/');
  await workerExit;
  expect(await listCachedUrls(page)).not.toContainEqual(expect.stringContaining(WEB_MODEL_DIRECTORY));

  await takePhoto(page);
  await expect(page.getByTestId('candidate').first()).toContainText('English oak');
  await pressButton(page, 'Retake');
  await expect.poll(() => page.workers()).toEqual([]);

  await context.unrouteAll({ behavior: 'wait' });
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(page.getByText(READINESS_TEXT)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
});
