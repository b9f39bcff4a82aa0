import { type RemoteFind, remoteFindSchema } from '@leafmark/domain/api';

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** A field's column has the same name in snake_case. */
const COLUMNS = Object.keys(remoteFindSchema.shape)
  .filter((field) => field !== 'photoRemoteKey')
  .map((field) => ({
    field: field as keyof RemoteFind,
    column: field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
  }));

/** Returns the SQL expression of a `RemoteFind`, given those of a `finds` row and of its photo's key. */
export function buildRemoteFindSql(row: string, photoKey: string): string {
  const pairs = COLUMNS.map(({ field, column }) =>
    field === 'createdAt' || field === 'updatedAt'
      ? `'${field}', to_char(${row}.${column} at time zone 'UTC', ${ISO_FORMAT})`
      : `'${field}', ${row}.${column}`,
  );
  return `json_strip_nulls(json_build_object(${pairs.join(', ')}, 'photoRemoteKey', ${photoKey}))`;
}

export const REMOTE_FIND_SQL = buildRemoteFindSql(
  'finds',
  '(select photo_key from find_photos where owner_id = finds.owner_id and find_id = finds.id)',
);

export const TOMBSTONE_SQL = `json_build_object('id', find_id, 'revision', revision, 'reason', reason)`;

/** Returns the input of `json_populate_record(null::finds, ...)`, in which an omitted field is null. */
export function serializeFindRow(ownerId: string, find: Partial<RemoteFind>): string {
  const row: Record<string, unknown> = { owner_id: ownerId };
  for (const { field, column } of COLUMNS) {
    const value = find[field];
    if (value === undefined) continue;
    // PostgreSQL's JSON parser refuses a lone surrogate, which encoding as UTF-8 replaces.
    row[column] = typeof value === 'string' ? Buffer.from(value).toString() : value;
  }
  return JSON.stringify(row);
}
