import { findSchema, getRemoteOwnerId, type Find } from '@leafmark/domain/finds';
import * as z from 'zod/mini';
import { decodeValue, encodeValue } from './encoding';

const FIND_KEY_PREFIX = 'find:';

const findRecordSchema = z.object({
  /** Absent once deleted. */
  find: z.optional(findSchema),
  /** Kept under the Find's own key, so that deleting it and queuing its remote deletion is one write. */
  remoteDeletions: z.array(z.object({ ownerId: z.string(), updatedAt: z.string() })),
});
export type FindRecord = z.infer<typeof findRecordSchema>;

export const EMPTY_RECORD: FindRecord = { remoteDeletions: [] };

export function getFindKey(findId: string): string {
  return FIND_KEY_PREFIX + findId;
}

/** Returns the Find id in `key`, or `undefined` for another kind of key. */
export function parseFindKey(key: string): string | undefined {
  return key.startsWith(FIND_KEY_PREFIX) ? key.slice(FIND_KEY_PREFIX.length) : undefined;
}

/** An absent `text` gives EMPTY_RECORD; an unreadable or corrupt one gives `undefined`. */
export function decodeFindRecord(findId: string, text: string | null | undefined): FindRecord | undefined {
  if (text === undefined) return EMPTY_RECORD;
  const record = decodeValue(text, findRecordSchema);
  return record?.find && record.find.id !== findId ? undefined : record;
}

/** Gives `undefined` if there is nothing to store. */
export function encodeFindRecord(record: FindRecord): string | undefined {
  const isEmpty = !record.find && record.remoteDeletions.length === 0;
  return isEmpty ? undefined : encodeValue(record, findRecordSchema);
}

/** Queues a remote deletion if `find` leaves an account, and cancels one if `find` returns to it. */
export function replaceFind(record: FindRecord, find: Find | undefined): FindRecord {
  const previous = record.find;
  if (find === previous) return record;
  const previousOwnerId = getRemoteOwnerId(previous);
  const ownerId = getRemoteOwnerId(find);
  const remoteDeletions = record.remoteDeletions.filter((deletion) => deletion.ownerId !== ownerId);
  if (previous && previousOwnerId !== undefined && previousOwnerId !== ownerId) {
    remoteDeletions.push({ ownerId: previousOwnerId, updatedAt: previous.updatedAt });
  }
  return { find, remoteDeletions };
}

export function findRemoteDeletion(record: FindRecord | undefined, ownerId: string) {
  return record?.remoteDeletions.find((deletion) => deletion.ownerId === ownerId);
}

export function removeRemoteDeletion(record: FindRecord, ownerId: string): FindRecord {
  return {
    ...record,
    remoteDeletions: record.remoteDeletions.filter((deletion) => deletion.ownerId !== ownerId),
  };
}
