import { cp, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildServiceWorker } from '../../tools/web/buildWebApp.ts';
import { createEolImage, startEolServer } from '../fakes/eolServer.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { openTab, waitForServiceWorker } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';
import { DOWNLOAD_TIMEOUT_MS, listCachedUrls, waitForSmallPlates } from './plateCache.ts';

test.use({ serviceWorkers: 'allow' });
test.describe.configure({ timeout: DOWNLOAD_TIMEOUT_MS + 120_000 });

/** Gives every chunk a new name and removes the old one, as deploying a release does. */
async function deployNewRelease(webDirectory: string) {
  const renameChunks = (text: string) => text.replace(/-[0-9a-f]{8}([0-9a-f]{24}\.js)/g, '-00000000$1');
  const chunkDirectory = '_expo/static/js/web';
  const chunkPaths = (await readdir(path.join(webDirectory, chunkDirectory))).map((name) =>
    path.join(chunkDirectory, name),
  );
  for (const filePath of ['index.html', ...chunkPaths].map((name) => path.join(webDirectory, name))) {
    const text = await readFile(filePath, 'utf8');
    await rm(filePath);
    await writeFile(renameChunks(filePath), renameChunks(text));
  }
  await buildServiceWorker(webDirectory);
}

test('the app is installable, and API routes bypass the service worker', async ({ page, context }) => {
  await page.goto('/collection');
  await waitForServiceWorker(page);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Every test context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data!).icons) await expect(await page.request.get(src)).toBeOK();

  for (const apiPath of [
    '/health',
    '/finds?cursor=a',
    '/finds/1/photo',
    '/research/occurrences.zip',
    '/openapi.json',
  ]) {
    const response = await page.goto(apiPath);
    expect(response?.headers()['content-type'], apiPath).toContain('application/json');
    expect(response?.fromServiceWorker(), apiPath).toBe(false);
  }
});

test('encyclopedia photographs that were viewed open offline', async ({ page, context }) => {
  const eol = await startEolServer([{ id: 1, name: 'Quercus robur', images: [createEolImage()] }]);
  await context.route(/eol\.org/, async (route) => {
    const { pathname, search } = new URL(route.request().url());
    await route.fulfill({ response: await context.request.get(eol.url + pathname + search) });
  });
  const photo = page.getByRole('button', { name: /^Photograph by Test Herbarium/ });
  await page.goto('/collection');
  await waitForServiceWorker(page);
  await page.goto('/species/quercus-robur');
  await photo.scrollIntoViewIfNeeded();
  await expect.poll(() => listCachedUrls(page)).toContainEqual(expect.stringContaining('content.eol.org'));

  await context.unrouteAll({ behavior: 'wait' });
  eol.close();
  await page.reload();
  await photo.scrollIntoViewIfNeeded();
  await expectImageLoaded(photo.locator('img'));
});

const testWithOwnBuild = test.extend<{ webDirectory: string }>({
  webDirectory: async ({}, use) => {
    const assetDirectory = path.resolve(process.env.TEST_WEB_DIRECTORY!, 'assets');
    const directory = await mkdtemp(path.join(os.tmpdir(), 'leafmark-release-'));
    await cp(path.dirname(assetDirectory), directory, {
      recursive: true,
      filter: (source) => source !== assetDirectory,
    });
    await symlink(assetDirectory, path.join(directory, 'assets'), 'junction');
    await use(directory);
    await rm(directory, { recursive: true });
  },
  server: async ({ webDirectory }, use) => {
    const server = await startTestServer({ webDirectory });
    await use(server);
    await server.close();
  },
});

testWithOwnBuild(
  'an update leaves an open tab working, and applies once the tab has closed',
  async ({ page, context, webDirectory }) => {
    await page.goto('/collection');
    await waitForServiceWorker(page);
    await waitForSmallPlates(page);
    await deployNewRelease(webDirectory);
    const [newWorker] = await Promise.all([
      context.waitForEvent('serviceworker'),
      page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update())),
    ]);
    const getWorkerState = () => newWorker.evaluate('self.serviceWorker.state');
    await expect.poll(getWorkerState, { timeout: DOWNLOAD_TIMEOUT_MS }).toBe('installed');

    // The map's chunk loads on first use, and the server no longer has it.
    await openTab(page, 'Map');
    await expect(page.locator('.leaflet-container')).toBeVisible();

    await page.close();
    await expect.poll(getWorkerState).toBe('activated');
    const newPage = await context.newPage();
    await newPage.goto('/guide');
    await expect(newPage.getByText('156 species')).toBeVisible();
    await expect(newPage.locator('script[src*="/index-00000000"]').first()).toBeAttached();
  },
);
