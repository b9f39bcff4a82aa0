import { describe, expect, it } from 'vitest';
import { editFind } from '../../mobile/store/index.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import { EMAIL, HOUR_MS, launchSignedInApp } from '../support/storeHarness.ts';

describe('a photo that a new device has not downloaded', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])('is requested before its Find is unshared (storage full: %s)', async (isFull, photoCount) => {
    const { server, shareFind } = await launchSignedInApp();
    const findId = await shareFind();
    server.failNext('downloadPhoto', 'timeout');
    const phone = await launchSignedInApp(createFakeStoreServices(server));
    phone.device.photoStorage.isWriteFailing = isFull;
    await phone.runAndSync(editFind(findId, { shared: false }));
    expect([server.getFinds(EMAIL), phone.device.photoStorage.photos.size]).toEqual([[], photoCount]);
  });

  it('shares one backoff with the other photos while storage is full', async () => {
    const { server, shareFind } = await launchSignedInApp();
    for (let count = 0; count < 5; count++) await shareFind();
    const device = createFakeStoreServices(server);
    device.photoStorage.isWriteFailing = true;
    const phone = await launchSignedInApp(device);
    await phone.advance(HOUR_MS);
    expect(server.countRequests('downloadPhoto')).toBeLessThan(20);
    device.photoStorage.isWriteFailing = false;
    await phone.advance(HOUR_MS);
    expect(device.photoStorage.photos.size).toBe(5);
  });
});
