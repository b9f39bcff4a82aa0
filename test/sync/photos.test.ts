import { describe, expect, it } from 'vitest';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import { HOUR_MS, launchSignedInApp } from '../support/storeHarness.ts';

describe('a photo that a new device has not downloaded', () => {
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
