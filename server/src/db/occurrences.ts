import { type Expression, type InferResult, sql } from 'kysely';
import type { QueryBuilder } from './schema.ts';

/** Small enough for a batch to be collected in the young generation. */
const CURSOR_BATCH_SIZE = 100;

/** Stable across unsharing and resharing, and distinct when two accounts restore one backup. */
function deriveOccurrenceId(findIdColumn: string) {
  return sql<string>`md5(uuid_send(owner_id) || uuid_send(${sql.ref(findIdColumn)}))::uuid`.as(
    'occurrenceId',
  );
}

/**
 * Visits share an id only if all are exact or all are rounded to one position. Otherwise an exact visit would
 * locate a rounded one, and visits rounded to adjacent positions would place the tree on the line between them.
 */
const ORGANISM_ID = sql<string>`md5(concat_ws(' ', owner_id, coalesce(tree_id, id), location_precision,
  case when location_precision = 'km1' then concat(round(lat * 100), ' ', round(lng * 100)) end))::uuid`;

const RECORDER_NAME = sql<string | null>`(select recorder_name from users where users.id = owner_id)`;

const TREE_FACTS = ['girthCm', 'heightM', 'condition', 'stage', 'origin'] as const;

/** The owner, site, label and notes are never selected. */
function selectOccurrences(db: QueryBuilder) {
  return db
    .selectFrom('finds')
    .select([deriveOccurrenceId('id'), ORGANISM_ID.as('organismId'), RECORDER_NAME.as('recorderName')])
    .select(['speciesId', 'confidence', 'modelVersion', 'identificationMethod', 'certainty'])
    .select(['createdAt', 'utcOffsetMinutes', 'receivedAt', 'modifiedAt'])
    .select(['locationPrecision', 'lat', 'lng', 'accuracyM'])
    .select(TREE_FACTS);
}

function selectTreeFacts(db: QueryBuilder) {
  return db
    .selectFrom('finds')
    .select([deriveOccurrenceId('id'), ...TREE_FACTS])
    .where((eb) => eb.or(TREE_FACTS.map((column) => eb(column, 'is not', null))));
}

function selectMedia(db: QueryBuilder) {
  return db
    .selectFrom('findPhotos')
    .select([deriveOccurrenceId('findId'), RECORDER_NAME.as('recorderName'), 'photoKey']);
}

export type OccurrenceRow = InferResult<ReturnType<typeof selectOccurrences>>[number];
export type TreeFactsRow = InferResult<ReturnType<typeof selectTreeFacts>>[number];
export type MediaRow = InferResult<ReturnType<typeof selectMedia>>[number];

/** Each member yields batches of rows. */
export interface OccurrenceSnapshot {
  occurrences: AsyncIterable<OccurrenceRow[]>;
  treeFacts: AsyncIterable<TreeFactsRow[]>;
  media: AsyncIterable<MediaRow[]>;
}

/** Uses an SQL cursor: closing the pg-cursor behind Kysely's `stream` hangs once the connection is lost. */
async function* streamRows<Row>(
  transaction: QueryBuilder,
  cursorName: string,
  query: Expression<Row>,
): AsyncGenerator<Row[], void> {
  const cursor = sql.id(cursorName);
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(transaction);
  let rows: Row[];
  do {
    ({ rows } = await sql<Row>`fetch ${sql.lit(CURSOR_BATCH_SIZE)} from ${cursor}`.execute(transaction));
    if (rows.length > 0) yield rows;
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
          const treeFacts = streamRows(transaction, 'facts', selectTreeFacts(transaction));
          const media = streamRows(transaction, 'media', selectMedia(transaction));
          try {
            await consume({ occurrences, treeFacts, media });
          } finally {
            // No fetch may run after the connection has returned to the pool.
            await Promise.all([occurrences.return(), treeFacts.return(), media.return()]);
          }
        });
    },
  };
}
