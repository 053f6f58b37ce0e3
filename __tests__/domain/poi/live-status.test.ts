import { getLiveStatus, getWaitLevel } from '@/domain/poi/live-status';
import { MINUTE_MS } from '@/domain/resort-time';
import type { PoiLive } from '@/store/api/generated';

import { createLive } from '../../support/factories';

const UPDATED_AT = '2027-07-10T09:20:00Z';

function getStatus(
  fields: Partial<PoiLive>,
  { ageMs = 0, hasFeed = true, isOffline = false } = {},
) {
  const live = createLive({ updatedAt: UPDATED_AT, ...fields });
  return getLiveStatus({ hasFeed }, live, Date.parse(UPDATED_AT) + ageMs, isOffline);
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

  it('is stale at once when offline', () => {
    expect(getStatus({}, { isOffline: true })).toMatchObject({ isStale: true, ageMinutes: 0 });
  });

  it('does not go stale without a feed', () => {
    expect(getStatus({}, { hasFeed: false, ageMs: 60 * MINUTE_MS }).isStale).toBe(false);
  });

  it('never gives a negative age', () => {
    expect(getStatus({}, { isOffline: true, ageMs: -MINUTE_MS }).ageMinutes).toBe(0);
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
