import { DEFAULT_SETTINGS } from '@leafmark/domain/sync';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_SIGN_IN_CODE } from '../../test/fakes/sharingServer';
import { profileDocument } from '../store/account/profile';
import { encodeValue } from '../store/storage/encoding';
import { createFakeServices, pressControl } from '../test/renderApp';
import { renderWithFinds } from '../test/renderWithFinds';

const EMAIL = 'walker@example.org';

const runQueues = (services) => act(() => services.store.clock.advance(0));

// Toast and button animations would otherwise update outside act().
jest.useFakeTimers();

async function requestCode() {
  await pressControl('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email address'), EMAIL);
  await pressControl('Send code');
  return screen.findByLabelText('6-digit code');
}

async function signIn(services) {
  fireEvent.changeText(await requestCode(), FAKE_SIGN_IN_CODE);
  await screen.findByText('Signed in as');
  await runQueues(services);
}

it('offers code autofill, and spends one guess on a code however it is spaced', async () => {
  const { services } = await renderWithFinds('Settings', []);
  const codeField = await requestCode();
  expect(codeField).toHaveProp('autoComplete', 'one-time-code');

  fireEvent.changeText(codeField, '999 99');
  fireEvent.changeText(codeField, '999 999');
  await screen.findByText(/That code is not right/);
  await act(async () => fireEvent.changeText(codeField, '999999'));
  expect(services.store.server.countRequests('verifyCode')).toBe(1);
});

it('counts failed uploads and retries them', async () => {
  const { services } = await renderWithFinds('Settings', [{ sync: { shared: true } }]);
  services.store.server.failNext('putFind', 'quota_exceeded');
  await signIn(services);
  await screen.findByText('1 find couldn’t be shared');

  await pressControl('Retry sharing');
  await runQueues(services);
  expect(screen.getByTestId('sync-counts')).toHaveTextContent('1Shared0Waiting0Failed');
});

it('says what removing Finds at sign-out would lose', async () => {
  const { services, readStoredFinds } = await renderWithFinds('Settings', [{ sync: { shared: true } }, {}]);
  await signIn(services);
  await pressControl('Sign out');
  await screen.findByText(/only copy of 1 find .* and of the exact position of 1 find shared at 1 km/);
  await pressControl('Remove finds and sign out');
  await screen.findByText('Your finds are off this device.');
  expect([readStoredFinds(), services.store.server.getFinds(EMAIL).length]).toEqual([[], 1]);
});

it('says that deleting while signed out leaves the server alone, and shows no address afterwards', async () => {
  const { services } = await renderWithFinds('Settings', [{ sync: { shared: true } }]);
  await signIn(services);
  await pressControl('Sign out');
  await pressControl('Keep finds and sign out');
  await screen.findByLabelText('Sign in');
  await pressControl('Delete all my data');
  await screen.findByText(/On the server: nothing is deleted/);
  await pressControl('Delete everything');
  await screen.findByText('Deleted from this device');
  expect(screen.queryByText(EMAIL, { exact: false })).toBeNull();

  await pressControl('Sign in');
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('');
});

it('confirms an account’s deletion only once the server has', async () => {
  const { services } = await renderWithFinds('Settings', [{}]);
  await signIn(services);
  const resume = services.store.server.pauseNext('deleteAccount');
  await pressControl('Delete all my data');
  await pressControl('Delete everything');
  await screen.findByText('Deleted from this device');
  expect(screen.queryByText('Your account and data are deleted')).toBeNull();

  resume();
  await runQueues(services);
  expect(await screen.findByText('Your account and data are deleted')).toBeOnTheScreen();
});

it('says that "Share new finds" is paused until the current notice is accepted', async () => {
  const services = createFakeServices();
  const profile = { guestSettings: { ...DEFAULT_SETTINGS, defaultShare: true }, accounts: [] };
  services.store.keyValueStorage.values.set(profileDocument.key, encodeValue(profile, profileDocument));
  await renderWithFinds('Settings', [], services);
  await screen.findByText('Sharing new finds is paused');
  await pressControl('See what’s shared');
  await pressControl('Agree and share');
  await runQueues(services);
  expect(screen.queryByText('Sharing new finds is paused')).toBeNull();
});

it('reports a setting or a deletion that could not be saved', async () => {
  const { services, readStoredFinds } = await renderWithFinds('Settings', [{}]);
  services.store.keyValueStorage.isWriteFailing = true;
  fireEvent.press(await screen.findByText('Exact position'));
  await screen.findByText('That wasn’t saved');
  expect(screen.getByRole('radio', { name: 'Rounded to 1 km' })).toBeChecked();

  await pressControl('Delete all my data');
  await pressControl('Delete everything');
  await screen.findByText('Not everything was deleted');
  expect(readStoredFinds()).toHaveLength(1);
});

it('warns that a backup omits unreadable Finds, and exports no empty file', async () => {
  const services = createFakeServices();
  services.store.keyValueStorage.values.set('find:corrupt', '{');
  await renderWithFinds('Settings', [], services);
  await screen.findByText('1 find couldn’t be read');
  expect(screen.queryByText('Contact support')).toBeNull();

  await pressControl(/^Export as CSV/);
  await screen.findByText('Nothing to export yet');
  expect(services.store.fileTransfer.savedFiles).toEqual([]);
});

it('offers the build’s support address, and shows it if there is no mail app', async () => {
  const services = createFakeServices();
  services.appInfo.supportEmail = 'help@example.org';
  services.openUrl.mockRejectedValue(new Error('No handler for mailto:'));
  await renderWithFinds('Settings', [], services);
  await pressControl(/^Contact support/);

  expect(services.openUrl).toHaveBeenCalledWith('mailto:help@example.org?subject=Leafmark');
  expect(await screen.findByText('Write to help@example.org.')).toBeOnTheScreen();
});

it('says that a page on plain HTTP cannot reopen offline', async () => {
  const services = createFakeServices();
  services.appInfo.isInsecureContext = true;
  await renderWithFinds('Settings', [], services);
  expect(await screen.findByText('Won’t reopen without signal')).toBeOnTheScreen();
});
