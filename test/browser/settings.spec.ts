import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { confirmFirstCandidate, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';

async function openSettingsFromCollection(page: Page) {
  await page.goto('/collection');
  await pressButton(page, 'Settings');
}

async function downloadFile(page: Page, buttonName: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function restoreFile(page: Page, file: { name: string; buffer: Buffer }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Restore a backup/),
  ]);
  await fileChooser.setFiles({ ...file, mimeType: 'application/zip' });
}

test('sharing is off and rounded by default, needs consent, and then applies to new Finds', async ({
  page,
}) => {
  await page.goto('/settings');
  const shareSwitch = page.getByRole('switch', { name: 'Share new finds' });
  await expect(page.getByRole('radio', { name: 'Rounded to 1 km' })).toBeChecked();
  await shareSwitch.click();
  await expect(page.getByRole('dialog')).toContainText('CC BY 4.0');
  await pressButton(page, 'Not now');
  await expect(shareSwitch).not.toBeChecked();
  await shareSwitch.click();
  await pressButton(page, 'Agree and share');
  await expect(shareSwitch).toBeChecked();

  await page.goto('/');
  await takePhoto(page);
  await confirmFirstCandidate(page);
  await expect(page.getByTestId('share-status')).toContainText('Sign in to share');
});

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
  const backup = await downloadFile(page, /^Save a backup/);
  await page.close();

  await openSettingsFromCollection(otherDevice);
  await restoreFile(otherDevice, backup);
  await expect(otherDevice.getByRole('alert')).toContainText('Finds: 1 added.');
  await restoreFile(otherDevice, backup);
  await expect(otherDevice.getByRole('alert')).toContainText('Finds: 1 already here.');

  await pressButton(otherDevice, 'Back');
  const rows = otherDevice.getByTestId('find-row');
  await expect(rows).toHaveText([/English oak/]);
  await expectImageLoaded(rows.locator('img[src^="blob:"]'));
});

test('a foreign or truncated file gets a message and changes nothing', async ({ page }) => {
  await seedBrowserFinds(page, [{ label: 'Gate' }]);
  await openSettingsFromCollection(page);
  await restoreFile(page, { name: 'notes.zip', buffer: Buffer.from('Not an archive') });
  await expect(page.getByRole('alert')).toContainText('not a Leafmark backup');

  const backup = await readFile(new URL('../fixtures/backup-v1.zip', import.meta.url));
  await restoreFile(page, { name: 'backup.zip', buffer: backup.subarray(0, -100) });
  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');

  await pressButton(page, 'Back');
  await expect(page.getByTestId('find-row')).toHaveText([/Gate/]);
});

test('"Delete all my data" asks first, then clears the Finds and settings for good', async ({ page }) => {
  await seedBrowserFinds(page, [{}, {}]);
  await openSettingsFromCollection(page);
  await page.getByRole('radio', { name: 'Exact position' }).click();
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Keep my data');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('find-row')).toHaveCount(2);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Rounded to 1 km' })).toBeChecked();
  await page.goto('/collection');
  await expect(page.getByRole('button', { name: 'Identify a leaf' })).toBeVisible();
});

test('Settings links to sign-in and each information page', async ({ page, server }) => {
  const expectedTexts = {
    'Sign in': 'There’s no password',
    Help: 'How to photograph a leaf',
    Privacy: server.url,
    About: 'Never eat anything on this app’s word',
    Credits: 'DINOv2',
  };
  await page.goto('/settings');
  for (const [title, text] of Object.entries(expectedTexts)) {
    await pressButton(page, new RegExp(`^${title}`));
    await expect(page.getByText(text)).toBeVisible();
    await pressButton(page, 'Back');
  }
});
