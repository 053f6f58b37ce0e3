import { getLiveStatus, getWaitLevel } from '@/domain/poi/live-status';
import { MINUTE_MS } from '@/domain/resort-time';
import type { PoiLive } from '@/store/api/generated';

import { createLive, createPark } from '../../support/factories';

const UPDATED_AT = '2027-07-10T09:20:00Z';

function getStatus(
  fields: Partial<PoiLive>,
  { ageMs = 0, hasFeed = true, isOffline = false, openTime = '10:00' } = {},
) {
  const live = createLive({ updatedAt: UPDATED_AT, ...fields });
  const poi = { hasFeed, openTime, closeTime: '22:00' };
  return getLiveStatus(poi, createPark(), live, Date.parse(UPDATED_AT) + ageMs, isOffline);
}

describe('getLiveStatus', () => {
  it('treats 0 as a wait', () => {
    expect(getStatus({ waitMinutes: 0 }).waitMinutes).toBe(0);
  });

  it.each(['closed', 'temp_closed', 'weather_closed'] as const)(
    'hides the wait when %s',
    (status) => {
      expect(getStatus({ status, waitMinutes: 30 }).waitMinutes).toBeNull();
    },
  );

  it('hides the next performance of a suspended show', () => {
    expect(
      getStatus({ status: 'weather_closed', nextShowTimes: ['16:00'] }).nextShowTime,
    ).toBeNull();
  });

  it.each([
    [40, '12:00'],
    [41, '00:30'],
    [24 * 60, null],
  ])('skips the performances that passed in %d minutes offline', (ageMinutes, expectedTime) => {
    const options = { ageMs: ageMinutes * MINUTE_MS, hasFeed: false, isOffline: true };

    const status = getStatus({ nextShowTimes: ['12:00', '00:30'] }, options);

    expect(status.nextShowTime).toBe(expectedTime);
  });

  it('is fresh at exactly 10 minutes', () => {
    expect(getStatus({}, { ageMs: 10 * MINUTE_MS })).toMatchObject({
      isStale: false,
      ageMinutes: null,
    });
  });

  it('is stale after 10 minutes', () => {
    expect(getStatus({}, { ageMs: 10 * MINUTE_MS + 1 })).toMatchObject({
      isStale: true,
      ageMinutes: 10,
    });
  });

  it('is stale at once when offline, without an age', () => {
    expect(getStatus({}, { isOffline: true })).toMatchObject({ isStale: true, ageMinutes: null });
  });

  it('does not go stale without a feed', () => {
    expect(getStatus({}, { hasFeed: false, ageMs: 60 * MINUTE_MS }).isStale).toBe(false);
  });

  it('gives the opening time of a POI that opens later today', () => {
    expect(getStatus({ status: 'closed' }, { openTime: '12:30' }).openTime).toBe('12:30');
  });

  it('gives no opening time once it has passed', () => {
    expect(getStatus({ status: 'closed' }, { openTime: '11:00' }).openTime).toBeNull();
  });

  it('gives no opening time during a weather closure', () => {
    expect(getStatus({ status: 'weather_closed' }, { openTime: '12:30' }).openTime).toBeNull();
  });
});

it.each([
  [20, 'short'],
  [21, 'medium'],
  [45, 'medium'],
  [46, 'long'],
])('classifies a wait of %i minutes as %s', (waitMinutes, expectedLevel) => {
  expect(getWaitLevel(waitMinutes)).toBe(expectedLevel);
});
