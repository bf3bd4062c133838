import { loadSampleExtras } from '../../dev/samples';
import { replaceExtras } from '../../server/extras/repository';
import { startTestBackend, type TestBackend } from '../support/backend';

let backend: TestBackend;
beforeEach(async () => {
  backend = await startTestBackend();
});
afterEach(() => backend.close());

const served = async (path: string) => (await fetch(backend.url + path)).json();

test('four listed venues get extras, and every part says that it is a sample', async () => {
  await loadSampleExtras(backend.db);
  const covers = await served('/extras');
  expect(covers).toHaveLength(4);

  for (const { venueId } of covers) {
    const { photos, photoCredits, ratingSource, reviews } = await served(`/extras/${venueId}`);
    expect(new Set(photos).size).toBe(3);
    expect(reviews).toHaveLength(3);
    const words = [...photoCredits, ratingSource, ...reviews.flatMap((r) => [r.author, r.text, r.source])];
    expect(words.filter((text) => !/sample/i.test(text))).toEqual([]);
  }
});

test("loading again leaves an editor's import alone", async () => {
  await loadSampleExtras(backend.db);
  const imported = { photos: [], rating: { value: 3, source: 'Visitor survey' }, reviews: [] };
  await replaceExtras(backend.db, 'bishan-library', imported, backend.clock.now());

  await loadSampleExtras(backend.db);
  expect(await served('/extras/bishan-library')).toMatchObject({ photos: [], rating: 3, reviews: [] });
});
