import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { PHONE_CONTEXT_OPTIONS } from '../support/browser.ts';
import { loadLeafPlate } from '../support/leafPhotos.ts';
import { readBrowserFinds } from '../support/readBrowserFinds.ts';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { expectShareStatus, getShareSwitch, signIn } from './accountActions.ts';
import {
  confirmFirstCandidate,
  importPhoto,
  openTab,
  pauseClock,
  pressButton,
  saveEdits,
  takePhoto,
} from './actions.ts';
import { expect, test } from './fixtures.ts';

const NO_POSITION = { lat: undefined, lng: undefined, accuracyM: undefined };

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getRows = (page: Page) => page.getByTestId('find-row');
const chooseOption = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const pressInDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

/** An emulated fix keeps the time at which it was set, and the app ignores a stale one. */
const refreshFix = (page: Page) => page.context().setGeolocation(PHONE_CONTEXT_OPTIONS.geolocation);

test('a tree is measured, visited again with a photo, and followed by another in two taps', async ({
  page,
}) => {
  const [tree] = await seedBrowserFinds(page, [{ createdAt: '2020-05-01T10:00:00.000Z' }]);
  await page.goto(`/find/${tree.id}`);
  await pressButton(page, 'Tree details');
  await getField(page, 'Height').fill('60 ft');
  await getField(page, 'Site').fill('Mill Lane');
  await chooseOption(page, 'In flower');
  await getField(page, 'Girth').fill('2,3');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert').first()).toHaveText('Do you mean 2.3 m, 2.3 ft or 2.3 cm?');
  await pressButton(page, '2.3 m');
  await saveEdits(page);

  await pressButton(page, 'Visit again');
  await pressButton(page, 'Add with a photo');
  await takePhoto(page);
  await getField(page, 'Girth').fill('7 ft 10');
  await saveEdits(page);
  await expect(page.getByRole('heading', { name: '2 visits to this tree' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Girth: 2.39 m on .*, 2.3 m on 1 May 2020/ })).toContainText(
    'Up 9 cm',
  );

  const readVisit = async () => (await readBrowserFinds(page)).find(({ treeId }) => treeId === tree.id)!;
  const { photoId } = await readVisit();
  await pressButton(page, 'Replace photo');
  await pressButton(page, 'Replace it');
  await importPhoto(page, await loadLeafPlate('quercus-robur').jpeg().toBuffer());
  await expect.poll(async () => (await readVisit()).photoId).not.toBe(photoId);

  await refreshFix(page);
  await pressButton(page, 'Another of these');
  await pressButton(page, 'Yes, pin it here');
  await expect(page.getByText(/51\.47871, -0\.29563/)).toBeVisible();
  const finds = (await readBrowserFinds(page)).sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  expect(finds).toMatchObject([
    { girthCm: 230, heightM: 18.29, stage: 'flower', site: 'Mill Lane' },
    { girthCm: 239, site: 'Mill Lane', lat: tree.lat },
    { speciesId: tree.speciesId, site: 'Mill Lane', lat: 51.478712 },
  ]);
});

test('a new Find beside a known tree can join its visits, and old search text does not hide it', async ({
  page,
}) => {
  await seedBrowserFinds(page, [
    { label: 'Gate', lat: 51.47875, lng: -0.295634, createdAt: '2020-05-01T10:00:00.000Z' },
  ]);
  await page.goto('/collection');
  await page.getByRole('searchbox').fill('gate');
  await openTab(page, 'Identify');
  await refreshFix(page);
  await takePhoto(page);
  await confirmFirstCandidate(page);
  await expect(page.getByText('You recorded “Gate” 4 m from here on 1 May 2020.')).toBeVisible();
  await pressButton(page, 'Same tree');
  await expect(page.getByTestId('visit')).toHaveCount(2);

  await pressButton(page, 'This visit is another tree');
  await pressButton(page, 'Make it separate');
  await expect(page.getByTestId('visit')).toHaveCount(0);
  await expect(page.getByText('Is this the same tree?')).toBeHidden();
  await pressButton(page, 'Done');
  await openTab(page, 'Collection');
  await expect(getRows(page)).toHaveCount(2);
});

test('a tree outside the guide is saved by name, and exported from Collection with its recorder', async ({
  page,
}) => {
  await seedBrowserFinds(page, [{}]);
  await page.goto('/');
  await takePhoto(page);
  await pressButton(page, 'Choose another tree');
  await page.getByRole('searchbox', { name: 'Search trees' }).fill('wollemi pine');
  await pressButton(page, 'Not listed? Type a name');
  await pressButton(page, 'Use this name');
  await expect(page.getByRole('heading', { name: 'Wollemi pine' })).toBeVisible();
  await pressButton(page, 'Done');

  await openTab(page, 'Collection');
  await pressButton(page, 'Sort and filter');
  await chooseOption(page, 'Not in the guide');
  await pressButton(page, 'Show 1 find');
  await pressButton(page, 'Export finds');
  await pressButton(page, /^Recorder’s name/);
  await getField(page, 'Your name').fill('a'.repeat(101));
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  await getField(page, 'Your name').fill(' A. Walker ');
  await pressButton(page, 'Save');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Export as CSV/)]);
  const { data } = Papa.parse(await readFile(await download.path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([{ 'Species or taxon name': 'Wollemi pine', Recorder: 'A. Walker' }]);
});

