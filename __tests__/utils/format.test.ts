import { createFormatters } from '@/utils/format';

const english = createFormatters('en');

test('a Spanish price has a decimal comma and a trailing symbol', () => {
  expect(createFormatters('es').formatPrice(1250)).toBe('12,50\u00a0€');
});

test.each([
  [6800, '€68'],
  [6850, '€68.50'],
])('the short price of %i cents is %s', (cents, expectedText) => {
  expect(english.formatShortPrice(cents)).toBe(expectedText);
});

test.each([
  ['en', 'Saturday 17 July'],
  ['es', 'sábado, 17 de julio'],
  ['ca', 'dissabte, 17 de juliol'],
  ['fr', 'samedi 17 juillet'],
])('a long date in %s reads %s', (locale, expectedText) => {
  expect(createFormatters(locale).formatDate('2027-07-17', 'long')).toBe(expectedText);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [125, '2 h 05 min'],
])('%i minutes read %s', (minutes, expectedText) => {
  expect(english.formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [84, '80 m'],
  [1240, '1.2 km'],
  [240_400, '240 km'],
])('%i metres read %s', (metres, expectedText) => {
  expect(english.formatDistance(metres)).toBe(expectedText);
});
