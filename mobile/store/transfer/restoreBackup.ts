import type { Backup } from '@leafmark/domain/backup';
import { createEmptyRecord, mergeBackupRecord, type BackupRecord } from '@leafmark/domain/sync';
import { syncRequested } from '../account/profileUpdates';
import { StoreError } from '../core/errors';
import { getRecord } from '../finds/findsSlice';
import { runWithPhotoLock } from '../finds/photos';
import type { FindsThunk } from '../finds/types';
import { updateRecords } from '../finds/updateRecords';
import { gamesDocument } from '../games/gameProgress';
import { updateDocument } from '../storage/document';

export interface RestoreSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

const PROBLEM_CODES = { foreign: 'backupForeign', damaged: 'backupDamaged', tooNew: 'backupTooNew' } as const;
/** The share of the progress that verifying the file takes. */
const VERIFICATION_FRACTION = 0.3;

function restoreFind(backup: Backup, restored: BackupRecord): FindsThunk<keyof RestoreSummary> {
  return (dispatch, getState, { photoStorage, undoWindows }) => {
    const { id, photoLocalUri: name } = restored.find;
    undoWindows.get(id)?.close();
    const mergeRecord = async (): Promise<keyof RestoreSummary> => {
      const local = getRecord(getState().finds, id) ?? createEmptyRecord(undefined);
      const isPhotoNeeded = name !== undefined && !(await photoStorage.read(name, 'full'));
      if (isPhotoNeeded) await photoStorage.write(name, await backup.readPhoto(name));
      else if (mergeBackupRecord(local, restored) === local) return 'unchangedCount';
      await dispatch(updateRecords([id], (stored) => mergeBackupRecord(stored, restored)));
      return local.find ? 'updatedCount' : 'addedCount';
    };
    return dispatch(runWithPhotoLock(id, mergeRecord, name));
  };
}

function restoreBestScores({ bestScores }: Backup): FindsThunk<unknown> {
  return updateDocument(gamesDocument, (games) => {
    const better = Object.entries(bestScores).filter(
      ([gameId, { best }]) => best > (games.bestScores[gameId]?.best ?? -1),
    );
    return { ...games, bestScores: { ...games.bestScores, ...Object.fromEntries(better) } };
  });
}

/**
 * Asks for a backup file, verifies all of it and then merges it into the collection.
 * Gives `undefined` if the user cancels. `onProgress` receives a fraction from 0 to 1.
 */
export function restoreBackup(
  onProgress?: (fraction: number) => void,
): FindsThunk<RestoreSummary | undefined> {
  return async (dispatch, _getState, { fileTransfer }) => {
    // A browser opens its file picker only while the tap is recent, so this precedes the import.
    const source = await fileTransfer.pickZip();
    if (!source) return undefined;
    onProgress?.(0);

    const { BackupError, openBackup } = await import('@leafmark/domain/backup');
    const backup = await openBackup(source, (fraction) =>
      onProgress?.(fraction * VERIFICATION_FRACTION),
    ).catch((error: unknown) => {
      source.release?.();
      throw error instanceof BackupError ? new StoreError(PROBLEM_CODES[error.problem], error) : error;
    });

    const summary: RestoreSummary = { addedCount: 0, updatedCount: 0, unchangedCount: 0 };
    try {
      for (const [index, find] of backup.records.entries()) {
        summary[await dispatch(restoreFind(backup, find))] += 1;
        onProgress?.(
          VERIFICATION_FRACTION + ((1 - VERIFICATION_FRACTION) * (index + 1)) / backup.records.length,
        );
      }
      await dispatch(restoreBestScores(backup));
      dispatch(syncRequested());
    } catch (error) {
      throw new StoreError('restoreIncomplete', error);
    } finally {
      source.release?.();
    }
    return summary;
  };
}
