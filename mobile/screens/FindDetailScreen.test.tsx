import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../test/renderApp';
import { renderWithFinds } from '../test/renderWithFinds';

async function openFind() {
  const app = await renderWithFinds('Collection', [{}]);
  fireEvent.press(await screen.findByTestId('find-row'));
  return app;
}

it('keeps the typed text when saving fails, so that it can be saved again', async () => {
  const { services, readStoredFinds } = await openFind();
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Hollow trunk');
  services.store.keyValueStorage.isWriteFailing = true;
  await pressControl('Save');
  await screen.findByText('That wasn’t saved');

  services.store.keyValueStorage.isWriteFailing = false;
  await pressControl('Save');
  await screen.findByText('Changes saved');
  expect(readStoredFinds()).toMatchObject([{ notes: 'Hollow trunk' }]);
});

it('shares only after the notice is accepted, and without a pin that was just removed', async () => {
  const { readStoredRecords } = await openFind();
  await pressControl('Remove pin');
  await pressControl('Share for science');
  expect(screen.getByText(/CC BY 4\.0/)).toBeOnTheScreen();
  await pressControl('Not now');
  expect(readStoredRecords()).toMatchObject([{ sync: { shared: false } }]);

  await pressControl('Share for science');
  await pressControl('Agree and share');
  await screen.findByText('Share this find?');
  await act(async () => fireEvent.press(screen.getAllByLabelText('Share anyway').at(-1)));
  await screen.findByText('It will be shared once you’re signed in.');
  expect(readStoredRecords()).toMatchObject([{ sync: { shared: true } }]);
  expect(readStoredRecords()[0]).not.toHaveProperty('lat');
});
