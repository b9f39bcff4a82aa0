import { type Kysely, sql } from 'kysely';

const ALTER_TABLES = sql`
  drop function refuse_deleted_find cascade;

  alter table users
    add revision bigint not null default 0,
    add location_precision text check (location_precision in ('exact', 'km1')),
    add precision_revision bigint not null default 0,
    add recorder_name text;

  alter table finds
    add revision bigint,
    add pin_removal_revision bigint,
    add photo_id uuid,
    add tree_id uuid,
    add girth_cm double precision,
    add height_m double precision,
    add condition text,
    add stage text,
    add origin text,
    add certainty text,
    add identification_method text,
    add model_version text,
    add site text,
    add skipped_revisions jsonb;

  -- Version 1 left the tombstone of a Find that was shared again.
  delete from find_tombstones where (owner_id, find_id) in (select owner_id, id from finds);
  alter table find_tombstones
    drop updated_at,
    drop expires_at,
    add revision bigint,
    add reason text not null default 'unshared' check (reason in ('deleted', 'unshared')),
    add had_record boolean not null default true;

  create table deletion_receipts (token_hash bytea primary key);
`;

const ASSIGN_REVISIONS = sql`
  with numbered as (
    select owner_id, id, row_number() over (partition by owner_id order by id) as revision
    from (select owner_id, id from finds union all select owner_id, find_id from find_tombstones) as ids
  ), updated_finds as (
    update finds set revision = numbered.revision
    from numbered where (finds.owner_id, finds.id) = (numbered.owner_id, numbered.id)
  ), updated_tombstones as (
    update find_tombstones set revision = numbered.revision
    from numbered where (find_tombstones.owner_id, find_id) = (numbered.owner_id, numbered.id)
  )
  update users set revision = latest.revision
  from (select owner_id, max(revision) as revision from numbered group by owner_id) as latest
  where users.id = latest.owner_id;

  alter table finds alter revision set not null;
  alter table find_tombstones
    alter revision set not null, alter reason drop default, alter had_record drop default;
  create unique index finds_revision on finds (owner_id, revision);
  create unique index find_tombstones_revision on find_tombstones (owner_id, revision);
  create index find_tombstones_without_record on find_tombstones (owner_id, revision) where not had_record;
`;

// A function keeps a PUT to one round trip. A single statement could not: its snapshot would predate the lock.
const CREATE_SAVE_FIND = sql`
  -- "rounded" holds the position of "proposed" at km1. "base_revision" is null for a 1.0.0 client.
  create function save_find(
    proposed finds, rounded finds, base_revision bigint,
    out refusal text, out stored finds, out stored_photo_key uuid
  ) language plpgsql as $$
  declare
    account users;
    tombstone_revision bigint;
  begin
    select * into account from users where id = proposed.owner_id for no key update;
    if not found then
      refusal := 'ownerMissing';
      return;
    end if;

    select * into stored from finds where owner_id = account.id and id = proposed.id;
    if found then
      select photo_key into stored_photo_key from find_photos
        where owner_id = account.id and find_id = proposed.id;
    else
      select revision into tombstone_revision from find_tombstones
        where owner_id = account.id and find_id = proposed.id;
    end if;

    refusal := case
      when base_revision <> coalesce(stored.revision, tombstone_revision, 0) then 'revisionConflict'
      when base_revision is null and tombstone_revision is not null then 'deleted'
      when stored.id is null and account.find_count >= account.max_finds then 'quotaExceeded'
    end;
    if refusal is not null then
      return;
    end if;

    if base_revision is not null then
      -- The upper bound is the API's last valid timestamp.
      proposed.updated_at := least(
        greatest(proposed.updated_at, stored.updated_at + interval '1 millisecond'),
        '2999-12-31T23:59:59.999Z');
    elsif stored.id is not null then
      if (proposed.updated_at, proposed.location_precision = 'km1')
          < (stored.updated_at, stored.location_precision = 'km1') then
        return;
      end if;
      proposed.photo_id := coalesce(proposed.photo_id, stored.photo_id);
      proposed.tree_id := coalesce(proposed.tree_id, stored.tree_id);
      proposed.girth_cm := coalesce(proposed.girth_cm, stored.girth_cm);
      proposed.height_m := coalesce(proposed.height_m, stored.height_m);
      proposed.condition := coalesce(proposed.condition, stored.condition);
      proposed.stage := coalesce(proposed.stage, stored.stage);
      proposed.origin := coalesce(proposed.origin, stored.origin);
      proposed.certainty := coalesce(proposed.certainty, stored.certainty);
      proposed.identification_method := coalesce(proposed.identification_method, stored.identification_method);
      proposed.model_version := coalesce(proposed.model_version, stored.model_version);
      proposed.site := coalesce(proposed.site, stored.site);
      proposed.skipped_revisions := coalesce(proposed.skipped_revisions, stored.skipped_revisions);
    end if;

    if account.location_precision = 'km1' or (base_revision is null and stored.location_precision = 'km1') then
      proposed.location_precision := 'km1';
      proposed.lat := rounded.lat;
      proposed.lng := rounded.lng;
      proposed.accuracy_m := rounded.accuracy_m;
    end if;

    update users set revision = revision + 1 where id = account.id returning revision into proposed.revision;
    proposed.pin_removal_revision := case
      when proposed.lat is null and (stored.lat is not null or tombstone_revision is not null)
        then proposed.revision
      else stored.pin_removal_revision
    end;
    proposed.received_at := coalesce(stored.received_at, now());
    proposed.modified_at := now();

    if tombstone_revision is not null then
      delete from find_tombstones where owner_id = account.id and find_id = proposed.id;
    end if;
    if stored_photo_key is not null and proposed.photo_id is distinct from stored.photo_id then
      delete from find_photos where owner_id = account.id and find_id = proposed.id;
      stored_photo_key := null;
    end if;
    if stored.id is null then
      insert into finds select proposed.*;
    else
      update finds
      set (owner_id, id, species_id, created_at, updated_at, utc_offset_minutes, location_precision, lat, lng,
           accuracy_m, confidence, label, notes, received_at, modified_at, revision, pin_removal_revision,
           photo_id, tree_id, girth_cm, height_m, condition, stage, origin, certainty, identification_method,
           model_version, site, skipped_revisions) = row(proposed.*)
      where owner_id = account.id and id = proposed.id;
    end if;
    stored := proposed;
  end $$;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statements of [ALTER_TABLES, ASSIGN_REVISIONS, CREATE_SAVE_FIND]) await statements.execute(db);
}
