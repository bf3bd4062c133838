import { GLANCE_VERSION } from '../../src/types/glance';
import { LANGUAGES } from '../../src/types/language';
import { buildGlance } from '../../src/utils/glance';
import { FONTS, source } from './files';

const timestamp = '2027-01-09T09:00:00+08:00';

/** As the native side receives them. Between them, every optional key is both present and absent. */
const snapshots = LANGUAGES.flatMap((language) =>
  [84, null].map((psi24h) => {
    const readings = [{ regionId: 'east', timestamp, fetchedAt: timestamp, pm25OneHour: 72, psi24h }];
    const now = Date.parse(timestamp);
    return JSON.parse(
      JSON.stringify(buildGlance({ language, regionId: 'east', readings, now, utcOffsetMinutes: 480 })),
    );
  }),
);
const entries = snapshots.flatMap((snapshot) => snapshot.entries);
const arcs = entries.flatMap((entry) => entry.arcs);

const SAMPLES = {
  GlanceSnapshot: snapshots,
  GlanceFonts: snapshots.map((snapshot) => snapshot.fonts),
  GlanceEntry: entries,
  GlanceLock: entries.map((entry) => entry.lock),
  GlanceArc: arcs,
  GlanceColour: entries.flatMap((entry) => [entry.background, entry.foreground, entry.arcs[0].colour]),
};

const KINDS = { String: 'string', Int: 'number', Long: 'number', Double: 'number', JSONArray: 'list' };
const field = (key, kind, isOptional) => `${key}: ${kind}${isOptional ? '?' : ''}`;

function publishedFields(samples) {
  return Object.entries(Object.assign({}, ...samples)).map(([key, value]) => {
    const isOptional = samples.some((sample) => !(key in sample));
    return field(key, Array.isArray(value) ? 'list' : typeof value, isOptional);
  });
}

const declaration = (file, opening) => source(file).split(opening)[1].split('\n}')[0];

function swiftFields(type) {
  const body = declaration('GlanceSnapshot.swift', `struct ${type}: Decodable {`);
  return [...body.matchAll(/^ {2}let (\w+): (\[)?(\w+)\]?(\?)?$/gm)].map(([, key, list, kind, optional]) =>
    field(key, list ? 'list' : (KINDS[kind] ?? 'object'), optional),
  );
}

function kotlinFields(type) {
  const body = declaration('GlanceSnapshot.kt', `class ${type}(json: JSONObject) {`);
  return [...body.matchAll(/json\.get(\w+)\("(\w+)"\)/g)].map(([, kind, key]) =>
    field(key, KINDS[kind] ?? 'object', body.includes(`json.isNull("${key}")`)),
  );
}

test.each(Object.keys(SAMPLES))('Swift and Kotlin decode every key of %s as it is published', (type) => {
  const published = publishedFields(SAMPLES[type]).sort();
  expect(swiftFields(type).sort()).toEqual(published);
  expect(kotlinFields(type).sort()).toEqual(published);
});

test.each(['GlanceSnapshot.swift', 'GlanceSnapshot.kt'])('%s accepts the published version', (file) => {
  expect(source(file)).toContain(`.version == ${GLANCE_VERSION} `);
});

test('colours are in the one form that both decoders read', () => {
  for (const { light, dark } of [...SAMPLES.GlanceColour, ...arcs.map((arc) => arc.colour)]) {
    expect(light + dark).toMatch(/^(#[\dA-F]{6}){2}$/i);
  }
});

test('snapshots name only fonts that ship', () => {
  const named = SAMPLES.GlanceFonts.flatMap(Object.values).map((name) => `${name}.ttf`);
  expect(FONTS).toEqual(expect.arrayContaining(named));
});
