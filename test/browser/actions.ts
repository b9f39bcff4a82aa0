import { expect, type Page } from '@playwright/test';

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Games is the last tab to mount. */
export async function waitForPreloadedTabs(page: Page) {
  await expect(page.locator('[aria-label="Play Name that leaf"]')).toBeAttached();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Stops the page's timers, so that no toast or undo window expires. Needs `page.clock.install()`. */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt(Date.now() + 60_000);
}

export async function openSettingsFromCollection(page: Page) {
  await page.goto('/collection');
  await pressButton(page, 'Settings');
}

/** Starts and ends on a Find's detail. */
export async function saveEdits(page: Page) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
}

export async function waitForCameraPreview(page: Page) {
  await page.waitForFunction(() => document.querySelector('video')?.paused === false);
}

/** Starts on the Identify tab. */
export async function takePhoto(page: Page) {
  await pressButton(page, 'Take photo');
}

/** Starts on the Identify tab. */
export async function importPhoto(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a photo'),
  ]);
  await fileChooser.setFiles({ name: `leaf.${mimeType.split('/')[1]}`, mimeType, buffer });
}

/** Starts on Results and ends on the saved Find's detail. */
export async function confirmFirstCandidate(page: Page) {
  await page
    .getByRole('button', { name: /^This is it/ })
    .first()
    .click();
  await page.waitForURL(/\/find\//);
}

/** Drags each finger from `from` to `to` with real touch events. */
export async function dragFingers(page: Page, ...paths: { from: [number, number]; to: [number, number] }[]) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: from[0] + ((to[0] - from[0]) * step) / stepCount,
      y: from[1] + ((to[1] - from[1]) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** After this the app reloads offline. Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', undefined, {
    timeout: 60_000,
  });
}
