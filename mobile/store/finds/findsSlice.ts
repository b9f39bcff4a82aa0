import { toDisplayedFind, type Find } from '@leafmark/domain/finds';
import { getVisibleRecord, type FindRecord } from '@leafmark/domain/sync';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { getVisibleOwnerId, profileDocument } from '../account/profile';
import { valuesLoaded } from '../storage/hydration';
import { getElement, joinPages, setElements, type PagedArray } from './pagedArray';
import { updateSortedFinds, type FindReplacement } from './sortedFinds';
import { decodeRecords, parseFindKey, type StoredRecords } from './storedRecords';

/** What is stored under one Find id. */
export interface StoredFind {
  findId: string;
  /** Shows whether a reload has changed anything. */
  text: string | null | undefined;
  /** The records of every account, or `undefined` if `text` cannot be decoded. */
  records: StoredRecords | undefined;
}

interface FindEntry extends StoredFind {
  visibleRecord: FindRecord | undefined;
  displayedFind: Find | undefined;
}

export interface FindsSlice {
  /** The account whose records are on display. */
  ownerId: string | undefined;
  /** An entry keeps its index, even once its Find is deleted. */
  entryPages: PagedArray<FindEntry>;
  entryIndexById: ReadonlyMap<string, number>;
  /** The Finds on display, newest first. */
  items: readonly Find[];
}

const initialState: FindsSlice = { ownerId: undefined, entryPages: [], entryIndexById: new Map(), items: [] };

export const recordsLoaded = createAction<readonly StoredFind[]>('finds/recordsLoaded');

export function getEntry({ entryPages, entryIndexById }: FindsSlice, findId: string): FindEntry | undefined {
  const index = entryIndexById.get(findId);
  return index === undefined ? undefined : getElement(entryPages, index);
}

export function getFind(state: FindsSlice, findId: string): Find | undefined {
  return getEntry(state, findId)?.displayedFind;
}

export function getRecord(state: FindsSlice, findId: string): FindRecord | undefined {
  return getEntry(state, findId)?.visibleRecord;
}

export function listEntries({ entryPages }: FindsSlice): FindEntry[] {
  return joinPages(entryPages);
}

export type RecordPredicate = (record: FindRecord) => unknown;

const pageIdCaches = new WeakMap<RecordPredicate, WeakMap<readonly FindEntry[], string[]>>();

/**
 * Returns the ids of the visible records that `isIncluded` accepts, deleted Finds among them. `isIncluded` must be
 * pure: a later call with the same function rescans only the pages that have changed.
 */
export function listFindIds({ entryPages }: FindsSlice, isIncluded: RecordPredicate): string[] {
  const idsByPage = pageIdCaches.get(isIncluded) ?? new WeakMap<readonly FindEntry[], string[]>();
  pageIdCaches.set(isIncluded, idsByPage);
  const idPages = entryPages.map((page) => {
    let findIds = idsByPage.get(page);
    if (!findIds) {
      findIds = page
        .filter(({ visibleRecord }) => visibleRecord && isIncluded(visibleRecord))
        .map(({ findId }) => findId);
      idsByPage.set(page, findIds);
    }
    return findIds;
  });
  return joinPages(idPages);
}

function isEqualFind(first: Find, second: Find): boolean {
  if (first.updatedAt !== second.updatedAt) return false;
  const keys = Object.keys({ ...first, ...second }) as (keyof Find)[];
  return keys.every(
    (key) => first[key] === second[key] || JSON.stringify(first[key]) === JSON.stringify(second[key]),
  );
}

function createEntry(
  { findId, text, records }: StoredFind,
  ownerId: string | undefined,
  previousFind: Find | undefined,
): FindEntry {
  const visibleRecord = records && getVisibleRecord(records, ownerId);
  const find = visibleRecord?.find && toDisplayedFind(visibleRecord.find);
  // An unchanged Find keeps its identity, so that a change to the rest of its record renders nothing.
  const displayedFind = find && previousFind && isEqualFind(previousFind, find) ? previousFind : find;
  return { findId, text, records, visibleRecord, displayedFind };
}

/** The ids in `storedFinds` must be unique. */
function setEntries(state: FindsSlice, storedFinds: readonly StoredFind[]): FindsSlice {
  if (storedFinds.length === 0) return state;
  const entriesByIndex = new Map<number, FindEntry>();
  let extendedIndexById: Map<string, number> | undefined;
  const replacements: FindReplacement[] = [];
  for (const stored of storedFinds) {
    let index = state.entryIndexById.get(stored.findId);
    if (index === undefined) {
      extendedIndexById ??= new Map(state.entryIndexById);
      index = extendedIndexById.size;
      extendedIndexById.set(stored.findId, index);
    }
    const previous = getElement(state.entryPages, index)?.displayedFind;
    const entry = createEntry(stored, state.ownerId, previous);
    entriesByIndex.set(index, entry);
    if (entry.displayedFind !== previous) replacements.push({ previous, next: entry.displayedFind });
  }
  return {
    ownerId: state.ownerId,
    entryPages: setElements(state.entryPages, entriesByIndex),
    entryIndexById: extendedIndexById ?? state.entryIndexById,
    items: updateSortedFinds(state.items, replacements),
  };
}

function loadValues(state: FindsSlice, values: ReturnType<typeof valuesLoaded>['payload']): FindsSlice {
  const ownerId = values.has(profileDocument.key)
    ? getVisibleOwnerId(profileDocument.decodeText(values.get(profileDocument.key)))
    : state.ownerId;
  const changed: StoredFind[] = [];
  values.forEach((text, key) => {
    const findId = parseFindKey(key);
    if (findId !== undefined && text !== getEntry(state, findId)?.text)
      changed.push({ findId, text, records: decodeRecords(findId, text) });
  });
  return setEntries(
    ownerId === state.ownerId ? state : setEntries({ ...state, ownerId }, listEntries(state)),
    changed,
  );
}

/** Written without Immer or an entity adapter, which would draft and re-sort the collection on every edit. */
export function findsReducer(state = initialState, action: UnknownAction): FindsSlice {
  if (valuesLoaded.match(action)) return loadValues(state, action.payload);
  if (!recordsLoaded.match(action)) return state;
  const changed = action.payload.filter(({ findId, text }) => text !== getEntry(state, findId)?.text);
  return setEntries(state, changed);
}
