import { exportBackup, restoreBackup } from '../../mobile/store/index.ts';
import type { TestApp } from './storeHarness.ts';

export async function createBackup(app: TestApp): Promise<Uint8Array> {
  await app.advance(0);
  await app.dispatch(exportBackup());
  return app.device.fileTransfer.savedFiles.at(-1)!.bytes;
}

export function restoreBytes(app: TestApp, bytes: Uint8Array | undefined) {
  app.device.fileTransfer.pickedBytes = bytes;
  return app.dispatch(restoreBackup());
}
