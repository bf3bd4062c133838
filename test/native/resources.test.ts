import { THEMES } from '../../src/components/theme';
import { translator } from '../../src/utils/translate';
import { captures, nativeFiles, read, readPlist, readXml } from './files';

function appleStrings(path, locale) {
  const { strings } = JSON.parse(read(`ios/${path}.xcstrings`));
  const texts = Object.entries(strings).map(([key, { localizations }]) => [
    key,
    localizations[locale].stringUnit.value,
  ]);
  return Object.fromEntries(texts);
}

function androidValues(folder, tag) {
  const values = readXml(`android/shared/src/main/res/${folder}/${tag}s.xml`)[tag];
  return Object.fromEntries(
    values.filter((each) => !each.translatable).map((each) => [each.name, each['#text']]),
  );
}

const LOCALES = [
  ['en', 'en', 'values'],
  ['zh', 'zh-Hans', 'values-zh'],
  ['ms', 'ms', 'values-ms'],
  ['ta', 'ta', 'values-ta'],
].map(([language, locale, folder]) => ({
  language,
  apple: appleStrings('Shared/Localizable', locale),
  permissions: appleStrings('Kiteday/InfoPlist', locale),
  android: androidValues(folder, 'string'),
}));
const [english, ...others] = LOCALES;

test.each(LOCALES)('before onboarding, widgets and watches invite opening the app in $language', (locale) => {
  const t = translator(locale.language);
  expect(locale.apple).toMatchObject({
    invitation: t('glance.invitation'),
    watch_invitation: t('glance.watchInvitation'),
  });
  expect(locale.android).toMatchObject(locale.apple);
});

test.each(others)('gallery names and permission texts are translated into $language', (locale) => {
  for (const table of ['apple', 'permissions', 'android']) {
    const untranslated = Object.entries(english[table]).filter(
      ([key, text]) => (locale[table][key] || text) === text,
    );
    expect(untranslated).toEqual([]);
  }
});

test('Swift asks for exactly the strings that there are', () => {
  const swift = nativeFiles(/\.swift$/)
    .map(read)
    .join('\n');
  const keys = captures(swift, /(?:LocalizedStringKey\(|localized: )"(\w+)"/g);
  expect(keys.sort()).toEqual(Object.keys(english.apple).sort());
  expect(readPlist('ios/Kiteday/Info.plist')).toMatchObject(english.permissions);
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])("the splash and system controls have the %s theme's colours", (scheme, folder) => {
  function appleColour(name) {
    const { colors } = JSON.parse(read(`ios/Shared/Colours.xcassets/${name}.colorset/Contents.json`));
    const { color } = colors.find(({ appearances }) => (appearances?.[0].value ?? 'light') === scheme);
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  }
  const { paper, accent } = THEMES[scheme].colours;
  expect(androidValues(folder, 'color')).toEqual({ paper, accent });
  expect(['Paper', 'AccentColor'].map(appleColour)).toEqual([paper, accent]);
});
