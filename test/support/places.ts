import sharp from 'sharp';
import catalogue from '../../assets/venues.json';
import { publishCatalogue } from '../../server/catalogue/repository';
import { replaceExtras } from '../../server/extras/repository';

/** Publishes a newer catalogue of just these venues, as an editor would. */
export async function publishVenues(backend, venues, revision = 1) {
  await publishCatalogue(
    backend.db,
    { ...catalogue, version: catalogue.version + revision, venues },
    backend.clock.now(),
  );
  await backend.poll();
}

/** Two plain photos, a rating and six reviews. */
export async function addCannedExtras(backend, placeRef) {
  const photos = await Promise.all(
    ['teal', 'orange'].map(async (background) => {
      const bytes = await sharp({ create: { width: 60, height: 40, channels: 3, background } })
        .webp()
        .toBuffer();
      return {
        card: bytes,
        full: bytes,
        contentType: 'image/webp',
        credit: `${background} credit`,
        source: 'Test',
      };
    }),
  );
  const reviews = ['2027-01-09', '2027-01-06', '2026-12-19', '2026-10-01', '2025-06-01', '2020-01-01'].map(
    (date, index) => ({
      author: `Reviewer ${index + 1}`,
      rating: 4,
      text: '<b>Canned</b> {{text}} $t(app.name)',
      date,
      source: 'Test',
    }),
  );
  await replaceExtras(
    backend.db,
    placeRef,
    { photos, reviews, rating: { value: 4.4, count: 12, source: 'Test' } },
    backend.clock.now(),
  );
}
