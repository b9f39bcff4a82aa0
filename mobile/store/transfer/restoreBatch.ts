import type { Backup, PhotoBytes } from '@leafmark/domain/backup';
import { forEachWithReadAhead } from '@leafmark/domain/concurrency';
import { mergeBackupRecord, type BackupRecord } from '@leafmark/domain/sync';
import type { PhotoStorage } from '../../services/storeServices';
import { runWithPhotoLocks } from '../finds/photos';
import type { FindsThunk } from '../finds/types';
import { updateRecords } from '../finds/updateRecords';
import type { TransferControl } from './transferSlice';

type PhotoOutcome = 'written' | 'missing';

export interface RecordOutcome {
  change: 'added' | 'updated' | 'unchanged';
  isPhotoMissing: boolean;
}

async function restorePhoto(
  name: string,
  bytes: PhotoBytes | undefined,
  photoStorage: PhotoStorage,
): Promise<PhotoOutcome> {
  if (!bytes) return 'missing';
  try {
    await photoStorage.write(name, bytes);
    return 'written';
  } catch (error) {
    if (bytes.thumbnail) throw error;
    // The thumbnail had to be created, which fails if the photo cannot be decoded.
    return 'missing';
  }
}

/** A Find with no photo cannot wait for recognition. */
function omitPhoto({ find, recognition, ...record }: BackupRecord): BackupRecord {
  return {
    ...record,
    find: { ...find, photoLocalUri: undefined },
    recognition: recognition && { ...recognition, retryCount: undefined },
  };
}

/**
 * Writes the photos of `records` and then merges the records in one storage write, so that no Find is stored
 * without its photo. If it rejects, the photos that it wrote are removed.
 */
export function restoreBatch(
  backup: Backup,
  records: readonly BackupRecord[],
  { reportProgress, throwIfStopped, throwIfAccountChanged }: TransferControl,
): FindsThunk<RecordOutcome[]> {
  return (dispatch, _getState, { photoStorage, undoWindows }) => {
    const recordsById = new Map(records.map((record) => [record.find.id, record]));
    const photoNames = new Map(
      records.flatMap(({ find }) => (find.photoLocalUri ? [[find.id, find.photoLocalUri] as const] : [])),
    );

    async function restorePhotos(): Promise<Map<string, PhotoOutcome>> {
      const isPresent = await Promise.all(Array.from(photoNames.values(), (name) => photoStorage.has(name)));
      const outcomes = new Map<string, PhotoOutcome>();
      const absentPhotos = [...photoNames].filter((_entry, index) => !isPresent[index]);
      await forEachWithReadAhead(
        absentPhotos,
        ([, name]) => backup.readPhoto(name),
        async (bytes, [findId, name], index) => {
          throwIfStopped();
          outcomes.set(findId, await restorePhoto(name, bytes, photoStorage));
          reportProgress(index / absentPhotos.length);
        },
      );
      return outcomes;
    }

    async function mergeRecords(photoOutcomes: Map<string, PhotoOutcome>): Promise<RecordOutcome[]> {
      const outcomes: RecordOutcome[] = [];
      await dispatch(
        updateRecords([...recordsById.keys()], (stored, profile, findId) => {
          throwIfAccountChanged(profile);
          const photoOutcome = photoOutcomes.get(findId);
          const record = recordsById.get(findId)!;
          const merged = mergeBackupRecord(stored, photoOutcome === 'missing' ? omitPhoto(record) : record);
          const photoName = merged.find?.photoLocalUri;
          // The device may have a later photo, which makes the backup's irrelevant.
          const isPhotoNeeded = photoName === undefined || photoName === photoNames.get(findId);
          const isUnchanged = merged === stored && !(photoOutcome === 'written' && isPhotoNeeded);
          outcomes.push({
            change: !stored.find ? 'added' : isUnchanged ? 'unchanged' : 'updated',
            isPhotoMissing: photoOutcome === 'missing' && isPhotoNeeded,
          });
          return merged;
        }),
      );
      reportProgress(1);
      return outcomes;
    }

    // An open undo window holds its Find's photo lock.
    for (const findId of recordsById.keys()) undoWindows.get(findId)?.close();
    return dispatch(runWithPhotoLocks(photoNames, () => restorePhotos().then(mergeRecords)));
  };
}
