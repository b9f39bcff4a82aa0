import { mergeBackupRecord, toBackupRecord, type BackupRecord } from '@leafmark/domain/sync';
import { ApiError } from '../../mobile/services/apiError.ts';
import { syncRequested } from '../../mobile/store/account/profileUpdates.ts';
import { updateRecords } from '../../mobile/store/finds/updateRecords.ts';
import type { FakeSharingServer } from '../fakes/sharingServer.ts';
import { createFakeStoreServices } from '../fakes/storeServices.ts';
import { launchApp } from '../support/storeHarness.ts';

export interface Exchange {
  method: string;
  args: unknown[];
  /** The reply or the error. */
  result: unknown;
  isDelivered: boolean;
}

/** A device with its own connection and clock error. `onExchange` sees each request that reaches `server`. */
export async function createDevice(server: FakeSharingServer, onExchange: (exchange: Exchange) => void) {
  const services = createFakeStoreServices(server);
  const faults = { isOffline: false, lostReplyMethod: undefined as string | undefined, clockErrorMs: 0 };

  async function sendRequest(method: string, args: unknown[]) {
    if (faults.isOffline) throw new ApiError('network', 'The device is offline');
    const result = await server.api[method](...args).catch((error: unknown) => error);
    const isDelivered = faults.lostReplyMethod !== method;
    onExchange({ method, args, result, isDelivered });
    if (!isDelivered) {
      Object.assign(faults, { lostReplyMethod: undefined, isOffline: true });
      throw new ApiError('network', 'The connection dropped before the reply');
    }
    if (result instanceof Error) throw result;
    return result;
  }

  services.api = new Proxy(server.api, {
    get:
      (_api, method: string) =>
      (...args: unknown[]) =>
        sendRequest(method, args),
  });
  const { getTimeMs } = services.clock;
  services.clock.getTimeMs = () => getTimeMs() + faults.clockErrorMs;

  const device = {
    faults,
    app: await launchApp(services),
    async reconnect() {
      Object.assign(faults, { lostReplyMethod: undefined, isOffline: false });
      services.connectivity.emitForeground();
      await services.clock.advance(0);
    },
    // These skip the zip file, which the backup tests cover and which would be most of the run time.
    createBackup: () => device.app.getFinds().map(({ id }) => toBackupRecord(device.app.getRecord(id)!)!),
    async restoreBackup(backup: BackupRecord[]) {
      for (const record of backup)
        await device.app.dispatch(
          updateRecords([record.find.id], (stored) => mergeBackupRecord(stored, record)),
        );
      device.app.dispatch(syncRequested());
    },
  };
  return device;
}
