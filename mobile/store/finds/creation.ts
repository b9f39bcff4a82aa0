import { createManualFind, type Find, type Recognition } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import { applyLocalChange } from '@leafmark/domain/sync';
import { getVisitFields } from '@leafmark/domain/trees';
import { getSettings } from '../account/profile';
import { StoreError } from '../core/errors';
import { selectRecord } from './selectors';
import type { FindsThunk } from './types';
import { changeRecords } from './updateRecords';

export function addFind(find: Find, recognition?: Recognition): FindsThunk {
  return changeRecords([find.id], (record, profile) =>
    applyLocalChange({ ...record, recognition }, find, getSettings(profile).defaultShare && 'unlessDoubtful'),
  );
}

/** Saves a Find with no photo and returns its id. `getFields` receives that id. */
export function addManualFind(
  { speciesId, position }: { speciesId: string | undefined; position?: Position },
  getFields?: (findId: string) => Partial<Find>,
): FindsThunk<string> {
  return async (dispatch, _getState, { clock, createId }) => {
    const id = createId();
    const nowMs = clock.getTimeMs();
    const fields = { id, createdAt: nowMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(), position };
    await dispatch(addFind({ ...createManualFind(fields, speciesId, nowMs), ...getFields?.(id) }));
    return id;
  };
}

function addDerivedFind(
  sourceId: string,
  getFields: (source: Find, findId: string) => Partial<Find>,
): FindsThunk<string> {
  return async (dispatch, getState) => {
    const source = selectRecord(getState(), sourceId)?.find;
    if (!source) throw new StoreError('findMissing');
    return dispatch(addManualFind({ speciesId: source.speciesId }, (findId) => getFields(source, findId)));
  };
}

/** Saves a return visit to the tree of `sourceId` and returns its id. */
export function addVisit(sourceId: string): FindsThunk<string> {
  return addDerivedFind(sourceId, getVisitFields);
}

/** Saves a separate tree with the name and site of `sourceId`, and no position. Returns its id. */
export function addSimilarTree(sourceId: string): FindsThunk<string> {
  return addDerivedFind(sourceId, ({ otherName, site }, treeId) => ({ otherName, site, treeId }));
}
