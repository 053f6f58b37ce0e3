import { groupPoisByType, sortPois, sortPoisByName } from '@/domain/poi/sorting';
import type { Poi } from '@/store/api/generated';

import { createLive, createPoi } from '../../support/factories';

const POIS = ['a', 'b', 'c', 'd'].map((id) => createPoi({ id, isHeadline: id === 'c' }));

const listIds = (pois: Poi[]) => pois.map((poi) => poi.id);

it('sorts names regardless of accents and case', () => {
  const pois = ['Zorro', 'Águila', 'barca'].map((name) => createPoi({ id: name, name }));

  expect(listIds(sortPoisByName(pois))).toEqual(['Águila', 'barca', 'Zorro']);
});

it('puts headline rides first in the featured order', () => {
  expect(listIds(sortPois(POIS, 'featured', {}, null))).toEqual(['c', 'a', 'b', 'd']);
});

it('sorts by wait, then open without a wait, then not open', () => {
  const liveByPoiId = {
    a: createLive({ status: 'temp_closed', waitMinutes: 5 }),
    b: createLive({ waitMinutes: null }),
    c: createLive({ waitMinutes: 30 }),
    d: createLive({ waitMinutes: 0 }),
  };

  expect(listIds(sortPois(POIS, 'wait', liveByPoiId, null))).toEqual(['d', 'c', 'b', 'a']);
});

it('sorts shows by their next performance in the wait order', () => {
  const liveByPoiId = {
    a: createLive({ waitMinutes: null, nextShowTimes: ['15:30'] }),
    b: createLive({ waitMinutes: null, nextShowTimes: ['12:30', '18:00'] }),
  };

  expect(listIds(sortPois(POIS, 'wait', liveByPoiId, null))).toEqual(['b', 'a', 'c', 'd']);
});

it('sorts a performance after midnight behind one in the evening', () => {
  const liveByPoiId = {
    a: createLive({ waitMinutes: null, nextShowTimes: ['00:15'] }),
    b: createLive({ waitMinutes: null, nextShowTimes: ['23:30'] }),
  };

  expect(listIds(sortPois(POIS, 'wait', liveByPoiId, null))).toEqual(['b', 'a', 'c', 'd']);
});

it('sorts by distance, with unknown distances last', () => {
  const walkMetresByPoiId = new Map([
    ['b', 300],
    ['d', 20],
  ]);

  expect(listIds(sortPois(POIS, 'distance', {}, walkMetresByPoiId))).toEqual(['d', 'b', 'a', 'c']);
});

it('groups by type in display order and omits empty groups', () => {
  const shop = createPoi({ type: 'shop' });
  const ride = createPoi();

  expect(groupPoisByType([shop, ride])).toEqual([
    { type: 'attraction', pois: [ride] },
    ride,
    { type: 'shop', pois: [shop] },
    shop,
  ]);
});
