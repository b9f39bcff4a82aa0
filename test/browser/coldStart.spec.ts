import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { getSpecies } from '@leafmark/domain/catalogue';
import type { BrowserContext, Page } from '@playwright/test';
import { WEB_MODEL_DIRECTORY } from '../../mobile/workers/paths.ts';
import model from '../../server/models/built-in/model.json' with { type: 'json' };
import { createLogger } from '../../server/src/logger.ts';
import { createOnnxRecognizer } from '../../server/src/recognition/index.ts';
import { PHONE_CONTEXT_OPTIONS } from '../support/browser.ts';
import { CAMERA_SPECIES, loadLeafPlate } from '../support/leafPhotos.ts';
import { confirmFirstCandidate, importPhoto, openTab, pressButton, takePhoto } from './actions.ts';
import { test as base, expect, ignoreHiddenElements, recordFaults } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';
import { DOWNLOAD_TIMEOUT_MS, waitForSmallPlates } from './plateCache.ts';

const READINESS_TEXT = 'Works without signal';

const test = base.extend<{ restartBrowser: () => Promise<Page> }>({
  /** Closes the previous browser, and starts a new process on the same profile with an empty HTTP cache. */
  restartBrowser: async ({ playwright, launchOptions }, use) => {
    const profileDirectory = await mkdtemp(path.join(os.tmpdir(), 'leafmark-profile-'));
    const faults: string[] = [];
    let context: BrowserContext | undefined;
    await use(async () => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(profileDirectory, launchOptions);
      ignoreHiddenElements(context);
      recordFaults(context, faults);
      const page = await context.newPage();
      await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
      return page;
    });
    await context?.close();
    await rm(profileDirectory, { recursive: true, maxRetries: 3 });
    expect(faults).toEqual([]);
  },
});

test.use({ serviceWorkers: 'allow' });
test.describe.configure({ timeout: 3 * DOWNLOAD_TIMEOUT_MS });

async function identifyOnServer(photo: Buffer) {
  const recognizer = await createOnnxRecognizer({ logger: createLogger('error'), builtInOnly: true });
  const { candidates } = await recognizer.identify(photo, model.speciesIds).finally(() => recognizer.close());
  return getSpecies(candidates[0].speciesId);
}

test('after one visit, a new browser process runs the app with the server stopped', async ({
  restartBrowser,
  server,
}) => {
  await test.step('the first visit saves a Find and stores the app', async () => {
    const page = await restartBrowser();
    const modelUrls: string[] = [];
    page.context().on('request', (request) => {
      if (request.url().includes(WEB_MODEL_DIRECTORY)) modelUrls.push(request.url());
    });
    await page.goto('/');
    await expect(page.getByText(READINESS_TEXT)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
    // The position is dated when it is set, and the app refuses a stale fix.
    await page.context().setGeolocation(PHONE_CONTEXT_OPTIONS.geolocation);
    await takePhoto(page);
    await confirmFirstCandidate(page);
    await waitForSmallPlates(page);
    expect(modelUrls, 'the runtime, head and encoder are each downloaded once').toHaveLength(3);
  });
  await server.stopListening();

  await test.step('the start page opens, and so do the Find, map, guide and games', async () => {
    const page = await restartBrowser();
    const failedUrls: string[] = [];
    page.on('requestfailed', (request) => {
      if (request.url().startsWith(server.url) && request.failure()?.errorText !== 'net::ERR_ABORTED')
        failedUrls.push(request.url());
    });
    await page.goto('/');
    await openTab(page, 'Collection');
    await expectImageLoaded(page.getByTestId('find-row').locator('img[src^="blob:"]'));
    await openTab(page, 'Map');
    await expect(page.getByRole('button', { name: /^Pin:/ })).toBeVisible();
    await openTab(page, 'Games');
    await pressButton(page, 'Play Name that leaf');
    await expectImageLoaded(page.getByTestId('game-picture').locator('img'));
    await page.goto('/guide');
    await expectImageLoaded(page.getByTestId('species-row').locator('img'));
    await page.getByTestId('species-row').first().click();
    await expect(page.getByRole('radio', { name: 'Bark' })).toBeVisible();
    // The map asks the API whether it has streets; every file comes from the cache.
    expect(failedUrls.filter((url) => url !== `${server.url}/tiles`)).toEqual([]);
  });

  await test.step('a deep link opens, and the device identifies a photo', async () => {
    const page = await restartBrowser();
    await page.goto('/species/quercus-robur');
    // The full plate was never downloaded, so the small one stands in.
    await page.getByRole('radio', { name: 'Bark' }).click();
    await pressButton(page, 'Open full screen');
    await expectImageLoaded(page.getByRole('dialog').locator('img'));

    const photo = await loadLeafPlate(CAMERA_SPECIES.id).resize(800).jpeg().toBuffer();
    const expectedSpecies = await identifyOnServer(photo);
    await page.goto('/');
    await page.context().setOffline(true);
    await importPhoto(page, photo);
    await expect(page.getByTestId('candidate').first()).toContainText(expectedSpecies.commonName, {
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await confirmFirstCandidate(page);
  });
});
