import { act, render, screen } from '@testing-library/react-native';
import { createCore } from '../../core/createCore';
import { createApp } from '../../createApp';
import { createFakeServices, pressControl, renderApp } from '../../test/renderApp';

jest.useFakeTimers();
jest.mock('../../screens/GamesScreen', () => ({
  GamesScreen() {
    throw new Error('Test fault');
  },
}));

it('offers a retry instead of an empty collection when storage cannot be read', async () => {
  const services = createFakeServices();
  services.cameraPermission.state = 'undetermined';
  services.store.keyValueStorage.isReadFailing = true;
  const App = createApp(services, async () => createCore(services));
  render(<App />);
  await screen.findByText('Couldn’t open your collection');
  expect(screen.queryByLabelText('Collection')).toBeNull();

  services.store.keyValueStorage.isReadFailing = false;
  await pressControl('Try again');
  await pressControl('Collection');
  expect(await screen.findByText('No finds yet')).toBeOnTheScreen();
});

it('confines a fault in a preloaded tab to that tab', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  services.cameraPermission.state = 'undetermined';
  await renderApp(services);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByText('Something went wrong', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByLabelText('Choose a photo')).toBeOnTheScreen();
  logError.mockRestore();
});