test('several Finds are moved to a site, filtered, sorted and deleted with one undo', async ({ page }) => {
  await page.clock.install();
  await seedBrowserFinds(page, [
    { label: 'Gate', girthCm: 300 },
    { label: 'Pond', girthCm: 90 },
    { label: 'Stile' },
  ]);
  await page.goto('/collection');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox', { name: /Stile/ }).click();
  await pressButton(page, 'Move selected finds');
  await getField(page, 'Site').fill('Mill Lane');
  await pressButton(page, 'Move 2 finds');

  await pressButton(page, 'Sort and filter');
  await chooseOption(page, 'Largest girth');
  await chooseOption(page, 'Mill Lane');
  await pressButton(page, 'Show 2 finds');
  await expect(getRows(page)).toHaveText([/Gate.*Mill Lane · Girth 3 m/, /Pond/]);

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pauseClock(page);
  await pressButton(page, 'Delete selected finds');
  await expect(page.getByRole('button', { name: 'Undo: Deleted 2 finds' })).toBeAttached();
  expect(await readBrowserFinds(page)).toMatchObject([{ label: 'Stile' }]);
  await page.clock.runFor(1000);
  await pressButton(page, 'Undo: Deleted 2 finds');
  await page.clock.resume();
  await expect(getRows(page)).toHaveText([/Gate/, /Pond/]);
});

test('sharing a selection or one Find asks about the doubtful ones', async ({ page, server }) => {
  const pollLabels = () =>
    expect.poll(() => server.database.queryRows('select label from finds order by label'));
  await seedBrowserFinds(page, [
    { label: 'Gate' },
    { label: 'Sea', lat: 55, lng: 1 },
    { label: 'Bark', confidence: 0, ...NO_POSITION },
  ]);
  await page.goto('/collection');
  await pressButton(page, 'Settings');
  await signIn(page, server);
  await pressButton(page, 'Back');
  for (const name of ['Select', 'Select all', 'Share selected finds', 'Share 3 finds', 'Agree and share'])
    await pressButton(page, name);
  await expect(page.getByRole('dialog', { name: 'Check 2 finds before sharing' })).toContainText(
    'Pin in the sea: 1',
  );
  await pressInDialog(page, 'Keep private');
  await pollLabels().toEqual([{ label: 'Gate' }]);

  await getRows(page).filter({ hasText: 'Bark' }).click();
  await getShareSwitch(page).click();
  await expect(page.getByRole('dialog')).toContainText(/It has no pin.*doesn’t recognise this species/s);
  await pressInDialog(page, 'Share anyway');
  await pollLabels().toEqual([{ label: 'Bark' }, { label: 'Gate' }]);
});

test('an edit that makes a shared Find doubtful asks before it is saved', async ({ page }) => {
  const [find] = await seedBrowserFinds(page, [{ sync: { shared: true } }]);
  await page.goto(`/find/${find.id}`);
  await pressButton(page, 'Change species');
  await page.getByRole('searchbox', { name: 'Search trees' }).fill('turkey oak');
  await pressButton(page, /Quercus cerris/);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Still share this find?' })).toBeVisible();
  expect(await readBrowserFinds(page)).toMatchObject([{ speciesId: 'quercus-robur' }]);
  await pressButton(page, 'Keep private');
  await expectShareStatus(page, 'Private');
  expect(await readBrowserFinds(page)).toMatchObject([{ speciesId: 'quercus-cerris' }]);
});

test('"Share new finds" waits for a late fix without asking, and asks about a photo with no position', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
    geolocation.getCurrentPosition = (onFix) =>
      getCurrentPosition((fix) => (window.deliverFix = () => onFix(fix)));
    // A slow machine must not reach the 30 s limit for a fix.
    const setTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      setTimer(callback, delayMs === 30_000 ? 300_000 : delayMs, ...args);
  });
  await page.goto('/settings');
  await signIn(page, server);
  await page.getByRole('switch', { name: 'Share new finds' }).click();
  await pressButton(page, 'Agree and share');
  await pressButton(page, 'Back');
  await refreshFix(page);
  await takePhoto(page);
  await confirmFirstCandidate(page);
  await expectShareStatus(page, 'Finding position');
  await expect(page.getByText('Check before sharing')).toBeHidden();
  await page.evaluate(() => window.deliverFix());
  await expectShareStatus(page, 'Shared');
  await pressButton(page, 'Done');

  const photo = loadLeafPlate('quercus-robur').withExif({
    IFD2: { DateTimeOriginal: '2024:06:15 10:00:00' },
  });
  await importPhoto(page, await photo.jpeg().toBuffer());
  await confirmFirstCandidate(page);
  await expect(page.getByText('Check before sharing')).toBeInViewport();
  await pressButton(page, 'Keep private');
  await expectShareStatus(page, 'Private');
  expect(await server.database.queryRows('select lat from finds')).toEqual([{ lat: 51.48 }]);
});
