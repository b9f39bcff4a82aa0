import { type InferResult, sql } from 'kysely';
import type { QueryBuilder } from './schema.ts';

const CURSOR_BATCH_SIZE = 500;

/** Stable across unsharing and resharing, and distinct when two accounts restore one backup. */
function deriveOccurrenceId(findIdColumn: string) {
  return sql<string>`md5(uuid_send(owner_id) || uuid_send(${sql.ref(findIdColumn)}))::uuid`.as(
    'occurrenceId',
  );
}

/** The owner, label and notes are never selected. */
function selectOccurrences(db: QueryBuilder) {
  return db
    .selectFrom('finds')
    .select([deriveOccurrenceId('id'), 'speciesId', 'confidence'])
    .select(['createdAt', 'utcOffsetMinutes', 'receivedAt', 'modifiedAt'])
    .select(['locationPrecision', 'lat', 'lng', 'accuracyM']);
}

function selectMedia(db: QueryBuilder) {
  return db.selectFrom('findPhotos').select([deriveOccurrenceId('findId'), 'photoKey']);
}

export type OccurrenceRow = InferResult<ReturnType<typeof selectOccurrences>>[number];
export type MediaRow = InferResult<ReturnType<typeof selectMedia>>[number];

/** The cursors share one connection: finish one before starting the other. */
export interface OccurrenceSnapshot {
  occurrences: AsyncIterable<OccurrenceRow>;
  media: AsyncIterable<MediaRow>;
}

export function createOccurrenceRepository(db: QueryBuilder) {
  return {
    readSnapshot(consume: (snapshot: OccurrenceSnapshot) => Promise<void>): Promise<void> {
      return db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(async (transaction) => {
          const occurrences = selectOccurrences(transaction).stream(CURSOR_BATCH_SIZE);
          const media = selectMedia(transaction).stream(CURSOR_BATCH_SIZE);
          try {
            await consume({ occurrences, media });
          } finally {
            // An open cursor would block the rollback and leak the connection.
            await Promise.all([occurrences.return?.(), media.return?.()]);
          }
        });
    },
  };
}
