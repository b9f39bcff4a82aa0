import type { RemoteFind, SharedFind } from '@leafmark/domain/api';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { getViolatedConstraint } from './constraints.ts';
import { addMinutesToNow } from './expiry.ts';
import type { QueryBuilder } from './schema.ts';

/** A tombstone only has to outlive the requests that were in flight when the Find was deleted. */
const TOMBSTONE_LIFETIME_MINUTES = 60;

export type SaveRefusal = 'deleted' | 'quotaExceeded' | 'ownerMissing';

const REFUSALS_BY_CONSTRAINT = new Map<string | undefined, SaveRefusal>([
  ['finds_not_deleted', 'deleted'],
  ['users_find_quota', 'quotaExceeded'],
  ['finds_owner_id_fkey', 'ownerMissing'],
]);

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const REMOTE_FIND_JSON = `json_strip_nulls(json_build_object(
  'id', id,
  'speciesId', species_id,
  'createdAt', to_char(created_at at time zone 'UTC', ${ISO_FORMAT}),
  'updatedAt', to_char(updated_at at time zone 'UTC', ${ISO_FORMAT}),
  'utcOffsetMinutes', utc_offset_minutes,
  'locationPrecision', location_precision,
  'lat', lat,
  'lng', lng,
  'accuracyM', accuracy_m,
  'confidence', confidence,
  'label', label,
  'notes', notes,
  'photoRemoteKey', (select photo_key from find_photos where owner_id = finds.owner_id and find_id = finds.id)
))`;

/**
 * A prepared statement, because building and planning it is a large part of a PUT's cost.
 * On equal `updated_at` km1 wins, so a late retry cannot restore an exact position.
 */
const UPSERT_FIND = {
  name: 'upsert-find',
  text: `
    insert into finds (owner_id, id, species_id, created_at, updated_at, utc_offset_minutes,
                       location_precision, lat, lng, accuracy_m, confidence, label, notes)
    values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
    on conflict (owner_id, id) do update
    set species_id = $3, created_at = $4, updated_at = $5, utc_offset_minutes = $6, location_precision = $7,
        lat = $8, lng = $9, accuracy_m = $10, confidence = $11, label = $12, notes = $13, modified_at = now()
    where ($5, $7 = 'km1') >= (finds.updated_at, finds.location_precision = 'km1')
    returning ${REMOTE_FIND_JSON} as find`,
};

/** pg sends an omitted field as null, so a PUT clears it. */
function toUpsertValues(ownerId: string, id: string, find: SharedFind): unknown[] {
  return [
    ownerId,
    id,
    find.speciesId,
    new Date(find.createdAt).toISOString(),
    new Date(find.updatedAt).toISOString(),
    find.utcOffsetMinutes,
    find.locationPrecision,
    find.lat,
    find.lng,
    find.accuracyM,
    find.confidence,
    find.label,
    find.notes,
  ];
}

export function createFindRepository(db: QueryBuilder, pool: Pool) {
  function selectFinds(ownerId: string) {
    return db
      .selectFrom('finds')
      .select(sql.raw<RemoteFind>(REMOTE_FIND_JSON).as('find'))
      .where('ownerId', '=', ownerId);
  }

  return {
    /** Returns the stored record, which is not `find` if a newer version is stored. */
    async saveFind(ownerId: string, id: string, find: SharedFind): Promise<RemoteFind | SaveRefusal> {
      try {
        const { rows } = await pool.query<{ find: RemoteFind }>({
          ...UPSERT_FIND,
          values: toUpsertValues(ownerId, id, find),
        });
        const row = rows[0] ?? (await selectFinds(ownerId).where('id', '=', id).executeTakeFirst());
        return row?.find ?? 'deleted';
      } catch (error) {
        const refusal = REFUSALS_BY_CONSTRAINT.get(getViolatedConstraint(error));
        if (refusal) return refusal;
        throw error;
      }
    },

    async listFinds(ownerId: string, afterId: string | undefined, limit: number): Promise<RemoteFind[]> {
      const query = selectFinds(ownerId).orderBy('id').limit(limit);
      const rows = await (afterId ? query.where('id', '>', afterId) : query).execute();
      return rows.map(({ find }) => find);
    },

    /**
     * Leaves a tombstone that refuses versions up to `updatedAt`, which defaults to the stored version.
     * Returns false, and changes nothing, if the stored version is newer than `updatedAt`.
     */
    deleteFind(ownerId: string, findId: string, updatedAt: string | undefined): Promise<boolean> {
      return db.transaction().execute(async (transaction) => {
        const owner = await transaction
          .selectFrom('users')
          .select('id')
          .where('id', '=', ownerId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (!owner) return true;
        const stored = await transaction
          .selectFrom('finds')
          .select('updatedAt')
          .where('ownerId', '=', ownerId)
          .where('id', '=', findId)
          .executeTakeFirst();
        const version = updatedAt ? new Date(updatedAt) : stored?.updatedAt;
        if (!version) return true;
        if (stored && stored.updatedAt > version) return false;

        await transaction
          .deleteFrom('finds')
          .where('ownerId', '=', ownerId)
          .where('id', '=', findId)
          .execute();
        const expiresAt = addMinutesToNow(TOMBSTONE_LIFETIME_MINUTES);
        await transaction
          .insertInto('findTombstones')
          .values({ ownerId, findId, updatedAt: version, expiresAt })
          .onConflict((conflict) =>
            conflict.columns(['ownerId', 'findId']).doUpdateSet({
              updatedAt: sql`greatest(find_tombstones.updated_at, excluded.updated_at)`,
              expiresAt,
            }),
          )
          .execute();
        return true;
      });
    },
  };
}
