import en from '../../assets/locales/en.json';
import ms from '../../assets/locales/ms.json';
import ta from '../../assets/locales/ta.json';
import zh from '../../assets/locales/zh.json';
import { formatMinutes } from './formatTime';
import { inLanguage, translator } from './translate';

const flatten = (group, prefix = '') =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholders = (locale) =>
  Object.fromEntries(flatten(locale).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]));

test.each(Object.entries({ zh, ms, ta }))(
  '%s has every English text, with the same placeholders',
  (_, locale) => {
    expect(placeholders(locale)).toEqual(placeholders(en));
  },
);

test('no text calls the air safe or suggests a mask', () => {
  const texts = [en, zh, ms, ta].flatMap((locale) => flatten(locale));
  expect(texts.filter(([, text]) => /\bsafe\b|N95|mask|安全|口罩|selamat|பாதுகாப்பான/i.test(text))).toEqual(
    [],
  );
});

test('a missing translation falls back to English', () => {
  const { back } = ta.common;
  delete ta.common.back;
  expect(translator('ta')('common.back')).toBe('Back');
  ta.common.back = back;
  expect(inLanguage({ en: 'KidsSTOP' }, 'zh')).toBe('KidsSTOP');
});

test.each([
  [0, ['12 am', '午夜12:00', '12 tengah malam', 'நள்ளிரவு 12:00']],
  [750, ['12:30 pm', '中午12:30', '12:30 tengah hari', 'மதியம் 12:30']],
  [1260, ['9 pm', '晚上9:00', '9 malam', 'இரவு 9:00']],
])('minute %i of the day is told the way each language tells it', (minutes, times) => {
  expect(['en', 'zh', 'ms', 'ta'].map((language) => formatMinutes(translator(language), minutes))).toEqual(
    times,
  );
});
