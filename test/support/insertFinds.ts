import { MAX_SHARED_FINDS } from '@leafmark/domain/api';
import { SPECIES } from '@leafmark/domain/catalogue';
import type { TestDatabase } from './testDatabase.ts';

/** Bulk-loads synthetic Finds across Britain for new users. Each has a one-byte placeholder photo. */
export async function insertFinds(
  database: TestDatabase,
  findCount: number,
  findsPerUser = 100,
): Promise<void> {
  // The row triggers would update the owner once per Find; find_count is set directly instead.
  await database.queryRows('begin; alter table finds disable trigger user');
  await database.queryRows(
    `with owners as (
       insert into users (email, max_finds, find_count, revision)
       select gen_random_uuid() || '@example.org', $1, find_count, find_count
       from generate_series(0, $3::int - 1, $2::int) as first_index,
            least($2::int, $3::int - first_index) as find_count
       returning id, find_count
     ), inserted as (
       insert into finds (owner_id, id, revision, species_id, created_at, updated_at, utc_offset_minutes,
                          location_precision, lat, lng, confidence, label, model_version,
                          identification_method, tree_id, girth_cm, condition, stage, origin)
       select owners.id, gen_random_uuid(), revision,
              ($4::text[])[1 + floor(random() * cardinality($4::text[]))],
              now() - random() * interval '365 days', now(), 60, 'km1',
              round(5100 + random() * 600) / 100, round(-400 + random() * 400) / 100, random(), 'Label',
              'model-1', 'recognition', gen_random_uuid(), round(20 + random() * 400), 'healthy', 'leaf', 'wild'
       from owners, generate_series(1, owners.find_count) as revision
       returning owner_id, id
     )
     insert into find_photos (owner_id, find_id, jpeg) select owner_id, id, '\\x00' from inserted`,
    [MAX_SHARED_FINDS, findsPerUser, findCount, SPECIES.map(({ id }) => id)],
  );
  await database.queryRows('alter table finds enable trigger user; commit');
}
