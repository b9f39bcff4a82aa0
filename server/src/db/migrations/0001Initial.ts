import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      find_count integer not null default 0,
      max_finds integer not null,
      created_at timestamptz not null default now(),
      constraint users_find_quota check (find_count <= max_finds)
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null default now(),
      expires_at timestamptz not null
    );
    create index sessions_user_id on sessions (user_id);

    create table sign_in_codes (
      email text primary key,
      code_hash bytea not null,
      salt bytea not null,
      guess_count integer not null,
      expires_at timestamptz not null
    );

    -- The columns that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table finds (
      owner_id uuid not null references users on delete cascade,
      id uuid not null,
      species_id text not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      utc_offset_minutes smallint,
      location_precision text not null check (location_precision in ('exact', 'km1')),
      lat double precision,
      lng double precision,
      accuracy_m double precision,
      confidence double precision,
      label text,
      notes text,
      received_at timestamptz not null default now(),
      modified_at timestamptz not null default now(),
      primary key (owner_id, id),
      check ((lat is null) = (lng is null))
    );

    create table find_photos (
      owner_id uuid not null,
      find_id uuid not null,
      photo_key uuid not null unique default gen_random_uuid(),
      jpeg bytea not null,
      primary key (owner_id, find_id),
      foreign key (owner_id, find_id) references finds on delete cascade
    );
    alter table find_photos alter column jpeg set storage external;

    create table find_tombstones (
      owner_id uuid not null references users on delete cascade,
      find_id uuid not null,
      updated_at timestamptz not null,
      expires_at timestamptz not null,
      primary key (owner_id, find_id)
    );

    -- Deletions take the same lock, so the tombstone check cannot miss a concurrent one.
    create function refuse_deleted_find() returns trigger language plpgsql as $$
    begin
      perform from users where id = new.owner_id for no key update;
      perform from find_tombstones
        where owner_id = new.owner_id and find_id = new.id
          and updated_at >= new.updated_at and expires_at > now();
      if found then
        raise check_violation using constraint = 'finds_not_deleted';
      end if;
      return new;
    end $$;
    create trigger refuse_deleted_find before insert on finds
      for each row execute function refuse_deleted_find();

    create function update_find_count() returns trigger language plpgsql as $$
    begin
      if tg_op = 'INSERT' then
        update users set find_count = find_count + 1 where id = new.owner_id;
      else
        update users set find_count = find_count - 1 where id = old.owner_id;
      end if;
      return null;
    end $$;
    create trigger update_find_count after insert or delete on finds
      for each row execute function update_find_count();
  `.execute(db);
}
