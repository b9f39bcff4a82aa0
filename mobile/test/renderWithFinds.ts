import type { Find } from '@leafmark/domain/finds';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleFind } from '../../test/support/sampleFinds';
import { decodeFindRecord, encodeFindRecord, getFindKey } from '../store/persistence/findRecord';
import { createFakeServices, renderApp } from './renderApp';

/** Opens the app on `tabName`, with one stored sample Find for each entry of `overrides`. */
export async function renderWithFinds(
  tabName: string,
  overrides: Partial<Find>[],
  services = createFakeServices(),
) {
  const { values } = services.store.keyValueStorage;
  const finds = overrides.map(createSampleFind);
  for (const find of finds) values.set(getFindKey(find.id), encodeFindRecord({ find, remoteDeletions: [] })!);
  await renderApp(services);
  await act(async () => fireEvent.press(screen.getByLabelText(tabName)));
  const readStoredFinds = () =>
    finds.flatMap(({ id }) => decodeFindRecord(id, values.get(getFindKey(id)))?.find ?? []);
  return { services, readStoredFinds };
}
