import { hash } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type StoredExtras = Selectable<Tables['extras']>;

export interface NewPhoto {
  card: Buffer;
  full: Buffer;
  contentType: 'image/webp' | 'image/jpeg';
  credit: string;
  source: string;
}

export interface NewExtras {
  /** The first is the cover. */
  photos: NewPhoto[];
  rating?: NonNullable<StoredExtras['rating']>;
  reviews: StoredExtras['reviews'];
}

/** Puts these extras in place of all that the venue had, in one transaction. */
export async function replaceExtras(
  db: Database,
  placeRef: string,
  extras: NewExtras,
  now: number,
): Promise<void> {
  const files = new Map<string, Tables['photo_files']>();
  function addFile(bytes: Buffer, contentType: string): string {
    const name = hash('sha256', bytes);
    files.set(name, { hash: name, place_ref: placeRef, content_type: contentType, bytes });
    return name;
  }
  const photos: StoredExtras['photos'] = extras.photos.map(({ card, full, contentType, credit, source }) => ({
    cardHash: addFile(card, contentType),
    fullHash: addFile(full, contentType),
    credit,
    source,
  }));

  await db.transaction().execute(async (trx) => {
    // Editors take turns. Readers are not held up.
    await sql`lock table extras in exclusive mode`.execute(trx);
    await removeExtras(trx, placeRef);
    await trx
      .insertInto('extras')
      .values({
        place_ref: placeRef,
        photos: JSON.stringify(photos),
        rating: extras.rating && JSON.stringify(extras.rating),
        reviews: JSON.stringify(extras.reviews),
        imported_at: new Date(now),
      })
      .execute();
    for (const file of files.values()) await trx.insertInto('photo_files').values(file).execute();
  });
}

/** Removes the photos too. False when the venue had no extras. */
export async function removeExtras(db: Database, placeRef: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('extras')
    .where('place_ref', '=', placeRef)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export function findExtras(db: Database, placeRef: string): Promise<StoredExtras | undefined> {
  return db.selectFrom('extras').selectAll().where('place_ref', '=', placeRef).executeTakeFirst();
}

export function findCovers(
  db: Database,
): Promise<{ place_ref: string; cardHash: string | null; rating: number | null }[]> {
  return db
    .selectFrom('extras')
    .select([
      'place_ref',
      sql<string | null>`photos -> 0 ->> 'cardHash'`.as('cardHash'),
      sql<number | null>`rating -> 'value'`.as('rating'),
    ])
    .execute();
}

export function findPhoto(db: Database, name: string): Promise<Tables['photo_files'] | undefined> {
  return db.selectFrom('photo_files').selectAll().where('hash', '=', name).limit(1).executeTakeFirst();
}
