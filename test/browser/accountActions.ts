import type { Page } from '@playwright/test';
import type { TestServer } from '../support/startTestServer.ts';
import { pressButton } from './actions.ts';
import { expect } from './fixtures.ts';

export const EMAIL = 'walker@example.org';

export const getEmailField = (page: Page) => page.getByRole('textbox', { name: 'Email address' });
export const getCodeField = (page: Page) => page.getByRole('textbox', { name: '6-digit code' });
export const getShareSwitch = (page: Page) => page.getByRole('switch', { name: 'Share for science' });

export async function expectShareStatus(page: Page, label: string) {
  await expect(page.getByTestId('share-status').getByText(label, { exact: true })).toBeVisible();
}

/** Starts and ends on a screen with a "Sign in" button. */
export async function signIn(page: Page, server: TestServer, email = EMAIL) {
  await pressButton(page, 'Sign in');
  await getEmailField(page).fill(email);
  await pressButton(page, 'Send code');
  await getCodeField(page).fill(await server.waitForCode(email));
  await expect(page).not.toHaveURL('/sign-in');
}
