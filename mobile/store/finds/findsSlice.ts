import { compareNewestFirst, type Find } from '@leafmark/domain/finds';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { FindRecord } from '../persistence/findRecord';

export interface KeyedFindRecord extends FindRecord {
  findId: string;
}

interface FindIndex {
  /** Newest first. */
  items: readonly Find[];
  indexById: Readonly<Record<string, number>>;
}

interface FindsState extends FindIndex {
  remoteDeletions: readonly { findId: string; ownerId: string }[];
}

const initialState: FindsState = { items: [], indexById: {}, remoteDeletions: [] };

export const recordsChanged = createAction<KeyedFindRecord[]>('finds/recordsChanged');

export function getFind({ items, indexById }: FindIndex, findId: string): Find | undefined {
  return items[indexById[findId] ?? -1];
}

function isEqualFind(first: Find | undefined, second: Find | undefined): boolean {
  if (!first || !second) return first === second;
  const keys = Object.keys({ ...first, ...second }) as (keyof Find)[];
  return keys.every(
    (key) => first[key] === second[key] || JSON.stringify(first[key]) === JSON.stringify(second[key]),
  );
}

function updateIndex(state: FindIndex, records: KeyedFindRecord[]): FindIndex {
  // An unchanged Find keeps its identity, so that reloading it renders nothing.
  const changes = records.filter(({ findId, find }) => !isEqualFind(getFind(state, findId), find));
  if (changes.length === 0) return state;

  const isOrderKept = changes.every(
    ({ findId, find }) => find?.createdAt === getFind(state, findId)?.createdAt,
  );
  if (isOrderKept) {
    const items = state.items.slice();
    for (const { findId, find } of changes) {
      const index = state.indexById[findId];
      if (find && index !== undefined) items[index] = find;
    }
    return { items, indexById: state.indexById };
  }

  const changedIds = new Set(changes.map(({ findId }) => findId));
  const items = changes
    .flatMap(({ find }) => find ?? [])
    .concat(state.items.filter(({ id }) => !changedIds.has(id)))
    .sort(compareNewestFirst);
  const indexById: Record<string, number> = {};
  items.forEach(({ id }, index) => (indexById[id] = index));
  return { items, indexById };
}

/** Written without Immer or an entity adapter, which would draft and re-sort the collection on every edit. */
export function findsReducer(state = initialState, action: UnknownAction): FindsState {
  if (!recordsChanged.match(action)) return state;
  const records = action.payload;
  const { items, indexById } = updateIndex(state, records);
  const findIds = new Set(records.map(({ findId }) => findId));
  const remoteDeletions = state.remoteDeletions
    .filter(({ findId }) => !findIds.has(findId))
    .concat(
      records.flatMap((record) =>
        record.remoteDeletions.map(({ ownerId }) => ({ findId: record.findId, ownerId })),
      ),
    );
  return { items, indexById, remoteDeletions };
}
