import { render, screen } from '@testing-library/react-native';
import { createCore } from '../../core/createCore';
import { createApp } from '../../createApp';
import { createFakeServices, pressControl } from '../../test/renderApp';

jest.useFakeTimers();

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
