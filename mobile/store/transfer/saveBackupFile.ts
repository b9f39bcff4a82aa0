import { writeBackup } from '@leafmark/domain/backup';
import type { BestScores } from '@leafmark/domain/bestScores';
import { toBackupRecord } from '@leafmark/domain/sync';
import { getRecord } from '../finds/findsSlice';
import { saveFile } from './saveFile';
import { runTransfer, type TransferThunk } from './transferSlice';

export interface BackupSummary {
  /** Photos that the device could not read, and which the file therefore lacks. */
  missingPhotoCount: number;
}

/** Gives `undefined` if the backup is stopped. */
export function saveBackupFile(bestScores: BestScores): TransferThunk<BackupSummary | undefined> {
  return (dispatch, getState, { photoStorage, logError }) =>
    dispatch(
      runTransfer('backup', async ({ reportProgress, throwIfStopped }) => {
        const { finds } = getState();
        const records = finds.items.flatMap(({ id }) => toBackupRecord(getRecord(finds, id)!) ?? []);
        let summary: BackupSummary | undefined;
        await dispatch(
          saveFile('leafmark-backup', 'zip', async (write) => {
            summary = await writeBackup({
              records,
              bestScores,
              write,
              readPhoto: (name, size) =>
                photoStorage.readBytes(name, size).catch((error: unknown) => void logError(error)),
              onProgress(fraction) {
                throwIfStopped();
                reportProgress(fraction);
              },
            });
          }),
        );
        return summary;
      }),
    );
}
