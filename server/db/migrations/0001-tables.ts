import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table measurements (
      region_id text not null,
      feed text not null,
      measured_at timestamptz not null,
      value integer not null check (value >= 0),
      fetched_at timestamptz not null,
      primary key (region_id, feed, measured_at)
    );

    create table measurements_revision (revision integer not null);
    insert into measurements_revision values (0);

    create table catalogues (
      version bigint primary key,
      content json not null,
      published_at timestamptz not null
    );

    create table extras (
      place_ref text primary key,
      photos jsonb not null,
      rating jsonb,
      reviews jsonb not null,
      imported_at timestamptz not null
    );

    create table photo_files (
      hash text not null,
      place_ref text not null references extras on delete cascade,
      content_type text not null,
      bytes bytea not null,
      primary key (hash, place_ref)
    );
    create index on photo_files (place_ref);

    create table devices (
      token_hash bytea primary key,
      prefs jsonb,
      memory jsonb not null default '{}',
      last_seen_at timestamptz not null
    );

    create table users (
      id uuid primary key,
      email text not null unique,
      created_at timestamptz not null,
      favourites json,
      settings json
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      last_seen_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      id bigint generated always as identity primary key,
      address_hash bytea not null,
      code_hash bytea,
      sent_at timestamptz not null,
      wrong_guesses integer not null default 0,
      used boolean not null default false
    );
    create index on sign_in_codes (address_hash, id);
  `.execute(db);
}
