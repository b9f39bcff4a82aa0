import type { RemoteFind, SharedFind } from '@leafmark/domain/api';
import { type Selectable, sql } from 'kysely';
import { getViolatedConstraint } from './constraints.ts';
import { addMinutesToNow, NOW } from './expiry.ts';
import type { FindsTable, QueryBuilder } from './schema.ts';

/** A tombstone only has to outlive the requests that were in flight when the Find was deleted. */
const TOMBSTONE_LIFETIME_MINUTES = 60;

export type SaveRefusal = 'deleted' | 'quotaExceeded' | 'ownerMissing';

const REFUSALS_BY_CONSTRAINT = new Map<string | undefined, SaveRefusal>([
  ['finds_not_deleted', 'deleted'],
  ['users_find_quota', 'quotaExceeded'],
  ['finds_owner_id_fkey', 'ownerMissing'],
]);

const PHOTO_KEY = sql<string | null>`(
  select photo_key from find_photos where owner_id = finds.owner_id and find_id = finds.id
)`.as('photoKey');

/** On equal `updatedAt` km1 wins, so a late retry cannot restore an exact position. */
const IS_NOT_OLDER = sql<boolean>`
  (excluded.updated_at, excluded.location_precision = 'km1') >= (finds.updated_at, finds.location_precision = 'km1')`;

function toRemoteFind(row: Selectable<FindsTable> & { photoKey: string | null }): RemoteFind {
  return {
    id: row.id,
    speciesId: row.speciesId,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    utcOffsetMinutes: row.utcOffsetMinutes ?? undefined,
    locationPrecision: row.locationPrecision,
    lat: row.lat ?? undefined,
    lng: row.lng ?? undefined,
    accuracyM: row.accuracyM ?? undefined,
    confidence: row.confidence ?? undefined,
    label: row.label ?? undefined,
    notes: row.notes ?? undefined,
    photoRemoteKey: row.photoKey ?? undefined,
  };
}

/** Omitted fields become null, so that a PUT clears them. */
function toColumns(find: SharedFind) {
  return {
    speciesId: find.speciesId,
    createdAt: new Date(find.createdAt),
    updatedAt: new Date(find.updatedAt),
    utcOffsetMinutes: find.utcOffsetMinutes ?? null,
    locationPrecision: find.locationPrecision,
    lat: find.lat ?? null,
    lng: find.lng ?? null,
    accuracyM: find.accuracyM ?? null,
    confidence: find.confidence ?? null,
    label: find.label ?? null,
    notes: find.notes ?? null,
    modifiedAt: NOW,
  };
}

export function createFindRepository(db: QueryBuilder) {
  function selectFinds(ownerId: string) {
    return db.selectFrom('finds').selectAll().select(PHOTO_KEY).where('ownerId', '=', ownerId);
  }

  return {
    /** Returns the stored record, which is not `find` if a newer version is stored. */
    async saveFind(ownerId: string, id: string, find: SharedFind): Promise<RemoteFind | SaveRefusal> {
      const columns = toColumns(find);
      try {
        const writtenRow = await db
          .insertInto('finds')
          .values({ ownerId, id, ...columns })
          .onConflict((conflict) =>
            conflict.columns(['ownerId', 'id']).doUpdateSet(columns).where(IS_NOT_OLDER),
          )
          .returningAll()
          .returning(PHOTO_KEY)
          .executeTakeFirst();
        const row = writtenRow ?? (await selectFinds(ownerId).where('id', '=', id).executeTakeFirst());
        return row ? toRemoteFind(row) : 'deleted';
      } catch (error) {
        const refusal = REFUSALS_BY_CONSTRAINT.get(getViolatedConstraint(error));
        if (refusal) return refusal;
        throw error;
      }
    },

    async listFinds(ownerId: string, afterId: string | undefined, limit: number): Promise<RemoteFind[]> {
      const query = selectFinds(ownerId).orderBy('id').limit(limit);
      const rows = await (afterId ? query.where('id', '>', afterId) : query).execute();
      return rows.map(toRemoteFind);
    },

    /** Leaves a tombstone that refuses versions up to the newer of `updatedAt` and the stored one. */
    deleteFind(ownerId: string, findId: string, updatedAt: string | undefined): Promise<void> {
      return db.transaction().execute(async (transaction) => {
        const owner = await transaction
          .selectFrom('users')
          .select('id')
          .where('id', '=', ownerId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (!owner) return;
        const deletedRow = await transaction
          .deleteFrom('finds')
          .where('ownerId', '=', ownerId)
          .where('id', '=', findId)
          .returning('updatedAt')
          .executeTakeFirst();
        if (!deletedRow && !updatedAt) return;
        const expiresAt = addMinutesToNow(TOMBSTONE_LIFETIME_MINUTES);
        const version = sql<Date>`greatest(${updatedAt}::timestamptz, ${deletedRow?.updatedAt})`;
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
      });
    },
  };
}
