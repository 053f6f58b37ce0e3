import { ca } from '@/i18n/locales/ca';
import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';
import { fr } from '@/i18n/locales/fr';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(texts: object) {
  return flattenTexts(texts)
    .map(([key]) => key)
    .sort();
}

/** A singular form may spell out its count, so `count` is left out. */
function getPlaceholdersByKey(texts: object) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, new Set(text.match(/{{(?!count}})[^}]+}}/g))]),
  );
}

describe.each(Object.entries({ es, ca, fr }))('%s', (_locale, texts) => {
  test('has the same keys as English', () => {
    expect(listKeys(texts)).toEqual(listKeys(en));
  });

  test('has the same placeholders as English', () => {
    expect(getPlaceholdersByKey(texts)).toEqual(getPlaceholdersByKey(en));
  });

  test('has no empty text', () => {
    expect(flattenTexts(texts).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
