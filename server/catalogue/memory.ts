import type { FastifyBaseLogger } from 'fastify';
import { catalogueSchema, type Catalogue } from '../../src/types/venue';
import type { Database } from '../db/database';
import { toPayload, type Payload } from '../http/payload';
import { oneAtATime } from '../repeat';
import { findCatalogueAfter, publishCatalogue } from './repository';

interface Edition {
  payload: Payload;
  /** By venue id, for the venues that have one. */
  placeRefs: Map<string, string>;
}

export interface HeldCatalogue {
  current(): Edition;
  /** Catches up with the database. */
  refresh: () => Promise<void>;
}

function editionOf(catalogue: Catalogue): Edition {
  return {
    payload: toPayload(catalogue),
    placeRefs: new Map(catalogue.venues.flatMap(({ id, placeRef }) => (placeRef ? [[id, placeRef]] : []))),
  };
}

/** Holds the catalogue that was built into the server, until an editor publishes a higher version. */
export async function holdCatalogue(
  db: Database,
  builtIn: unknown,
  now: number,
  log: FastifyBaseLogger,
): Promise<HeldCatalogue> {
  const first = catalogueSchema.parse(builtIn);
  // Recorded so that an editor who forgets to raise the version is refused, instead of being ignored.
  await publishCatalogue(db, first, now);
  let edition = editionOf(first);
  let seenVersion = first.version;

  async function refresh(): Promise<void> {
    const published = await findCatalogueAfter(db, seenVersion);
    if (!published) return;
    seenVersion = published.version;
    // One published from a later release may not fit this release's schema. That must not stop the server.
    const { data, error: err } = catalogueSchema.safeParse(published.content);
    if (data) edition = editionOf(data);
    else log.error({ version: seenVersion, err }, 'ignored a published catalogue that is not valid');
  }

  return { current: () => edition, refresh: oneAtATime(refresh).run };
}
