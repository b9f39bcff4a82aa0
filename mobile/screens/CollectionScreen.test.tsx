import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { createFakeServices, pressControl } from '../test/renderApp';
import { renderWithFinds } from '../test/renderWithFinds';

async function deleteWithScreenReader() {
  const row = await screen.findByTestId('find-row');
  expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));
}

it('lets a screen reader delete a Find, and keeps Undo available beside an error message', async () => {
  const { services, readStoredFinds } = await renderWithFinds('Collection', [{ label: 'Gate' }]);
  await screen.findByText('Gate');
  await deleteWithScreenReader();
  expect(readStoredFinds()).toEqual([]);

  services.store.keyValueStorage.isWriteFailing = true;
  await pressControl(/^Undo/);
  await screen.findByText('That wasn’t restored');
  services.store.keyValueStorage.isWriteFailing = false;
  await pressControl(/^Undo/);
  await screen.findByText('Gate');
  expect(readStoredFinds()).toMatchObject([{ label: 'Gate' }]);

  await waitForElementToBeRemoved(() => screen.getByText('That wasn’t restored'));
});

it('keeps a Find and says so when its deletion cannot be saved', async () => {
  const { services, readStoredFinds } = await renderWithFinds('Collection', [{ label: 'Gate' }]);
  services.store.keyValueStorage.isWriteFailing = true;
  await deleteWithScreenReader();

  await screen.findByText('That wasn’t deleted');
  expect(screen.getByText('Gate')).toBeOnTheScreen();
  expect(readStoredFinds()).toHaveLength(1);
});

it('reports a corrupt record and lists the others', async () => {
  const services = createFakeServices();
  services.store.keyValueStorage.values.set('find:corrupt', '{');
  await renderWithFinds('Collection', [{ label: 'Gate' }], services);

  expect(await screen.findByText('1 find couldn’t be read')).toBeOnTheScreen();
  expect(screen.getByText('Gate')).toBeOnTheScreen();
});
