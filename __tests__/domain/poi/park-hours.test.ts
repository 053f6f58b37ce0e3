import { getParkSchedule, getPoiHours, hasOpenedSince } from '@/domain/poi/park-hours';
import { getResortTimestamp, parseTime } from '@/domain/resort-time';

import { createPark, TODAY, TOMORROW } from '../../support/factories';

function getTimestamp(time: string, date = TODAY) {
  return getResortTimestamp(date, parseTime(time));
}

describe('getParkSchedule', () => {
  it.each([
    ['09:59', 'before_opening'],
    ['10:00', 'open'],
    ['23:00', 'after_closing'],
  ])('at %s is %s', (time, expectedPhase) => {
    expect(getParkSchedule(createPark(), getTimestamp(time)).phase).toBe(expectedPhase);
  });

  it('is closed on a date without hours', () => {
    expect(getParkSchedule(createPark({ dateOpen: [TOMORROW] }), getTimestamp('12:00')).phase).toBe(
      'closed_all_day',
    );
  });

  it("stays open after midnight on the previous date's hours", () => {
    const park = createPark({ closeTime: '01:00', dateOpen: [TODAY] });

    expect(getParkSchedule(park, getTimestamp('00:30', TOMORROW))).toMatchObject({
      phase: 'open',
      hours: { date: TODAY },
    });
  });
});

describe('getPoiHours', () => {
  const now = getTimestamp('12:00');
  const eveningHours = { openTime: '19:00', closeTime: '01:00' };

  it("follows the park's hours by default", () => {
    expect(getPoiHours({ openTime: null, closeTime: null }, createPark(), now)).toMatchObject({
      openTime: '10:00',
      closeTime: '23:00',
    });
  });

  it("limits own hours to the park's", () => {
    expect(getPoiHours(eveningHours, createPark(), now)).toEqual({
      openTime: '19:00',
      closeTime: '23:00',
    });
  });

  it('has none when the park closes before the POI opens', () => {
    expect(getPoiHours(eveningHours, createPark({ closeTime: '18:00' }), now)).toBeNull();
  });

  it('uses own hours outside the parks', () => {
    expect(getPoiHours(eveningHours, undefined, now)).toEqual(eveningHours);
  });
});

it.each([
  ['09:00', '09:59', false],
  ['09:00', '10:00', true],
  ['10:00', '12:00', false],
  ['09:00', '23:00', false],
])('hasOpenedSince %s at %s is %s', (sinceTime, time, expected) => {
  const poi = { openTime: null, closeTime: null };

  expect(hasOpenedSince(poi, createPark(), getTimestamp(sinceTime), getTimestamp(time))).toBe(
    expected,
  );
});
