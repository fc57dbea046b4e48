import { translations } from '../generated/translations';

/** Maps each dotted key to its text. */
function flattenTranslations(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTranslations(child, [...path, key]));
}

/** Languages differ in their plural categories, and all have `other`. */
function mapKeysToPlaceholders(language) {
  const entries = flattenTranslations(translations[language])
    .filter(([key]) => !/_(zero|one|two|few|many)$/.test(key))
    .map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]);
  return Object.fromEntries(entries);
}

describe.each(Object.keys(translations))('%s', (language) => {
  const texts = new Map(flattenTranslations(translations[language]));

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has every plural category of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...texts.keys()]
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((category) => key.replace(/other$/, category)));
    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });
});

test.each(Object.keys(translations).filter((language) => language !== 'en'))(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(mapKeysToPlaceholders(language)).toEqual(mapKeysToPlaceholders('en'));
  },
);
