import { WEB_MODEL_DIRECTORY } from '../../mobile/workers/paths.ts';
import { pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { DOWNLOAD_TIMEOUT_MS, listCachedUrls } from './plateCache.ts';

const READINESS_TEXT = 'Works without signal';

test.use({ hasDeviceModel: true, serviceWorkers: 'allow' });
test.describe.configure({ timeout: DOWNLOAD_TIMEOUT_MS + 120_000 });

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
