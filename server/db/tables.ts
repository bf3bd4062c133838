import type { ColumnType, Generated } from 'kysely';
import type { AlertPrefs } from '../../src/types/alerts';
import type { PlaceExtras } from '../../src/types/extras';
import type { Favourite } from '../../src/types/favourite';
import type { RegionId } from '../../src/types/region';
import type { Settings } from '../../src/types/settings';
import type { AlertMemory } from '../../src/utils/alerts';

/** Written as JSON text, because pg would send a JavaScript array as a PostgreSQL array. */
type Json<T> = ColumnType<T, string | undefined, string | Extract<T, null>>;

export interface Tables {
  /** One value from one feed. A gap has no row, so it can never replace a value. */
  measurements: {
    region_id: RegionId;
    feed: 'pm25' | 'psi';
    measured_at: Date;
    value: number;
    fetched_at: Date;
  };
  /** A single row, which counts the changes to `measurements`. */
  measurements_revision: { revision: number };
  catalogues: { version: ColumnType<string, number, never>; content: Json<unknown>; published_at: Date };
  extras: {
    place_ref: string;
    photos: Json<{ cardHash: string; fullHash: string; credit: string; source: string }[]>;
    rating: Json<{ value: number; count?: number; source: string } | null>;
    reviews: Json<Omit<PlaceExtras['reviews'][number], 'relativeTime'>[]>;
    imported_at: Date;
  };
  photo_files: { hash: string; place_ref: string; content_type: string; bytes: Buffer };
  /** Has no link to `users`: alerts belong to a phone, whoever is signed in on it. */
  devices: {
    token_hash: Buffer;
    prefs: Json<AlertPrefs | null>;
    memory: Json<Partial<Record<RegionId, AlertMemory>>>;
    last_seen_at: Date;
  };
  users: {
    id: string;
    email: string;
    created_at: Date;
    favourites: Json<Favourite[] | null>;
    settings: Json<Settings | null>;
  };
  sessions: { token_hash: Buffer; user_id: string; last_seen_at: Date };
  /** One row for each e-mail. `code_hash` is null until the mail server has accepted it. */
  sign_in_codes: {
    id: Generated<string>;
    address_hash: Buffer;
    code_hash: Buffer | null;
    sent_at: Date;
    wrong_guesses: Generated<number>;
    used: Generated<boolean>;
  };
}
