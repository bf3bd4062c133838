import { publishCatalogue } from '../../server/catalogue/repository';
import { removeExtras, replaceExtras } from '../../server/extras/repository';
import { call, eventually } from './support/client';
import { at, CATALOGUE, iso, times } from './support/fixtures';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const get = async (path) => (await call(backend, `GET ${path}`)).body;
const download = (path, headers) => fetch(`${backend.url}${path}`, { headers });

describe('extras', () => {
  const photo = (name) => ({
    card: Buffer.from(`${name}, small`),
    full: Buffer.from(`${name}, large`),
    contentType: 'image/webp',
    credit: `Credit for ${name}`,
    source: 'A test',
  });
  const review = (date) => ({
    author: 'Tester',
    rating: 4,
    text: '<b>好玩</b> "fun"',
    date,
    source: 'A test',
  });
  const save = (placeRef, extras) =>
    replaceExtras(backend.db, placeRef, { photos: [], reviews: [], ...extras }, at('09:00'));

  beforeEach(() => backend.db.deleteFrom('extras').execute());

  test('are 404 for an unknown venue, one with no placeRef, and one with nothing imported', async () => {
    await Promise.all(
      ['unlisted', 'nowhere', 'library'].map((placeRef) => save(placeRef, { photos: [photo('door')] })),
    );
    for (const venueId of ['nowhere', 'unlisted', 'library', 'constructor']) {
      expect(await call(backend, `GET /extras/${venueId}`)).toMatchObject({
        status: 404,
        body: { error: 'not_found' },
      });
    }
    expect(await get('/extras')).toEqual([]);
  });

  test('give the photos in order, the rating and the five newest reviews', async () => {
    const dates = ['2026-01-01', '2027-01-09', '2025-01-01', '2027-01-08', '2026-12-20', '2026-11-01'];
    await save('ref-library', {
      photos: [photo('door'), photo('hall')],
      rating: { value: 4.6, count: 12, source: 'A test' },
      reviews: dates.map(review),
    });
    const extras = await get('/extras/library');
    expect(extras).toMatchObject({
      venueId: 'library',
      photoCredits: ['Credit for door', 'Credit for hall'],
      rating: 4.6,
      ratingCount: 12,
      ratingSource: 'A test',
      fetchedAt: iso(at('09:00')),
    });
    expect(extras.reviews[0]).toMatchObject(review('2027-01-09'));
    expect(extras.reviews.map(({ relativeTime }) => relativeTime)).toEqual([
      'today',
      '1 day ago',
      '2 weeks ago',
      '2 months ago',
      '1 year ago',
    ]);
    expect(await (await download(extras.photos[1])).text()).toBe('hall, large');
  });

  test("list each venue's card-size cover and rating in one answer", async () => {
    await save('ref-library', { photos: [photo('door'), photo('hall')] });
    await save('ref-garden', { rating: { value: 4, source: 'A test' } });
    const covers = await get('/extras');
    expect(covers).toEqual([
      { venueId: 'library', photo: expect.any(String) },
      { venueId: 'garden', rating: 4 },
    ]);
    expect(await (await download(covers[0].photo)).text()).toBe('door, small');
  });

  test('a photo may be cached for good', async () => {
    await save('ref-library', { photos: [photo('door')] });
    const [path] = (await get('/extras/library')).photos;
    const { headers } = await download(path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect((await download(path, { 'if-none-match': headers.get('etag') })).status).toBe(304);
  });

  test('a replacement and a removal show at once, and a photo goes with the last venue that used it', async () => {
    await save('ref-library', { photos: [photo('door'), photo('door')] });
    await save('ref-garden', { photos: [photo('door')] });
    const [door] = (await get('/extras/library')).photos;

    await save('ref-library', { photos: [photo('hall')] });
    expect((await get('/extras/library')).photos).toEqual([expect.not.stringContaining(door)]);
    expect((await download(door)).status).toBe(200);

    expect([
      await removeExtras(backend.db, 'ref-garden'),
      await removeExtras(backend.db, 'ref-garden'),
    ]).toEqual([true, false]);
    expect(await get('/extras')).toMatchObject([{ venueId: 'library' }]);
    const gone = await download(door);
    expect([gone.status, gone.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  test('a replacement that fails part of the way changes nothing', async () => {
    await save('ref-library', { photos: [photo('door')] });
    const before = await get('/extras/library');
    await expect(
      save('ref-library', { photos: [photo('hall'), { ...photo('roof'), contentType: null }] }),
    ).rejects.toThrow('content_type');
    expect(await get('/extras/library')).toEqual(before);
    expect((await download(before.photos[0])).status).toBe(200);
  });

  test('replacements made at once leave one of them whole', async () => {
    await Promise.all(times(4, (index) => save('ref-library', { photos: [photo(index)] })));
    expect(await backend.db.selectFrom('photo_files').select('hash').execute()).toHaveLength(2);
    expect((await download((await get('/extras/library')).photos[0])).status).toBe(200);
  });
});

describe('the catalogue', () => {
  const edition = (version) => ({ ...CATALOGUE, version, venues: CATALOGUE.venues.slice(1) });
  const publish = (catalogue) => publishCatalogue(backend.db, catalogue, backend.clock.now());

  afterEach(async () => {
    await backend.db.deleteFrom('catalogues').execute();
    await backend.restart();
  });

  test("an editor's correction reaches a running server, and outlasts a restart", async () => {
    const first = await call(backend, 'GET /catalogue');
    const refresh = () =>
      call(backend, 'GET /catalogue', { headers: { 'if-none-match': first.headers.get('etag') } });
    expect(first.body).toEqual(CATALOGUE);
    expect((await refresh()).status).toBe(304);

    expect(await publish(edition(202701091020))).toBe(true);
    await eventually(async () => expect((await refresh()).body).toEqual(edition(202701091020)));
    await backend.restart();
    expect(await get('/catalogue')).toEqual(edition(202701091020));
  });

  test('a version can be published once, and never after a higher one', async () => {
    expect((await Promise.all([publish(edition(7)), publish(edition(7))])).sort()).toEqual([false, true]);
    expect(await publish(edition(6))).toBe(false);
  });

  test('a correction that keeps the built-in version is refused', async () => {
    expect(await publish(edition(CATALOGUE.version))).toBe(false);
  });

  test('the server passes over a published catalogue that it cannot read', async () => {
    await publish({ version: 9, venues: 'from a later release' });
    await backend.restart();
    expect(await get('/catalogue')).toEqual(CATALOGUE);
  });
});
