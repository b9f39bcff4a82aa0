import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleRecord, type SampleOverrides } from '../../test/support/sampleFinds';
import { decodeRecords, encodeRecords, getFindKey } from '../store/finds/storedRecords';
import { createFakeServices, renderApp } from './renderApp';

/** Opens the app on `tabName`, with one stored sample Find for each entry of `overrides`. */
export async function renderWithFinds(
  tabName: string,
  overrides: SampleOverrides[],
  services = createFakeServices(),
) {
  const { values } = services.store.keyValueStorage;
  const records = overrides.map(createSampleRecord);
  for (const record of records) values.set(getFindKey(record.find.id), encodeRecords([record])!);
  await renderApp(services);
  await act(async () => fireEvent.press(screen.getByLabelText(tabName)));
  const readStoredRecords = () =>
    records.flatMap(({ find: { id } }) => decodeRecords(id, values.get(getFindKey(id))) ?? []);
  const readStoredFinds = () => readStoredRecords().flatMap(({ find }) => find ?? []);
  return { services, readStoredRecords, readStoredFinds };
}
