import { enforcePrecision, type RemoteFind, type SharedFind } from '@leafmark/domain/api';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { buildRemoteFindSql, REMOTE_FIND_SQL, serializeFindRow } from './findJson.ts';
import type { WriteRefusal } from './revisions.ts';
import type { QueryBuilder } from './schema.ts';

/**
 * A prepared statement, because building and planning it is a large part of a PUT's cost.
 * Migration 0002 defines `save_find`.
 */
const SAVE_FIND = {
  name: 'save-find',
  text: `
    select refusal, ${buildRemoteFindSql('(stored)', 'stored_photo_key')} as find
    from save_find(json_populate_record(null::finds, $1), json_populate_record(null::finds, $2), $3)`,
};

export function createFindRepository(db: QueryBuilder, pool: Pool) {
  return {
    /** Returns the stored record, which is not `find` if that has no `baseRevision` and is the older one. */
    async saveFind(ownerId: string, id: string, find: SharedFind): Promise<RemoteFind | WriteRefusal> {
      const proposed = {
        ...enforcePrecision(find, find.locationPrecision),
        id,
        createdAt: new Date(find.createdAt).toISOString(),
        updatedAt: new Date(find.updatedAt).toISOString(),
      };
      // The database decides under the account's lock whether to round, but its rounding differs from ours.
      const rounded = enforcePrecision({ lat: find.lat, lng: find.lng, accuracyM: find.accuracyM }, 'km1');
      const { rows } = await pool.query<{ refusal: WriteRefusal | null; find: RemoteFind }>({
        ...SAVE_FIND,
        values: [serializeFindRow(ownerId, proposed), serializeFindRow(ownerId, rounded), find.baseRevision],
      });
      const [result] = rows;
      if (!result) throw new Error(`save_find returned no row for Find ${id}`);
      return result.refusal ?? result.find;
    },

    async listFinds(ownerId: string, afterId: string | undefined, limit: number): Promise<RemoteFind[]> {
      const query = db
        .selectFrom('finds')
        .select(sql.raw<RemoteFind>(REMOTE_FIND_SQL).as('find'))
        .where('ownerId', '=', ownerId)
        .orderBy('id')
        .limit(limit);
      const rows = await (afterId ? query.where('id', '>', afterId) : query).execute();
      return rows.map(({ find }) => find);
    },
  };
}
