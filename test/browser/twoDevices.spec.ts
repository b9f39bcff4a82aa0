import type { Page } from '@playwright/test';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import type { TestServer } from '../support/startTestServer.ts';
import { EMAIL, expectShareStatus, getShareSwitch, signIn } from './accountActions.ts';
import { pressButton } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { restoreBackup, saveBackup } from './transferActions.ts';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const pollRecords = (server: TestServer, columns: string) =>
  expect.poll(() => server.database.queryRows(`select ${columns} from finds order by id`));

async function saveText(page: Page, name: string, text: string) {
  await getField(page, name).fill(text);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
}

async function signInFromSettings(page: Page, server: TestServer, sharedCount: number) {
  await page.goto('/settings');
  await signIn(page, server);
  await expect(page.getByTestId('sync-counts')).toHaveText(`${sharedCount}Shared0Waiting0Failed`);
}

/** Shares the first of two Finds, and returns the paths of both. */
async function shareFromFirstDevice(page: Page, server: TestServer) {
  const finds = await seedBrowserFinds(page, [{ sync: { shared: true } }, {}]);
  await signInFromSettings(page, server, 1);
  return finds.map(({ id }) => `/find/${id}`);
}

async function openOnBothDevices(page: Page, otherDevice: Page, server: TestServer) {
  const paths = await shareFromFirstDevice(page, server);
  await signInFromSettings(otherDevice, server, 1);
  for (const device of [page, otherDevice]) {
    await Promise.all([device.waitForResponse(/since=/), device.goto(paths[0])]);
    await expectShareStatus(device, 'Shared');
  }
  return paths;
}

async function copyByBackup(source: Page, target: Page) {
  await source.goto('/settings');
  const backup = await saveBackup(source);
  await target.goto('/settings');
  await restoreBackup(target, backup);
  await expect(target.getByText('Backup restored')).toBeVisible();
}

test('a Find unshared on one device stays withdrawn when the other edits it', async ({
  page,
  otherDevice,
  server,
}) => {
  await openOnBothDevices(page, otherDevice, server);
  await getShareSwitch(page).click();
  await expectShareStatus(page, 'Private');
  await pollRecords(server, 'id').toEqual([]);
  await saveText(otherDevice, 'Label', 'Gate');
  await expectShareStatus(otherDevice, 'Private');
  await expect(getField(otherDevice, 'Label')).toHaveValue('Gate');
  await pollRecords(server, 'id').toEqual([]);
});

test('edits to different fields on two devices are all kept', async ({ page, otherDevice, server }) => {
  await openOnBothDevices(page, otherDevice, server);
  await pressButton(page, 'Change species');
  await pressButton(page, /^Sessile oak/);
  await pressButton(page, 'Remove pin');
  await saveText(page, 'Notes', 'Hollow');
  await pollRecords(server, 'notes').toEqual([{ notes: 'Hollow' }]);
  await saveText(otherDevice, 'Label', 'Gate');
  await pollRecords(server, 'species_id, notes, lat, label').toEqual([
    { species_id: 'quercus-petraea', notes: 'Hollow', lat: null, label: 'Gate' },
  ]);
  await expect(getField(otherDevice, 'Notes')).toHaveValue('Hollow');
});

test('a moved pin outlasts an older backup that is restored before sign-in', async ({
  page,
  otherDevice,
  server,
}) => {
  const [path] = await shareFromFirstDevice(page, server);
  await copyByBackup(page, otherDevice);
  await page.goto(path);
  await pressButton(page, 'Move pin');
  await page.getByRole('dialog').getByRole('textbox').fill('55.9533, -3.1883');
  await pressButton(page, /^Use this/);
  await pressButton(page, 'Save');
  await pollRecords(server, 'lat').toEqual([{ lat: 55.95 }]);

  await signIn(otherDevice, server);
  await otherDevice.goto(path);
  await saveText(otherDevice, 'Notes', 'Hollow');
  await pollRecords(server, 'lat, notes').toEqual([{ lat: 55.95, notes: 'Hollow' }]);
  await expect(otherDevice.getByText(/55\.95, -3\.19/).first()).toBeVisible();
});

