import { catalogue, editorsDesk, fromNotepad, refusal, venue } from './tool';

const desk = editorsDesk();
const check = (content: unknown) => desk.run(['check', desk.save('venues.json', content)]);

async function problemsIn(content: unknown) {
  const { ok, output } = await check(content);
  expect(ok).toBe(false);
  return output.split(/\n {2}line \d+: /).slice(1);
}

test('checks the shipped catalogue when given no file', async () => {
  expect(await desk.run(['check'])).toEqual({ ok: true, output: expect.stringContaining('has 56 venues') });
});

test('accepts a file saved by Windows Notepad', async () => {
  expect(await check(fromNotepad(catalogue([venue('a'), venue('b', { hours: [] })])))).toEqual({
    ok: true,
    output: 'No problems. Version 1 has 2 venues, 1 with hours.',
  });
});

test('reports every malformed or misspelt field by venue', async () => {
  const venues = [
    venue('a', { webiste: 'https://example.org', names: { en: 'A', cn: '甲' } }),
    venue('b', { setting: 'inside', lat: '1.35', address: undefined, website: 'example.org' }),
    venue('c', { holidayHours: [{ open: '9am', clsoe: '12:00' }] }),
    venue('d', { id: undefined, exceptions: [{ date: '2027-02-30', periods: [] }] }),
    null,
  ];
  expect((await problemsIn(catalogue(venues))).sort()).toEqual([
    'a: names.cn is not a field. The fields here are en, zh, ms, ta',
    'a: webiste is not a field. Did you mean "website"?',
    'b: address is missing',
    'b: lat must be a number, without quotes',
    'b: setting is "inside", but must be "indoor" or "outdoor" or "both"',
    'b: website must be a web address that starts with https:// or http://',
    'c: holidayHours.close must be a time from 00:00 to 24:00',
    'c: holidayHours.clsoe is not a field. Did you mean "close"?',
    'c: holidayHours.open must be a time from 00:00 to 23:59',
    'venue 4: exceptions.date must be a real date, written YYYY-MM-DD',
    'venue 4: id is missing',
    'venue 5 must be a set of fields in { }',
  ]);
});

test('reports fields that disagree, even in a venue that also has a malformed one', async () => {
  const newYear = { date: '2027-01-01', names: { en: "New Year's Day" } };
  const periods = [
    { open: '09:00', close: '13:00' },
    { open: '12:00', close: '18:00' },
  ];
  const venues = [
    venue('ages', { ageMin: 8, ageMax: 3, costNote: { en: ' ' } }),
    venue('ages'),
    venue('region', { regionId: 'east' }),
    venue('swapped', { lat: 103.8488, lng: 1.35 }),
    venue('both', { setting: 'both' }),
    venue('week', { hours: periods.map((period) => ({ day: 2, ...period })) }),
    venue('eve', {
      exceptions: [
        { date: '2027-12-24', periods },
        { date: '2027-12-24', periods: [] },
      ],
    }),
    venue('hearsay', {
      sources: [{ title: 'Map', date: null, supports: ['point'] }],
      phone: '+65 6000 0000',
    }),
  ];
  expect(await problemsIn(catalogue(venues, { holidays: [newYear, newYear] }))).toEqual([
    'holidays.date "2027-01-01" is already used above',
    'ages: ageMin is 8, which is above ageMax (3)',
    'ages: costNote.en must not be empty',
    'ages: id "ages" is already used above',
    'ages: placeRef "ages" is already used above',
    'region: regionId is "east", but lat and lng lie in "central"',
    'swapped: lat and lng are outside Singapore, where lat is near 1.35 and lng near 103.8',
    'both: setting is "both", so indoorPart must say which part is enclosed',
    'week: hours has Tuesday 12:00 to 18:00, which overlaps Tuesday 09:00 to 13:00',
    'eve: exceptions.periods has 12:00 to 18:00, which overlaps 09:00 to 13:00',
    'eve: exceptions.date "2027-12-24" is already used above',
    'hearsay: hours has no source. Add one to sources, with "hours" in its supports',
    'hearsay: phone has no source. Add one to sources, with "phone" in its supports',
  ]);
});

test('gives the line of a problem', async () => {
  const text = fromNotepad(catalogue([venue('a'), venue('b', { ageMax: 99 })]));
  const line = text.split('\n').findIndex((row) => row.includes('99')) + 1;
  expect(await check(text)).toEqual(refusal(`line ${line}: b: ageMax must be at most 12`));
});

test.each([
  ['a missing comma', '{\n"version": 1\n"venues": []\n}', 'Line 3, column 1: a comma is missing'],
  ['curly quotes', '{\n  “version”: 1\n}', 'Line 2, column 3: text and field names must be in straight'],
  ['a field given twice', '{\n"version": 1,\n"version": 2\n}', '"version" was already given on line 2'],
  ['UTF-16', Buffer.from(fromNotepad({}), 'utf16le'), 'Save it again with the encoding UTF-8'],
  ['a file over 5 MB', ' '.repeat(5 * 1024 * 1024 + 1), 'over the limit of 5 MB'],
  ['2,001 venues', catalogue(Array(2001).fill({})), 'over the limit of 2,000 venues'],
])('names the cause when it refuses %s', async (_, content, words) => {
  expect(await check(content)).toEqual(refusal(words));
});
