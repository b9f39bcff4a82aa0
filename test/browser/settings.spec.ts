import { seedBrowserFinds } from '../support/seedBrowserFinds.ts';
import { confirmFirstCandidate, openSettingsFromCollection, pressButton, takePhoto } from './actions.ts';
import { expect, test } from './fixtures.ts';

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
  await expect(page.getByText('Deleted from this device')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Rounded to 1 km' })).toBeChecked();
  await page.goto('/collection');
  await expect(page.getByRole('button', { name: 'Identify a tree' })).toBeVisible();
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
