import type { RemoteFind } from '@leafmark/domain/api';
import { isSpeciesId } from '@leafmark/domain/catalogue';
import {
  markEdited,
  mergeRemoteFind,
  toSharedFind,
  transitionSync,
  type Find,
  type SyncFailure,
} from '@leafmark/domain/finds';
import type { LocationPrecision } from '@leafmark/domain/location';
import { hasErrorCode, isRefusal, isUnauthorized } from '../../services/apiError';
import type { Session } from '../../services/storeServices';
import { reloadRecord, replaceFinds, updateFind } from '../persistence/updateFinds';
import type { AppThunk, ThunkContext } from '../types';

const MAX_UPLOAD_ATTEMPTS = 3;

export function getUploadJobKey(findId: string): string {
  return `upload:${findId}`;
}

/** Both requests are idempotent, and the record's reply says whether the photo is still to be sent. */
async function sendFind(
  { api, photoStorage }: ThunkContext,
  token: string,
  find: Find,
  precision: LocationPrecision,
  isStillQueued: () => Promise<boolean>,
): Promise<RemoteFind> {
  const remote = await api.putFind(token, find.id, toSharedFind(find, precision));
  if (remote.photoRemoteKey || !find.photoLocalUri || !(await isStillQueued())) return remote;
  const photo = await photoStorage.read(find.photoLocalUri, 'full');
  return photo ? { ...remote, photoRemoteKey: await api.uploadPhoto(token, find.id, photo) } : remote;
}

/** Returns `undefined` if the Find should stay queued. */
function classifyFailure(
  { backoff, connectivity }: ThunkContext,
  findId: string,
  error: unknown,
): SyncFailure | undefined {
  if (isUnauthorized(error)) return undefined;
  if (hasErrorCode(error, 'quota_exceeded')) return 'quotaExceeded';
  const isConcurrentDeletion = hasErrorCode(error, 'find_deleted') || hasErrorCode(error, 'not_found');
  if (isRefusal(error) && !isConcurrentDeletion) return 'refused';
  const attemptCount = backoff.getFailureCount(getUploadJobKey(findId)) + 1;
  return connectivity.isOnline() && attemptCount >= MAX_UPLOAD_ATTEMPTS ? 'unreachable' : undefined;
}

export function uploadFind(
  { userId, token }: Session,
  findId: string,
  precision: LocationPrecision,
): AppThunk {
  return async (dispatch, _getState, context) => {
    const { find: sent } = await dispatch(reloadRecord(findId));
    const isSentVersion = (find: Find | undefined): boolean =>
      find?.syncState === 'queued' && find.ownerId === userId && find.updatedAt === sent?.updatedAt;
    if (!sent || !isSentVersion(sent)) return;

    // The outcome says nothing about a version that the user has saved since.
    const saveOutcome = (update: (find: Find) => Find) =>
      dispatch(updateFind(findId, (find) => (isSentVersion(find) ? update(find) : find)));
    const isStillQueued = async () => isSentVersion((await dispatch(reloadRecord(findId))).find);

    try {
      const remote = await sendFind(context, token, sent, precision, isStillQueued);
      await saveOutcome((find) => {
        // The reply holds a newer version if another device has edited the Find.
        const merged = isSpeciesId(remote.speciesId) ? mergeRemoteFind(find, remote, userId) : find;
        return transitionSync(merged, { type: 'uploaded', remote });
      });
    } catch (error) {
      const failure = classifyFailure(context, findId, error);
      if (failure) {
        await saveOutcome((find) => transitionSync(find, { type: 'uploadFailed', failure }));
        return;
      }
      if (hasErrorCode(error, 'find_deleted'))
        await saveOutcome((find) => markEdited(find, context.clock.getTimeMs()));
      throw error;
    }
  };
}

/** Queues again the failed uploads that `isIncluded` accepts. */
export function retryFailedUploads(isIncluded: (find: Find) => boolean = () => true): AppThunk {
  return async (dispatch, getState) => {
    const failed = getState().finds.items.filter((find) => find.syncState === 'failed' && isIncluded(find));
    await dispatch(
      replaceFinds(
        failed.map(({ id }) => id),
        (find) => find && transitionSync(find, { type: 'retried' }),
      ),
    );
  };
}

export function retryUnreachableUploads(): AppThunk {
  return retryFailedUploads((find) => find.syncFailure === 'unreachable');
}

/** Sends a failed or queued Find again without waiting for its backoff. */
export function retryUpload(findId: string): AppThunk {
  return async (dispatch, _getState, { backoff }) => {
    backoff.reset(getUploadJobKey(findId));
    await dispatch(updateFind(findId, (find) => transitionSync(find, { type: 'retried' })));
  };
}
