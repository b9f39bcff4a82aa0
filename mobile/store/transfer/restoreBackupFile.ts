import { BackupError, openBackup, type Backup, type ByteSource } from '@leafmark/domain/backup';
import type { BestScores } from '@leafmark/domain/bestScores';
import { syncRequested } from '../account/profileUpdates';
import { StoreError } from '../core/errors';
import { restoreBatch, type RecordOutcome } from './restoreBatch';
import { runTransfer, TransferStoppedError, type TransferControl, type TransferThunk } from './transferSlice';

export interface RestoreSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Records that the file should hold, but which are missing, damaged or invalid. */
  unreadableCount: number;
  /** Finds that were restored without their photo. */
  missingPhotoCount: number;
  /** By Cancel or a change of account. The counts cover what was restored before that. */
  isStopped: boolean;
}

type BestScoresWriter = (bestScores: BestScores) => Promise<unknown>;

const PROBLEM_CODES = { foreign: 'backupForeign', damaged: 'backupDamaged', tooNew: 'backupTooNew' } as const;

async function openSource(source: ByteSource, { throwIfStopped }: TransferControl): Promise<Backup> {
  // Opening a truncated backup reads the whole file, which Cancel must interrupt.
  let isOpening = true;
  const read: ByteSource['read'] = async (offset, length) => {
    if (isOpening) throwIfStopped();
    return source.read(offset, length);
  };
  try {
    return await openBackup({ size: source.size, read });
  } catch (error) {
    throwIfStopped();
    throw new StoreError(
      error instanceof BackupError ? PROBLEM_CODES[error.problem] : 'fileUnreadable',
      error,
    );
  } finally {
    isOpening = false;
  }
}

function countOutcomes(outcomes: readonly RecordOutcome[]) {
  const countChanges = (change: RecordOutcome['change']) =>
    outcomes.filter((outcome) => outcome.change === change).length;
  return {
    addedCount: countChanges('added'),
    updatedCount: countChanges('updated'),
    unchangedCount: countChanges('unchanged'),
    missingPhotoCount: outcomes.filter(({ isPhotoMissing }) => isPhotoMissing).length,
  };
}

function restoreSource(
  source: ByteSource,
  writeBestScores: BestScoresWriter,
  control: TransferControl,
): TransferThunk<RestoreSummary> {
  return async (dispatch) => {
    const outcomes: RecordOutcome[] = [];
    let backup: Backup | undefined;
    try {
      backup = await openSource(source, control);
      const { recordCount } = backup;
      for (const records of backup.readBatches()) {
        control.throwIfStopped();
        const reportProgress = (fraction: number) =>
          control.reportProgress((outcomes.length + fraction * records.length) / Math.max(recordCount, 1));
        outcomes.push(...(await dispatch(restoreBatch(backup, records, { ...control, reportProgress }))));
      }
      await writeBestScores(backup.bestScores);
      const unreadableCount = Math.max(0, recordCount - outcomes.length);
      return { ...countOutcomes(outcomes), unreadableCount, isStopped: false };
    } catch (error) {
      if (error instanceof TransferStoppedError)
        return { ...countOutcomes(outcomes), unreadableCount: 0, isStopped: true };
      throw backup ? new StoreError('restoreIncomplete', error) : error;
    } finally {
      if (backup) dispatch(syncRequested());
    }
  };
}

/** Asks for a backup file and merges what is readable in it. Gives `undefined` if no file is picked. */
export function restoreBackupFile(
  writeBestScores: BestScoresWriter,
): TransferThunk<RestoreSummary | undefined> {
  return async (dispatch, _getState, { fileTransfer }) => {
    const source = await fileTransfer.pickZip().catch((cause: unknown) => {
      throw new StoreError('fileUnreadable', cause);
    });
    if (!source) return undefined;
    return dispatch(
      runTransfer('restore', (control) => dispatch(restoreSource(source, writeBestScores, control))),
    ).finally(() => source.release?.());
  };
}
