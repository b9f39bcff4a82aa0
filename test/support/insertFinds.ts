import { MAX_SHARED_FINDS } from '@leafmark/domain/api';
import { SPECIES } from '@leafmark/domain/catalogue';
import type { TestDatabase } from './testDatabase.ts';

const FINDS_PER_USER = 100;

/** Bulk-loads synthetic Finds across Britain for new users. Each has a one-byte placeholder photo. */
export async function insertFinds(database: TestDatabase, findCount: number): Promise<void> {
  await database.queryRows(
    `with owners as (
       insert into users (email, max_finds)
       select gen_random_uuid() || '@example.org', $1 from generate_series(1, $2::int)
       returning id
     ), inserted as (
       insert into finds (owner_id, id, species_id, created_at, updated_at, utc_offset_minutes,
                          location_precision, lat, lng, confidence, label)
       select owners.id, gen_random_uuid(), ($3::text[])[1 + floor(random() * cardinality($3::text[]))],
              now() - random() * interval '365 days', now(), 60, 'km1',
              round((51 + random() * 6)::numeric, 2), round((-4 + random() * 4)::numeric, 2), random(), 'Label'
       from owners, generate_series(1, $4::int) limit $5
       returning owner_id, id
     )
     insert into find_photos (owner_id, find_id, jpeg) select owner_id, id, '\\x00' from inserted`,
    [
      MAX_SHARED_FINDS,
      Math.ceil(findCount / FINDS_PER_USER),
      SPECIES.map(({ id }) => id),
      FINDS_PER_USER,
      findCount,
    ],
  );
}
