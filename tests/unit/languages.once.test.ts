import { readdirSync, readFileSync } from 'node:fs';

import { isSameName } from '@/domain/profile/categoryNames';
import { LANGUAGES } from '@/locales/languages';
import { createFormat } from '@/services/platform/format';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const flat = (words, path = []) =>
  typeof words === 'string'
    ? [[path.join('.'), words]]
    : Object.entries(words).flatMap(([key, value]) => flat(value, [...path, key]));
const wordsOf = (language) => new Map(flat(jest.requireActual(`@/locales/${language}`)[language]));
const placeholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort();
const english = wordsOf('en');

test.each(LANGUAGES)('%s has English’s keys and placeholders, in its own plural forms', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const wanted = [...english.keys()].flatMap((key) =>
    PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
  );
  const words = wordsOf(language);
  expect(new Set(words.keys())).toEqual(new Set(wanted));
  for (const [key, text] of words) {
    expect(text).not.toBe('');
    expect([key, placeholders(text)]).toEqual([
      key,
      placeholders(english.get(key) ?? english.get(key.replace(PLURAL, '_other'))),
    ]);
  }
});

test('every key is used, by name or through a template', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.startsWith('locales'))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const used = [...source.matchAll(/['`]([a-z]+\.(?:[\w.]|\$\{[^}]*\})+)['`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]*\}/g, '[\\w-]+')}(_one|_other|\\.\\d+)?$`),
  );
  expect([...english.keys()].filter((key) => !used.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('a language is loaded when chosen, and has plurals without Intl.PluralRules, as on Hermes', async () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.resetModules();
    const { i18n, switchLanguage, t } = jest.requireActual('@/locales');
    const repeats = () => [1, 3].map((count) => t('detail.repeat.everyDays', { count }));
    expect(repeats()).toEqual(['Every day', 'Every 3 days']);
    expect(i18n.hasResourceBundle('tr', 'translation')).toBe(false);
    await switchLanguage('tr');
    expect(repeats()).toEqual(['Her gün', '3 günde bir']);
    await switchLanguage('ja');
    expect(repeats()).toEqual(['1日ごと', '3日ごと']);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test.each([
  ['tr', undefined, '09:00'],
  ['ja', undefined, '9:00'],
  ['en', undefined, '9:00 AM'],
  ['en', false, '09:00'],
  ['tr', true, 'ÖÖ 9:00'],
])('nine in the morning in %s, with 12 hours %s, is %s', (language, hour12, text) => {
  expect(createFormat({ language, tag: language, hour12 }).time('09:00').replace(/\s/g, ' ')).toBe(text);
});

test.each([
  ['İş', 'iş', true],
  ['IŞIK', 'ışık', true],
  ['Ideas', 'ideas', true],
  ['kır', 'kir', false],
])('categories named %s and %s are the same: %s', (one, other, same) => {
  expect(isSameName(one, other)).toBe(same);
});
