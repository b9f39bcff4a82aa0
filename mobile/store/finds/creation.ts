import { createManualFind, type Find, type Recognition } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import { applyLocalChange, isShareable, sharesNewFinds } from '@leafmark/domain/sync';
import { getVisitFields } from '@leafmark/domain/trees';
import { getSettings } from '../account/profile';
import { StoreError } from '../core/errors';
import { selectRecord } from './selectors';
import type { FindsState, FindsThunk } from './types';
import { changeRecords } from './updateRecords';

/** `isPrivate` overrides the "Share new finds" setting. */
export function addFind(find: Find, recognition?: Recognition, isPrivate = false): FindsThunk {
  return changeRecords([find.id], (record, profile) =>
    applyLocalChange(
      { ...record, recognition },
      find,
      !isPrivate && sharesNewFinds(getSettings(profile)) && 'unlessDoubtful',
    ),
  );
}

interface ManualFind {
  speciesId: string | undefined;
  position?: Position;
  details?: Partial<Find>;
  isPrivate?: boolean;
}

/** Saves a Find with no photo and returns its id. */
export function addManualFind({ speciesId, position, details, isPrivate }: ManualFind): FindsThunk<string> {
  return async (dispatch, _getState, { clock, createId }) => {
    const id = createId();
    const nowMs = clock.getTimeMs();
    const fields = { id, createdAt: nowMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(), position };
    await dispatch(
      addFind({ ...createManualFind(fields, speciesId, nowMs), ...details }, undefined, isPrivate),
    );
    return id;
  };
}

function getSourceRecord(state: FindsState, sourceId: string) {
  const record = selectRecord(state, sourceId);
  if (!record?.find) throw new StoreError('findMissing');
  return { ...record, find: record.find };
}

/** Saves a return visit to the tree of `sourceId` and returns its id. It never publishes a private tree's position. */
export function addVisit(sourceId: string): FindsThunk<string> {
  return async (dispatch, getState) => {
    const source = getSourceRecord(getState(), sourceId);
    const { speciesId } = source.find;
    return dispatch(
      addManualFind({ speciesId, details: getVisitFields(source.find), isPrivate: !isShareable(source) }),
    );
  };
}

/** Saves a separate tree with the name and site of `sourceId`, and no position. Returns its id. */
export function addSimilarTree(sourceId: string): FindsThunk<string> {
  return async (dispatch, getState, { createId }) => {
    const { speciesId, otherName, site } = getSourceRecord(getState(), sourceId).find;
    return dispatch(addManualFind({ speciesId, details: { otherName, site, treeId: createId() } }));
  };
}
