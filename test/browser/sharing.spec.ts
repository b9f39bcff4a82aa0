import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import type { TestServer } from '../support/startTestServer.ts';
import {
  EMAIL,
  expectShareStatus,
  getCodeField,
  getEmailField,
  getShareSwitch,
  signIn,
} from './accountActions.ts';
import { confirmFirstCandidate, openTab, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';
import { expectImageLoaded } from './images.ts';

/** The browser's position, 51.478712, -0.295634, to three or more decimals. */
const EXACT_COORDINATE = /51\.47[89]|-0\.29[56]/;

const readPositions = (server: TestServer) => server.database.queryRows('select lat, lng from finds');

async function shareOpenFind(page: Page) {
  await getShareSwitch(page).click();
  await pressButton(page, 'Agree and share');
}

/** Ends on the detail of a photographed Find that has synced. */
async function createSharedFind(page: Page, server: TestServer) {
  await page.goto('/settings');
  await signIn(page, server);
  await pressButton(page, 'Back');
  await takePhoto(page);
  await confirmFirstCandidate(page);
  await expect(page.getByText(EXACT_COORDINATE).first()).toBeVisible();
  await shareOpenFind(page);
  await expectShareStatus(page, 'Shared');
}

/** Ends on the detail of a Find without a photo that has synced. */
async function seedSharedFind(page: Page, server: TestServer) {
  const [find] = await seedBrowserFinds(page, [{ sync: { shared: true } }]);
  await page.goto(`/find/${find.id}`);
  await expectShareStatus(page, 'Sign in to share');
  await signIn(page, server);
  await expectShareStatus(page, 'Shared');
}

test('acceptance 10: a Find shared at 1 km syncs with two decimals, and no request holds its exact position', async ({
  page,
  server,
}) => {
  const requests: string[] = [];
  page.on('request', (request) =>
    requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  // The browser does not report multipart bodies, so they are recorded in the page.
  await page.exposeFunction('recordBody', (body: string) => requests.push(body));
  await page.addInitScript(() => {
    const sendRequest = window.fetch;
    window.fetch = async (input, init) => {
      if (init?.body) await window.recordBody(await new Response(init.body).text());
      return sendRequest(input, init);
    };
  });

  await createSharedFind(page, server);

  expect(await readPositions(server)).toEqual([{ lat: 51.48, lng: -0.3 }]);
  expect(requests).toContainEqual(expect.stringContaining('"lat":51.48,'));
  expect(requests.filter((text) => text.includes('name="photo"'))).toHaveLength(2);
  expect(requests.filter((text) => EXACT_COORDINATE.test(text) || text.includes('Exif\0'))).toEqual([]);
  const [{ jpeg }] = await server.database.queryRows('select jpeg from find_photos');
  expect((await sharp(jpeg).metadata()).format).toBe('jpeg');
});

test('sign-in shows mistakes inline, resends, and accepts a pasted code with a space', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await page.goto('/settings');
  await pressButton(page, 'Sign in');
  await getEmailField(page).fill('walker@');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');

  await getEmailField(page).fill(' Walker@Example.org ');
  await getEmailField(page).press('Enter');
  await getCodeField(page).fill((await server.waitForCode(EMAIL)) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await expect(getCodeField(page)).toHaveAttribute('aria-invalid', 'true');

  await page.clock.fastForward(30_000);
  await pressButton(page, 'Send a new code');
  await expect(page.getByText('A new code has been sent')).toBeVisible();
  const code = await server.waitForCode(EMAIL);
  await getCodeField(page).focus();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page).toHaveURL('/settings');
  await expect(page.getByText(EMAIL)).toBeVisible();

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out now');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(() => server.database.queryRows('select 1 from sessions where expires_at > now()'))
    .toEqual([]);
});

test('with the server down, sign-in says so and the collection still works', async ({ page, server }) => {
  await seedBrowserFinds(page, [{ label: 'Gate' }]);
  await page.goto('/sign-in');
  await getEmailField(page).fill(EMAIL);
  await page.waitForLoadState('networkidle');
  await server.stopListening();
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await expect(getEmailField(page)).toHaveValue(EMAIL);

  await pressButton(page, 'Back');
  await openTab(page, 'Collection');
  await expect(page.getByTestId('find-row')).toContainText('Gate');
});

test('unsharing removes the record and breaks its research photo link', async ({ page, server }) => {
  await createSharedFind(page, server);
  const [{ photo_key: photoKey }] = await server.database.queryRows('select photo_key from find_photos');
  const getPhotoStatus = async () =>
    (await server.sendRequest('GET', `/research/photos/${photoKey}.jpg`)).status;
  expect(await getPhotoStatus()).toBe(200);

  await getShareSwitch(page).click();
  await expectShareStatus(page, 'Private');
  await expect.poll(() => readPositions(server)).toEqual([]);
  expect(await getPhotoStatus()).toBe(404);
});

test('a 401 signs out and keeps the Find queued until the next sign-in', async ({ page, server }) => {
  await seedSharedFind(page, server);
  await server.database.queryRows(`update sessions set expires_at = 'epoch'`);
  await page.getByRole('textbox', { name: 'Label' }).fill('Edited');
  await pressButton(page, 'Save');
  await expectShareStatus(page, 'Sign in to share');

  await page.goto('/settings');
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await signIn(page, server);
  await expect(page.getByTestId('sync-counts')).toHaveText('1Shared0Waiting0Failed');
  expect(await server.database.queryRows('select label from finds')).toEqual([{ label: 'Edited' }]);
});

test('signing in on another device brings back a shared Find, with its photo and rounded position', async ({
  page,
  server,
  otherDevice,
}) => {
  await createSharedFind(page, server);
  await page.close();

  await otherDevice.goto('/collection');
  await pressButton(otherDevice, 'Settings');
  await signIn(otherDevice, server);
  await pressButton(otherDevice, 'Back');
  const row = otherDevice.getByTestId('find-row');
  await expect(row).toContainText(/English oak.*Shared/);
  await expectImageLoaded(row.locator('img[src^="blob:"]'));
  await row.click();
  await expect(otherDevice.getByText(/51\.48, -0\.30.*approximate/)).toBeVisible();
});

test('switching from exact to 1 km rounds the server’s copy, and says while that is outstanding', async ({
  page,
  context,
  server,
}) => {
  const [{ lat, lng }] = await seedBrowserFinds(page, [{ sync: { shared: true, chosenPrecision: 'exact' } }]);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Exact position' }).click();
  await signIn(page, server);
  await expect(page.getByTestId('sync-counts')).toContainText('1Shared');
  expect(await readPositions(server)).toEqual([{ lat, lng }]);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Rounded to 1 km' }).click();
  const notice = page.getByText('1 find still to be rounded on the server');
  await expect(notice).toBeVisible();
  await context.setOffline(false);
  await expect(notice).toBeHidden();
  expect(await readPositions(server)).toEqual([{ lat: 51.49, lng: -0.12 }]);
});

test('"Delete all my data" while offline is outstanding until the server has deleted the account', async ({
  page,
  context,
  server,
}) => {
  const listRows = () =>
    server.database.queryRows(
      ['users', 'sessions', 'finds', 'find_photos']
        .map((table) => `select 1 from ${table}`)
        .join(' union all '),
    );
  await createSharedFind(page, server);
  await page.goto('/collection');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all my data');
  await expect(page.getByRole('dialog')).toContainText(EMAIL);
  await context.setOffline(true);
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Your account isn’t deleted yet')).toBeInViewport();
  expect(await listRows()).toHaveLength(4);

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Your account isn’t deleted yet')).toBeHidden();
  expect(await listRows()).toEqual([]);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Identify a tree' })).toBeVisible();
});
