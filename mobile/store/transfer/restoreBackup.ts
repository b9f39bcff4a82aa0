import type { Backup } from '@leafmark/domain/backup';
import { mergeBackupFind, type Find } from '@leafmark/domain/finds';
import { updateAccount } from '../account/profileUpdates';
import { StoreError } from '../errors';
import { getFind } from '../finds/findsSlice';
import { gamesDocument } from '../games/gameProgress';
import { runWithPhotoLock } from '../persistence/photos';
import { updateDocument } from '../persistence/updateDocument';
import { replaceFinds } from '../persistence/updateFinds';
import type { AppThunk } from '../types';

export interface RestoreSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

const PROBLEM_CODES = { foreign: 'backupForeign', damaged: 'backupDamaged', tooNew: 'backupTooNew' } as const;
/** The share of the progress that verifying the file takes. */
const VERIFICATION_FRACTION = 0.3;

function restoreFind(backup: Backup, find: Find): AppThunk<keyof RestoreSummary> {
  return (dispatch, getState, { photoStorage, undoWindows }) => {
    undoWindows.get(find.id)?.close();
    return dispatch(
      runWithPhotoLock(find.id, async () => {
        const local = getFind(getState().finds, find.id);
        const name = find.photoLocalUri;
        const isPhotoNeeded =
          name !== undefined && !(local?.photoLocalUri && (await photoStorage.read(name, 'full')));
        if (isPhotoNeeded) await photoStorage.write(name, await backup.readPhoto(name));
        else if (mergeBackupFind(local, find) === local) return 'unchangedCount';
        await dispatch(replaceFinds([find.id], (stored) => mergeBackupFind(stored, find)));
        return local ? 'updatedCount' : 'addedCount';
      }),
    );
  };
}

function restoreBestScores({ bestScores }: Backup): AppThunk<unknown> {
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
export function restoreBackup(onProgress?: (fraction: number) => void): AppThunk<RestoreSummary | undefined> {
  return async (dispatch, getState, { createId, fileTransfer }) => {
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
      for (const [index, find] of backup.finds.entries()) {
        summary[await dispatch(restoreFind(backup, find))] += 1;
        onProgress?.(
          VERIFICATION_FRACTION + ((1 - VERIFICATION_FRACTION) * (index + 1)) / backup.finds.length,
        );
      }
      await dispatch(restoreBestScores(backup));
      // Restored Finds are unshared until the server says which of them it holds.
      const { activeUserId } = getState().profile;
      if (activeUserId !== undefined)
        await dispatch(updateAccount(activeUserId, () => ({ download: { id: createId() } })));
    } catch (error) {
      throw new StoreError('restoreIncomplete', error);
    } finally {
      source.release?.();
    }
    return summary;
  };
}
