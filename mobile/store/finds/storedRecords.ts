import { findRecordSchema, migrateVersion1Find, setRecord, type FindRecord } from '@leafmark/domain/sync';
import * as z from 'zod/mini';
import { decodeValue, encodeValue, hasCurrentVersion, type StoredFormat } from '../storage/encoding';

/** The records of one Find id, one for each owner. They share a key, so that a change is one write. */
export type StoredRecords = readonly FindRecord[];

const FIND_KEY_PREFIX = 'find:';

const version1Schema = z.object({
  find: z.optional(z.unknown()),
  remoteDeletions: z.array(z.object({ ownerId: z.string() })),
});

function migrateVersion1(value: unknown) {
  const { find, remoteDeletions } = version1Schema.parse(value);
  const record = find === undefined ? undefined : migrateVersion1Find(find, remoteDeletions.length > 0);
  // Version 1 unbound an unshared Find from its account at once.
  if (record) record.sync.ownerId ??= remoteDeletions.at(-1)?.ownerId;
  let records: StoredRecords = record ? [record] : [];
  for (const { ownerId } of remoteDeletions) {
    const owned = record?.sync.ownerId === ownerId ? record : { sync: { ownerId, shared: false } };
    records = setRecord(records, {
      ...owned,
      sync: { ...owned.sync, withdrawal: record ? 'unshared' : 'deleted' },
    });
  }
  return { records };
}

const FORMAT: StoredFormat<{ records: StoredRecords }> = {
  schema: z.object({ records: z.array(findRecordSchema) }),
  migrations: [migrateVersion1],
};

export function getFindKey(findId: string): string {
  return FIND_KEY_PREFIX + findId;
}

/** Returns the Find id in `key`, or `undefined` for another kind of key. */
export function parseFindKey(key: string): string | undefined {
  return key.startsWith(FIND_KEY_PREFIX) ? key.slice(FIND_KEY_PREFIX.length) : undefined;
}

/** An absent `text` gives no records; an unreadable or corrupt one gives `undefined`. */
export function decodeRecords(findId: string, text: string | null | undefined): StoredRecords | undefined {
  if (text === undefined) return [];
  const records = decodeValue(text, FORMAT)?.records;
  return records?.some(({ find }) => find && find.id !== findId) ? undefined : records;
}

/** Gives `undefined` if there is nothing to store. */
export function encodeRecords(records: StoredRecords): string | undefined {
  return records.length === 0 ? undefined : encodeValue({ records }, FORMAT);
}

export function needsMigration(text: string | null | undefined): boolean {
  return typeof text === 'string' && !hasCurrentVersion(text, FORMAT);
}