test('1 km rounds a Find that the device has not seen, and stays through an edit elsewhere', async ({
  page,
  otherDevice,
  server,
}) => {
  const [, path] = await shareFromFirstDevice(page, server);
  await Promise.all([
    page.waitForResponse('/me'),
    page.getByRole('radio', { name: 'Exact position' }).click(),
  ]);
  await signInFromSettings(otherDevice, server, 1);
  await page.goto(path);
  await getShareSwitch(page).click();
  await pressButton(page, 'Agree and share');
  await pollRecords(server, 'lat').toEqual([{ lat: 51.49 }, { lat: 51.489366 }]);

  await otherDevice.getByRole('radio', { name: 'Rounded to 1 km' }).click();
  await pollRecords(server, 'lat').toEqual([{ lat: 51.49 }, { lat: 51.49 }]);
  await saveText(page, 'Label', 'Gate');
  await pollRecords(server, 'lat, label').toContainEqual({ lat: 51.49, label: 'Gate' });
});

test('a device catches up with a share, an edit and a deletion when it restarts', async ({
  page,
  otherDevice,
  server,
}) => {
  const [, path] = await openOnBothDevices(page, otherDevice, server);
  await pressButton(page, 'Delete find');
  await pollRecords(server, 'id').toEqual([]);
  await page.goto(path);
  await saveText(page, 'Label', 'Gate');
  await getShareSwitch(page).click();
  await pressButton(page, 'Agree and share');
  await expectShareStatus(page, 'Shared');

  await otherDevice.goto('/collection');
  await expect(otherDevice.getByTestId('find-row')).toHaveText([/Gate.*Shared/]);
});

test('a shared Find restored while signed out says so, and its deletion is carried out', async ({
  page,
  otherDevice,
  server,
}) => {
  const [path] = await shareFromFirstDevice(page, server);
  await copyByBackup(page, otherDevice);
  await otherDevice.goto(path);
  await expectShareStatus(otherDevice, 'Shared');
  await pressButton(otherDevice, 'Delete find');
  await expect(otherDevice).not.toHaveURL(path);
  await signInFromSettings(otherDevice, server, 0);
  await pollRecords(server, 'id').toEqual([]);
});

test('a restore after sign-in keeps the notes written here, and adds the candidates', async ({
  page,
  otherDevice,
  server,
}) => {
  const [path] = await openOnBothDevices(page, otherDevice, server);
  await getShareSwitch(page).click();
  await expectShareStatus(page, 'Private');
  await saveText(otherDevice, 'Notes', 'Hollow');
  await copyByBackup(page, otherDevice);
  await otherDevice.goto(path);
  await expect(getField(otherDevice, 'Notes')).toHaveValue('Hollow');
  await pressButton(otherDevice, 'Change species');
  await expect(otherDevice.getByText('11% match')).toBeVisible();
});

test("a second account gets none of the first's Finds or settings, and cannot delete them", async ({
  page,
  server,
}) => {
  await shareFromFirstDevice(page, server);
  await page.getByRole('radio', { name: 'Exact position' }).click();
  await page.getByRole('switch', { name: 'Share new finds' }).click();
  await pressButton(page, 'Agree and share');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Keep finds and sign out');
  await signIn(page, server, 'second@example.org');
  await expect(page.getByText('Another account has 2 finds on this device')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Rounded to 1 km' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Share new finds' })).not.toBeChecked();

  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your account and data are deleted')).toBeVisible();
  await signInFromSettings(page, server, 1);
  await page.goto('/collection');
  await expect(page.getByTestId('find-row')).toHaveCount(2);
});

test('"Delete all" reports no success when the server does not know the session', async ({
  page,
  server,
}) => {
  await shareFromFirstDevice(page, server);
  await page.waitForLoadState('networkidle');
  await server.database.queryRows('delete from sessions');
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your account wasn’t deleted')).toBeInViewport();
  await expect(page.getByText(EMAIL)).toHaveCount(0);
  await expect(page.getByText('Your account and data are deleted')).toHaveCount(0);
});

test('a removed pin is said to be still published until a retry succeeds', async ({ page, server }) => {
  const [path] = await shareFromFirstDevice(page, server);
  await page.goto(path);
  await page.route(/\/finds\b/, (route) => route.abort());
  await pressButton(page, 'Remove pin');
  await pressButton(page, 'Save');
  await expectShareStatus(page, 'Share failed');
  await expect(page.getByText('The old position is still published')).toBeVisible();
  await page.unrouteAll();
  await expectShareStatus(page, 'Shared');
  await pollRecords(server, 'lat').toEqual([{ lat: null }]);
});

test('a Find, and then everything, can be deleted when storage is full', async ({ page, server }) => {
  const [path] = await shareFromFirstDevice(page, server);
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  await page.goto(path);
  await pressButton(page, 'Delete find');
  await pollRecords(server, 'id').toEqual([]);

  await page.goto('/settings');
  await pressButton(page, 'Delete all my data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your account and data are deleted')).toBeVisible();
  await page.goto('/collection');
  await expect(page.getByText('No finds yet')).toBeVisible();
});
