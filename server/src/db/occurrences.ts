import { type Expression, type InferResult, sql } from 'kysely';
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

export interface OccurrenceSnapshot {
  occurrences: AsyncIterable<OccurrenceRow>;
  media: AsyncIterable<MediaRow>;
}

/** Uses an SQL cursor: closing the pg-cursor behind Kysely's `stream` hangs once the connection is lost. */
async function* streamRows<Row>(
  transaction: QueryBuilder,
  cursorName: string,
  query: Expression<Row>,
): AsyncGenerator<Row, void> {
  const cursor = sql.id(cursorName);
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(transaction);
  let rows: Row[];
  do {
    ({ rows } = await sql<Row>`fetch ${sql.lit(CURSOR_BATCH_SIZE)} from ${cursor}`.execute(transaction));
    yield* rows;
  } while (rows.length === CURSOR_BATCH_SIZE);
}

export function createOccurrenceRepository(db: QueryBuilder) {
  return {
    readSnapshot(consume: (snapshot: OccurrenceSnapshot) => Promise<void>): Promise<void> {
      return db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(async (transaction) => {
          const occurrences = streamRows(transaction, 'occurrences', selectOccurrences(transaction));
          const media = streamRows(transaction, 'media', selectMedia(transaction));
          try {
            await consume({ occurrences, media });
          } finally {
            // No fetch may run after the connection has returned to the pool.
            await Promise.all([occurrences.return(), media.return()]);
          }
        });
    },
  };
}
