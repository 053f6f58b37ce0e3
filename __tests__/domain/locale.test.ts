import { resolveLocale } from '@/domain/locale';

test('picks the first supported language of the phone', () => {
  expect(resolveLocale(['de', null, 'ca', 'es'])).toBe('ca');
});

test('falls back to English when no language is supported', () => {
  expect(resolveLocale(['de'])).toBe('en');
});
