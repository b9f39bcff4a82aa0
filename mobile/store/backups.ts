// Connects the transfer feature to the others, which it may not import.
import type { BestScores } from '@leafmark/domain/bestScores';
import type { Thunk } from './core/thunk';
import type { FindsContext } from './finds/types';
import { gamesDocument } from './games/gameProgress';
import type { RootState } from './rootReducer';
import { deleteAllData as deleteStoredData } from './sharing/deleteAllData';
import { updateDocument } from './storage/document';
import { dismissBackupReminder } from './transfer/backupReminder';
import { restoreBackupFile, type RestoreSummary } from './transfer/restoreBackupFile';
import { saveBackupFile, type BackupSummary } from './transfer/saveBackupFile';
import { runWithoutTransfer } from './transfer/transferSlice';

type RootThunk<Result = void> = Thunk<Result, RootState, FindsContext>;

function mergeBestScores(bestScores: BestScores): RootThunk<unknown> {
  return updateDocument(gamesDocument, (games) => {
    const better = Object.entries(bestScores).filter(
      ([gameId, { best }]) => best > (games.bestScores[gameId]?.best ?? -1),
    );
    if (better.length === 0) return games;
    return { ...games, bestScores: { ...games.bestScores, ...Object.fromEntries(better) } };
  });
}

/** Gives `undefined` if the backup is stopped. */
export function exportBackup(): RootThunk<BackupSummary | undefined> {
  return async (dispatch, getState, { logError }) => {
    const summary = await dispatch(saveBackupFile(getState().games.bestScores));
    // The backup has succeeded even if storage is too full to record that.
    if (summary) await dispatch(dismissBackupReminder()).catch(logError);
    return summary;
  };
}

/** Gives `undefined` if no file is picked. */
export function restoreBackup(): RootThunk<RestoreSummary | undefined> {
  return (dispatch) => dispatch(restoreBackupFile((bestScores) => dispatch(mergeBestScores(bestScores))));
}

/** A transfer that ran on would restore Finds, or leave a file, after the deletion. */
export function deleteAllData(): RootThunk {
  return (dispatch) => dispatch(runWithoutTransfer(() => dispatch(deleteStoredData())));
}
