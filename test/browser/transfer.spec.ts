import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { confirmFirstCandidate, openSettingsFromCollection, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';
import { downloadFile, restoreBackup, saveBackup } from './transferActions.ts';

function listExportFiles(page: Page) {
  return page.evaluate(async () => {
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('exports', { create: true });
    const names: string[] = [];
    for await (const name of directory.keys()) names.push(name);
    return names;
  });
}

function readFixture() {
  return readFile(new URL('../fixtures/backup-v1.zip', import.meta.url));
}

test('CSV and GeoJSON exports keep accents, and a formula stays text', async ({ page }) => {
  const [{ lat, lng }] = await seedBrowserFinds(page, [{ label: '=1+1', notes: 'Tŷ Mawr' }]);
  await page.goto('/settings');

  const csv = await downloadFile(page, /^Export as CSV/);
  expect(csv.name).toMatch(/^leafmark-finds-[\d-]+\.csv$/);
  expect(csv.buffer.toString()).toMatch(
    /^\ufeffSpecies or taxon name,.*\r\nQuercus robur,.*,"'=1\+1",Tŷ Mawr,/,
  );

  const geoJson = await downloadFile(page, /^Export as GeoJSON/);
  expect(JSON.parse(geoJson.buffer.toString()).features).toMatchObject([
    { geometry: { coordinates: [lng, lat] } },
  ]);
});

test('a backup restores with its photo on another device, and a second restore adds nothing', async ({
  page,
  otherDevice,
}) => {
  await page.goto('/');
  await takePhoto(page);
  await confirmFirstCandidate(page);
  await page.goto('/settings');
  const backup = await saveBackup(page);
  await page.close();

  await openSettingsFromCollection(otherDevice);
  await restoreBackup(otherDevice, backup);
  await expect(otherDevice.getByRole('alert')).toContainText('Finds: 1 added.');
  await restoreBackup(otherDevice, backup);
  await expect(otherDevice.getByRole('alert')).toContainText('Finds: 1 already here.');

  await pressButton(otherDevice, 'Back');
  const rows = otherDevice.getByTestId('find-row');
  await expect(rows).toHaveText([/English oak/]);
  await expectImageLoaded(rows.locator('img[src^="blob:"]'));
});

test('a file with nothing readable gets a message and changes nothing', async ({ page }) => {
  await seedBrowserFinds(page, [{ label: 'Gate' }]);
  await openSettingsFromCollection(page);
  await restoreBackup(page, { name: 'notes.zip', buffer: Buffer.from('Not an archive') });
  await expect(page.getByRole('alert')).toContainText('not a Leafmark backup');
  await restoreBackup(page, { name: 'backup.zip', buffer: (await readFixture()).subarray(0, 1000) });
  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');

  await pressButton(page, 'Back');
  await expect(page.getByTestId('find-row')).toHaveText([/Gate/]);
});

test('a damaged photo is counted, and a damaged thumbnail is created again', async ({ page }) => {
  const buffer = await readFixture();
  for (const path of [
    'photos/00000000-0000-4000-8000-000000000006',
    'thumbnails/00000000-0000-4000-8000-000000000002',
  ])
    buffer[buffer.indexOf(path) + 200] ^= 1;
  await openSettingsFromCollection(page);
  await restoreBackup(page, { name: 'backup.zip', buffer });
  await expect(page.getByRole('alert')).toContainText('Finds: 4 added.');
  await expect(page.getByTestId('restore-losses')).toContainText('1 photo was missing or damaged.');

  await pressButton(page, 'Back');
  await expectImageLoaded(
    page.getByTestId('find-row').filter({ hasText: 'Tŷ Mawr oak' }).locator('img[src^="blob:"]'),
  );
});

test('a running restore shows its progress, also after leaving Settings, and can be cancelled', async ({
  page,
}) => {
  await openSettingsFromCollection(page);
  // Holds the restore at its first photo.
  await page.evaluate(() => {
    const lockName = 'leafmark:photo:00000000-0000-4000-8000-000000000002';
    void navigator.locks.request(
      lockName,
      () => new Promise((resolve) => addEventListener('release', resolve)),
    );
  });
  await restoreBackup(page, { name: 'backup.zip', buffer: await readFixture() });
  await expect(page.getByText('0% done')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => dispatchEvent(new Event('release')));
  await expect(page.getByRole('alert')).toContainText('Restore stopped');
  await pressButton(page, 'Back');
  await expect(page.getByText('No finds yet')).toBeVisible();
});

test('no temporary export outlives "Delete all my data", or the next launch once it has expired', async ({
  page,
}) => {
  await seedBrowserFinds(page, [{}]);
  await page.goto('/settings');
  await saveBackup(page);
  expect(await listExportFiles(page)).toHaveLength(1);
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('alert')).toContainText('Deleted');
  expect(await listExportFiles(page)).toEqual([]);

  await saveBackup(page);
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();
  await expect.poll(() => listExportFiles(page)).toEqual([]);
});

