import sharp from 'sharp';
import { startTestBackend, type TestBackend } from '../support/backend';
import { catalogue, editorsDesk, fromNotepad, refusal, venue } from './tool';

const desk = editorsDesk();
const venues = catalogue([
  ...['fresh', 'replaced', 'removed', 'kept'].map((id) => venue(id, { placeRef: `ref-${id}` })),
  venue('unlisted', { placeRef: undefined }),
]);

const photo = (file: string) => ({ file, credit: 'Mei Ling', source: 'Own photo' });
const review = { author: 'Siti', rating: 4, text: '很好 <b>"fun"</b>', date: '2025-06-01', source: 'E-mail' };
const rating = { value: 4.5, count: 12, source: 'Visitor survey' };

let backend: TestBackend;

const extras = (...args: string[]) =>
  desk.run(['extras', ...args, '--catalogue', 'venues.json'], backend.databaseUrl);
const importing = (id: string, content: unknown, ...flags: string[]) =>
  extras('import', id, desk.save('visit/extras.json', content), ...flags);
const get = (path: string) => fetch(backend.url + path);
const served = async (path: string) => (await get(path)).json();
const image = async (path: string) => Buffer.from(await (await get(path)).arrayBuffer());

beforeAll(async () => {
  backend = await startTestBackend({ catalogue: venues });
  desk.save('venues.json', venues);

  const plain = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } });
  // As a phone held upright saves it: sideways, with a tag that says so, and where it was taken.
  const fromPhone = await plain(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Private Name' }, IFD3: { GPSLatitude: '1/1 21/1 0/1' } })
    .jpeg()
    .toBuffer();
  desk.save('visit/IMG 001.JPG', fromPhone);
  desk.save('visit/cut-off.jpg', fromPhone.subarray(0, fromPhone.length / 2));
  desk.save('visit/small.png', await plain(300, 200).png().toBuffer());
  desk.save('visit/notes.jpg', 'Not a photo');
  desk.save('visit/huge.jpg', Buffer.alloc(20 * 1024 * 1024 + 1));
});
afterAll(() => backend.close());

test('imports a Notepad file, and the server gives its photos upright, resized and without metadata', async () => {
  const file = fromNotepad({ photos: [photo('IMG 001.JPG'), photo('small.png')], rating, reviews: [review] });
  expect(await importing('fresh', file)).toEqual({
    ok: true,
    output: 'fresh now has 2 photos, a rating of 4.5 and 1 review.',
  });

  const shown = await served('/extras/fresh');
  expect(shown).toMatchObject({
    photoCredits: ['Mei Ling', 'Mei Ling'],
    rating: 4.5,
    ratingCount: 12,
    ratingSource: 'Visitor survey',
    reviews: [review],
  });

  const cover = (await served('/extras')).find(({ venueId }) => venueId === 'fresh');
  const files = await Promise.all([cover.photo, ...shown.photos].map(image));
  const facts = await Promise.all(files.map((bytes) => sharp(bytes).metadata()));
  expect(facts.map(({ width, height }) => `${width}x${height}`)).toEqual(['480x640', '1200x1600', '300x200']);
  expect(facts.filter(({ exif, xmp, iptc }) => exif ?? xmp ?? iptc)).toEqual([]);
});

test('replaces extras only when told to, and then serves none of the old ones', async () => {
  await importing('replaced', { photos: [photo('IMG 001.JPG')], rating });
  expect(await importing('replaced', { reviews: [review] })).toEqual(
    refusal('already has 1 photo, a rating of 4.5 and 0 reviews. Add --replace'),
  );

  await importing('replaced', { reviews: [review] }, '--replace');
  const shown = await served('/extras/replaced');
  expect(shown).toMatchObject({ photos: [], reviews: [review] });
  expect(shown).not.toHaveProperty('rating');
});

test('removes extras', async () => {
  await importing('removed', { rating });
  expect(await extras('remove', 'removed')).toEqual({
    ok: true,
    output: 'removed now has no photos, rating or reviews.',
  });
  expect((await get('/extras/removed')).status).toBe(404);
});

describe('a failed import', () => {
  let before: unknown;
  beforeAll(async () => {
    await importing('kept', { photos: [photo('small.png')], rating });
    before = await served('/extras/kept');
  });
  const expectNoChange = async () => expect(await served('/extras/kept')).toEqual(before);

  test('lists every problem and changes nothing', async () => {
    const photos = ['IMG 001.JPG', 'gone.jpg', 'notes.jpg', 'cut-off.jpg', 'huge.jpg'].map(photo);
    const { ok, output } = await importing(
      'kept',
      {
        photos: [...photos, { file: 'small.png', source: 'Own photo' }],
        rating: { value: 9 },
        reviews: [{ ...review, date: '2999-01-01' }],
        reveiws: [],
      },
      '--replace',
    );
    expect(ok).toBe(false);
    expect(output.split('\n').slice(1)).toEqual(
      [
        'gone.jpg does not exist',
        'notes.jpg cannot be read as a JPEG, PNG or WebP photo',
        'cut-off.jpg cannot be read',
        'huge.jpg is over the limit of 20 MB',
        'photos.credit is missing',
        'rating.source is missing',
        'rating.value must be at most 5',
        'reviews.date is in the future',
        'reveiws is not a field. Did you mean "reviews"?',
      ].map((words) => expect.stringContaining(words)),
    );
    await expectNoChange();
  });

  test('never lets an empty file wipe a venue', async () => {
    expect(await importing('kept', { photos: [] }, '--replace')).toEqual(refusal('has no photos'));
    await expectNoChange();
  });

  test('changes nothing when PostgreSQL refuses the new rows', async () => {
    const unstorable = { ...review, text: 'Half\0way' };
    expect((await importing('kept', { reviews: [unstorable] }, '--replace')).ok).toBe(false);
    await expectNoChange();
  });
});

test.each([
  ['frseh', 'No venue has the id "frseh". The nearest is "fresh"'],
  ['unlisted', 'unlisted has no placeRef'],
])('refuses the venue %s', async (id, words) => {
  expect(await importing(id, { rating })).toEqual(refusal(words));
});

test('asks for DATABASE_URL', async () => {
  expect(await desk.run(['extras', 'remove', 'woodlands-library'])).toEqual(refusal('Set DATABASE_URL'));
});
