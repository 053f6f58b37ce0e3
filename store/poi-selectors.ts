import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getServiceDate, parseServiceTime } from '@/domain/itinerary/service-day';
import { filterPois, type LiveByPoiId, type PoiFilters } from '@/domain/poi/filters';
import { getLiveStatus, listUpcomingShowTimes, type LiveStatus } from '@/domain/poi/live-status';
import { hasOpenedSince } from '@/domain/poi/park-hours';
import {
  groupPoisByType,
  sortPois,
  sortPoisByDistance,
  sortPoisByKey,
  sortPoisByName,
} from '@/domain/poi/sorting';

import type { Park, Poi } from './api/generated';
import {
  selectNotices,
  selectPark,
  selectParks,
  selectPois,
  selectPromotions,
} from './catalogue-slice';
import { selectNow, selectToday } from './clock-slice';
import { selectIsOffline } from './connectivity-slice';
import { selectFilters, selectSortOrder } from './filters-slice';
import { selectLiveByPoiId, selectLiveReceivedAt, selectPoiLive } from './live-slice';
import { selectWalkMetresByPoiId } from './map-selectors';
import { selectParty } from './party-slice';
import type { RootState } from './types';

/** Replaces the live data in selectors that ignore it, so that a wait change recomputes nothing. */
const NO_LIVE_DATA: LiveByPoiId = {};

/** Keeps the previous array while a recomputation yields the same elements. */
const STABLE_ARRAY_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** The chosen park, or the first one until the visitor chooses. */
export function selectCurrentPark(state: RootState): Park | undefined {
  return selectPark(state, state.filters.parkId ?? '') ?? selectParks(state)[0];
}

export function selectLiveStatus(state: RootState, poi: Poi): LiveStatus | null {
  const live = selectPoiLive(state, poi.id);
  const park = selectPark(state, poi.parkId ?? '');
  if (!live) return null;
  const now = selectNow(state);
  const status = getLiveStatus(poi, park, live, now, selectIsOffline(state));
  // A "closed" that was stored before today's opening says nothing about the present.
  const isOutdated =
    status.status === 'closed' &&
    status.nextShowTime === null &&
    hasOpenedSince(poi, park, selectLiveReceivedAt(state) ?? now, now);
  return isOutdated ? null : status;
}

/** Undefined without live data of the current service day. */
export function selectRemainingShowTimes(state: RootState, poiId: string): string[] | undefined {
  const live = selectPoiLive(state, poiId);
  const now = selectNow(state);
  const isCurrentDay = getServiceDate(selectLiveReceivedAt(state) ?? now) === getServiceDate(now);
  return live && isCurrentDay
    ? listUpcomingShowTimes(live, now, selectIsOffline(state))
    : undefined;
}

const selectPoisByName = createSelector(selectPois, sortPoisByName);

const selectPoisMatching = createSelector(
  [
    selectPoisByName,
    (_state: RootState, filters: PoiFilters) => filters,
    (state: RootState, filters: PoiFilters) =>
      filters.isOpenNow ? selectLiveByPoiId(state) : NO_LIVE_DATA,
    (state: RootState) => selectParty(state),
  ],
  filterPois,
  STABLE_ARRAY_OPTIONS,
);

/** The POIs of the whole resort that match the filters, by name. */
export function selectFilteredPois(state: RootState): Poi[] {
  return selectPoisMatching(state, selectFilters(state));
}

export function selectMatchCount(
  state: RootState,
  filters: PoiFilters,
  parkId: string | undefined,
): number {
  return selectPoisMatching(state, filters).filter(
    (poi) => parkId === undefined || poi.parkId === parkId,
  ).length;
}

export const selectFilteredParkPois = createSelector(
  [selectFilteredPois, selectCurrentPark],
  (pois, park) => pois.filter((poi) => poi.parkId === park?.id),
  STABLE_ARRAY_OPTIONS,
);

const selectSortedParkPois = createSelector(
  [
    selectFilteredParkPois,
    selectSortOrder,
    (state: RootState) =>
      selectSortOrder(state) === 'wait' ? selectLiveByPoiId(state) : NO_LIVE_DATA,
    (state: RootState) =>
      selectSortOrder(state) === 'distance' ? selectWalkMetresByPoiId(state) : null,
  ],
  sortPois,
  STABLE_ARRAY_OPTIONS,
);

export const selectExploreItems = createSelector(selectSortedParkPois, groupPoisByType);

/** Every POI in the order that breaks ties between search results: nearest, else the current park's. */
export const selectSearchCandidates = createSelector(
  [selectPoisByName, selectCurrentPark, selectWalkMetresByPoiId],
  (pois, park, walkMetresByPoiId) =>
    walkMetresByPoiId
      ? sortPoisByDistance(pois, walkMetresByPoiId)
      : sortPoisByKey(pois, (poi) => (poi.parkId === park?.id ? 0 : 1)),
  STABLE_ARRAY_OPTIONS,
);

export const selectHeadlineRides = createSelector(selectPois, (pois) =>
  pois.filter((poi) => poi.type === 'attraction' && poi.isHeadline),
);

export const selectShows = createSelector(selectPoisByName, (pois) =>
  pois.filter((poi) => poi.type === 'show'),
);

/** Shows with a performance still to come, soonest first. */
export const selectUpcomingShows = createSelector(
  [selectShows, selectLiveByPoiId, selectNow, selectIsOffline],
  (shows, liveByPoiId, now, isOffline) => {
    const getNextTime = (show: Poi): string => {
      const live = liveByPoiId[show.id];
      return (live && listUpcomingShowTimes(live, now, isOffline)[0]) ?? '';
    };
    return sortPoisByKey(shows.filter(getNextTime), (show) => parseServiceTime(getNextTime(show)));
  },
  STABLE_ARRAY_OPTIONS,
);

// A cached catalogue can outlive its promotions and notices.
export const selectActivePromotions = createSelector(
  [selectPromotions, selectToday],
  (promotions, today) => promotions.filter((promotion) => promotion.validTo >= today),
);

export const selectActiveNotices = createSelector(
  [selectNotices, selectNow],
  (notices, now) => notices.filter((notice) => Date.parse(notice.expiresAt) > now),
  STABLE_ARRAY_OPTIONS,
);
