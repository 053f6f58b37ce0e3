import {
  addDaysToDate,
  countDaysBetween,
  formatMinute,
  getResortDate,
  getResortTime,
  getResortTimestamp,
} from '@/domain/resort-time';

test.each([
  ['winter', '2027-01-10T12:00:00Z', '13:00'],
  ['summer', '2027-07-10T12:00:00Z', '14:00'],
  ['midnight', '2027-07-10T22:00:00Z', '00:00'],
  ['the minute before the spring change', '2027-03-28T00:59:00Z', '01:59'],
  ['the minute of the spring change', '2027-03-28T01:00:00Z', '03:00'],
  ['the minute of the autumn change', '2027-10-31T01:00:00Z', '02:00'],
])('gives the resort time in %s', (_case, instant, expectedTime) => {
  expect(getResortTime(Date.parse(instant))).toBe(expectedTime);
});

test('the resort date changes at midnight in Madrid', () => {
  expect(getResortDate(Date.parse('2027-07-10T22:30:00Z'))).toBe('2027-07-11');
});

test.each([
  ['2027-03-28', 90, '2027-03-28T01:30:00+01:00'],
  ['2027-03-28', 600, '2027-03-28T10:00:00+02:00'],
  ['2027-10-31', 90, '2027-10-31T01:30:00+02:00'],
  ['2027-10-31', 600, '2027-10-31T10:00:00+01:00'],
  ['2027-07-10', 1470, '2027-07-11T00:30:00+02:00'],
])('minute %s + %i is the instant %s', (date, minute, expectedInstant) => {
  expect(getResortTimestamp(date, minute)).toBe(Date.parse(expectedInstant));
});

test('a minute after midnight formats as a time of the next day', () => {
  expect(formatMinute(1470)).toBe('00:30');
});

test('adding days crosses a month end', () => {
  expect(addDaysToDate('2027-02-27', 2)).toBe('2027-03-01');
});

test('a clock change does not alter a count of days', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