for (const [condition, script] of Object.entries({
  'storage is full': `FileSystemWritableFileStream.prototype.write = () =>
    Promise.reject(new DOMException('', 'QuotaExceededError'))`,
  'the browser cannot write files': 'delete FileSystemFileHandle.prototype.createWritable',
})) {
  test(`a backup is saved when ${condition}`, async ({ page }) => {
    await seedBrowserFinds(page, [{}]);
    await page.addInitScript(script);
    await page.goto('/settings');
    await restoreBackup(page, await saveBackup(page));
    await expect(page.getByRole('alert')).toContainText('Finds: 1 already here.');
    expect(await listExportFiles(page)).toEqual([]);
  });
}

test.describe('storage that the browser may evict', () => {
  const REMINDER_TITLE = 'This browser may clear your finds';

  test('Collection offers installation and a backup, and stops after the backup', async ({ page }) => {
    await seedBrowserFinds(page, [{}]);
    await page.goto('/collection');
    await pressButton(page, 'Keep them safe');
    await expect(page.getByRole('button', { name: /^Install Leafmark/ })).toBeHidden();
    await page.evaluate(() => {
      const prompt = () => Promise.resolve(document.body.setAttribute('data-prompted', 'true'));
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
    await pressButton(page, /^Install Leafmark/);
    await expect(page.locator('body')).toHaveAttribute('data-prompted', 'true');

    await saveBackup(page);
    await expect(page.getByRole('dialog')).toContainText('Backup downloaded');
    await pressButton(page, 'Close');
    await expect(page.getByText(REMINDER_TITLE)).toBeHidden();
  });

  test('a photo is saved and a backup offered without navigator.storage, as in WebKitGTK', async ({
    page,
  }) => {
    await page.addInitScript('delete Navigator.prototype.storage');
    await page.goto('/');
    await takePhoto(page);
    await confirmFirstCandidate(page);
    await page.goto('/collection');
    await pressButton(page, 'Keep them safe');
    await saveBackup(page);
    await expect(page.getByRole('dialog')).toContainText('Backup downloaded');
  });

  test('"Not now" lasts, and Settings still gives Safari’s steps', async ({ page }) => {
    await seedBrowserFinds(page, [{}]);
    await page.addInitScript('navigator.standalone = false');
    await page.goto('/collection');
    await pressButton(page, 'Not now');
    await expect(page.getByText(REMINDER_TITLE)).toBeHidden();
    await openSettingsFromCollection(page);
    await pressButton(page, /^Keep your finds safe/);
    await expect(page.getByRole('dialog')).toContainText(/Add to Home Screen.*Restore a backup/);
    await expect(page.getByText(REMINDER_TITLE)).toHaveCount(0);
  });

  test('the offer ends when installation makes storage persistent', async ({ page }) => {
    await seedBrowserFinds(page, [{}]);
    await page.goto('/collection');
    await expect(page.getByText(REMINDER_TITLE)).toBeVisible();
    await page.evaluate(() => {
      navigator.storage.persist = () => Promise.resolve(true);
      dispatchEvent(new Event('appinstalled'));
    });
    await expect(page.getByText(REMINDER_TITLE)).toBeHidden();
  });
});
