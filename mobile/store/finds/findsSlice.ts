import { compareNewestFirst, toDisplayedFind, type Find } from '@leafmark/domain/finds';
import { getVisibleRecord, type FindRecord } from '@leafmark/domain/sync';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { getVisibleOwnerId, profileDocument } from '../account/profile';
import { valuesLoaded } from '../storage/hydration';
import { decodeRecords, needsMigration, parseFindKey, type StoredRecords } from './storedRecords';

interface FindIndex {
  /** The Finds on display, newest first. */
  items: readonly Find[];
  indexById: Readonly<Record<string, number>>;
}

export interface FindsSlice extends FindIndex {
  /** The account whose records are on display. */
  ownerId: string | undefined;
  /** The records of every account, by Find id. */
  storedRecords: ReadonlyMap<string, StoredRecords>;
  /** Their stored values are left as they are. */
  unreadableIds: readonly string[];
  /** Migrated on reading, and not yet written in the current version. */
  outdatedIds: readonly string[];
}

const initialState: FindsSlice = {
  items: [],
  indexById: {},
  ownerId: undefined,
  storedRecords: new Map(),
  unreadableIds: [],
  outdatedIds: [],
};

export const recordsChanged = createAction<ReadonlyMap<string, StoredRecords>>('finds/recordsChanged');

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

function updateIndex(state: FindsSlice, records: ReadonlyMap<string, StoredRecords>): FindIndex {
  const changes = Array.from(records, ([findId, stored]) => {
    const find = getVisibleRecord(stored, state.ownerId)?.find;
    return { findId, find: find && toDisplayedFind(find) };
    // An unchanged Find keeps its identity, so that reloading it renders nothing.
  }).filter(({ findId, find }) => !isEqualFind(getFind(state, findId), find));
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

function applyRecords(
  state: FindsSlice,
  records: ReadonlyMap<string, StoredRecords>,
  ownerId: string | undefined,
): FindsSlice {
  if (records.size === 0 && ownerId === state.ownerId) return state;
  const storedRecords = new Map(state.storedRecords);
  records.forEach((stored, findId) => storedRecords.set(findId, stored));
  const { items, indexById } = updateIndex(
    { ...state, ownerId },
    ownerId === state.ownerId ? records : storedRecords,
  );
  return {
    items,
    indexById,
    ownerId,
    storedRecords,
    unreadableIds: state.unreadableIds.filter((findId) => !records.has(findId)),
    outdatedIds: state.outdatedIds.filter((findId) => !records.has(findId)),
  };
}

function loadValues(state: FindsSlice, values: ReturnType<typeof valuesLoaded>['payload']): FindsSlice {
  const records = new Map<string, StoredRecords>();
  const unreadableIds: string[] = [];
  const outdatedIds: string[] = [];
  for (const [key, text] of values) {
    const findId = parseFindKey(key);
    if (findId === undefined) continue;
    const stored = decodeRecords(findId, text);
    records.set(findId, stored ?? []);
    if (!stored) unreadableIds.push(findId);
    else if (needsMigration(text)) outdatedIds.push(findId);
  }
  const ownerId = values.has(profileDocument.key)
    ? getVisibleOwnerId(profileDocument.decodeText(values.get(profileDocument.key)))
    : state.ownerId;
  const next = applyRecords(state, records, ownerId);
  if (next === state) return state;
  return {
    ...next,
    unreadableIds: next.unreadableIds.concat(unreadableIds),
    outdatedIds: next.outdatedIds.concat(outdatedIds),
  };
}

/** Written without Immer or an entity adapter, which would draft and re-sort the collection on every edit. */
export function findsReducer(state = initialState, action: UnknownAction): FindsSlice {
  if (recordsChanged.match(action)) return applyRecords(state, action.payload, state.ownerId);
  return valuesLoaded.match(action) ? loadValues(state, action.payload) : state;
}

export function getRecord({ storedRecords, ownerId }: FindsSlice, findId: string): FindRecord | undefined {
  return getVisibleRecord(storedRecords.get(findId) ?? [], ownerId);
}

/** Returns the ids of the visible records that `isIncluded` accepts, deleted Finds among them. */
export function listFindIds(
  { storedRecords, ownerId }: FindsSlice,
  isIncluded: (record: FindRecord) => unknown,
): string[] {
  const findIds: string[] = [];
  storedRecords.forEach((stored, findId) => {
    const record = getVisibleRecord(stored, ownerId);
    if (record && isIncluded(record)) findIds.push(findId);
  });
  return findIds;
}
