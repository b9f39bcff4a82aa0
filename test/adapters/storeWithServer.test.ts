import { isTombstone } from '@leafmark/domain/api';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../mobile/services/apiClient.ts';
import {
  deleteAllData,
  deleteFind,
  editFind,
  requestSignInCode,
  selectAccount,
  selectAccountDeletionStatus,
  undoDeletion,
  updateSettings,
  verifySignInCode,
} from '../../mobile/store/index.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { EMAIL, EXACT_POSITION, launchApp } from '../support/storeHarness.ts';

const pollValue = <T>(getValue: () => T) => expect.poll(getValue, { timeout: 20_000 });

it('recognizes, shares, restores and deletes through the real client and server', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const api = createApiClient(server.url);
  const jpeg = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();

  async function launchPhone() {
    const device = { ...createFakeStoreServices(), api };
    device.photoStorage.move = (name) => device.photoStorage.write(name, { full: Uint8Array.from(jpeg) });
    const phone = await launchApp(device);
    await phone.dispatch(requestSignInCode(EMAIL));
    await phone.dispatch(verifySignInCode(EMAIL, await server.waitForCode(EMAIL)));
    await pollValue(() => selectAccount(phone.getState())?.cursor).toBeDefined();
    return phone;
  }

  const app = await launchPhone();
  const { token } = (await app.device.sessionStorage.read())!;
  const listRemoteFinds = async () =>
    (await api.listChanges(token, 0)).changes.filter((change) => !isTombstone(change));
  const findId = await app.capture(EXACT_POSITION);
  const waitUntilSynced = () => pollValue(() => app.getStatus(findId)).toBe('synced');
  await pollValue(() => app.getRecord(findId)?.recognition?.candidates.length).toBeGreaterThan(0);

  await app.dispatch(updateSettings({ locationPrecision: 'exact' }));
  await app.dispatch(editFind(findId, { speciesId: 'quercus-robur', shared: true, label: 'Tŷ Mawr 🌳' }));
  await waitUntilSynced();
  expect(await listRemoteFinds()).toMatchObject([EXACT_POSITION]);
  await app.dispatch(updateSettings({ locationPrecision: 'km1' }));
  await pollValue(listRemoteFinds).toMatchObject([{ lat: 51.49, lng: -0.12 }]);

  await app.dispatch(deleteFind(findId));
  await pollValue(listRemoteFinds).toEqual([]);
  await app.dispatch(undoDeletion(findId));
  await waitUntilSynced();

  const secondPhone = await launchPhone();
  await pollValue(secondPhone.getFinds).toMatchObject([
    { label: 'Tŷ Mawr 🌳', photoLocalUri: `${findId}.jpg` },
  ]);

  await secondPhone.dispatch(deleteAllData());
  await pollValue(() => selectAccountDeletionStatus(secondPhone.getState())).toBe('confirmed');
  await expect(listRemoteFinds()).rejects.toMatchObject({ code: 'unauthorized' });
});
