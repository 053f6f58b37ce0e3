import { getExpectedWait } from '@/domain/forecast';
import { findBestTime, getChartDate, listHourlyWaits } from '@/domain/wait-chart';

import { createPark } from '../support/factories';

const BEFORE_OPENING = 8 * 60;

function createForecast(waitMinutes: number[], startMinute = 600) {
  return { poiId: 'tramontana', startMinute, waitMinutes };
}

/** One wait per hour from 10:00. */
function createHours(hourlyWaits: number[], nowMinute: number) {
  const forecast = createForecast(hourlyWaits.flatMap((wait) => Array(4).fill(wait)));
  return listHourlyWaits(forecast, nowMinute);
}

test.each([
  [0, 10],
  [629, 20],
  [1400, 30],
])('the expected wait at minute %i is %i', (minute, expectedWait) => {
  expect(getExpectedWait(createForecast([10, 20, 30]), minute)).toBe(expectedWait);
});

test('intervals are averaged by clock hour, also when the ride opens at half past', () => {
  expect(listHourlyWaits(createForecast([10, 20, 40], 630), BEFORE_OPENING)).toEqual([
    { startMinute: 630, endMinute: 660, waitMinutes: 15, phase: 'upcoming' },
    { startMinute: 660, endMinute: 675, waitMinutes: 40, phase: 'upcoming' },
  ]);
});

test('the current hour shows the current wait', () => {
  const [hour] = listHourlyWaits(createForecast([10, 55, 20, 20]), 620);

  expect(hour).toMatchObject({ phase: 'current', waitMinutes: 55 });
});

describe('best time', () => {
  test.each([
    ['after', [50, 60, 20, 15], 610, 720, 840],
    ['between', [50, 15, 20, 60], 610, 660, 780],
    ['now', [15, 20, 50, 60], 610, 600, 720],
    ['before', [15, 20, 50, 60], BEFORE_OPENING, 600, 720],
  ])('is "%s" for the waits %j', (kind, waits, nowMinute, startMinute, endMinute) => {
    const bestTime = findBestTime(createHours(waits, nowMinute), true);

    expect(bestTime).toMatchObject({ kind, startMinute, endMinute, shortestWaitMinutes: 15 });
  });

  test('is any time when the wait hardly changes', () => {
    expect(findBestTime(createHours([5, 8, 6], 610), true)?.kind).toBe('any');
  });

  test('is now when a later hour is hardly shorter', () => {
    expect(findBestTime(createHours([65, 110, 61], 610), true)?.kind).toBe('now');
  });

  test('is never in the past', () => {
    expect(findBestTime(createHours([5, 60, 30], 670), true)?.startMinute).toBe(720);
  });

  test('is not now while the ride is closed', () => {
    expect(findBestTime(createHours([5, 20, 60], 610), false)?.startMinute).toBe(660);
  });

  test('does not exist after the last hour', () => {
    expect(findBestTime(createHours([5, 20], 720), true)).toBeNull();
  });
});

describe('chart date', () => {
  const park = createPark({ dateOpen: ['2027-07-10', '2027-07-13'], closeTime: '01:00' });

  test.each([
    ['2027-07-10T08:00+02:00', '2027-07-10'],
    ['2027-07-11T00:30+02:00', '2027-07-10'],
    ['2027-07-11T12:00+02:00', '2027-07-13'],
    ['2027-07-14T12:00+02:00', undefined],
  ])('at %s is %s', (now, expectedDate) => {
    expect(getChartDate(park, Date.parse(now))).toBe(expectedDate);
  });
});
