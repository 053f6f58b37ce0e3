import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from './api/base-api';
import { bookingsSlice } from './bookings-slice';
import { catalogueSlice } from './catalogue-slice';
import { chunkedStorage } from './chunked-storage';
import { clockSlice } from './clock-slice';
import { connectivitySlice } from './connectivity-slice';
import { favouritesSlice } from './favourites-slice';
import { filtersSlice } from './filters-slice';
import { forecastSlice } from './forecast-slice';
import { itinerarySlice } from './itinerary-slice';
import { liveSlice } from './live-slice';
import { locationSlice } from './location-slice';
import { mapSlice } from './map-slice';
import { notificationsMigrations, notificationsSlice } from './notifications-slice';
import { parkingSlice } from './parking-slice';
import { partySlice } from './party-slice';
import { paymentSlice } from './payment-slice';
import { persistSlice } from './persistence';
import { sessionSlice } from './session-slice';
import { settingsSlice } from './settings-slice';
import { transportSlice } from './transport-slice';

/** A persisted reducer holds its write queue, so each store needs its own. */
export function createRootReducer() {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    bookings: persistSlice(bookingsSlice, {
      keys: ['lists', 'hasLoaded'],
      isPrivate: true,
      canReplaceUnreadable: (state) => state.hasLoaded,
    }),
    payment: paymentSlice.reducer,
    catalogue: persistSlice(catalogueSlice, { keys: ['content', 'etag'], storage: chunkedStorage }),
    clock: persistSlice(clockSlice, { keys: ['offsetMs'] }),
    connectivity: connectivitySlice.reducer,
    filters: persistSlice(filtersSlice, { keys: ['excludedAllergens'] }),
    itinerary: persistSlice(itinerarySlice, { keys: ['byDate'] }),
    live: persistSlice(liveSlice, { keys: ['byPoiId', 'receivedAt'] }),
    forecast: persistSlice(forecastSlice, { keys: ['forecasts'] }),
    notifications: persistSlice(notificationsSlice, {
      keys: ['hasPrompted', 'hasOpenedExactAlarmSettings', 'leadMinutesByKey'],
      migrations: notificationsMigrations,
    }),
    party: persistSlice(partySlice, { keys: ['members'] }),
    location: locationSlice.reducer,
    map: persistSlice(mapSlice, { keys: ['content', 'etag'], storage: chunkedStorage }),
    parking: persistSlice(parkingSlice, { keys: ['spot'] }),
    favourites: persistSlice(favouritesSlice, {
      keys: ['poiIds', 'pendingChanges'],
      isPrivate: true,
    }),
    session: persistSlice(sessionSlice, { keys: ['user'], isPrivate: true }),
    settings: persistSlice(settingsSlice, { keys: ['chosenLocale', 'reminders'] }),
    transport: persistSlice(transportSlice, { keys: ['origin', 'partySize', 'hasCar', 'options'] }),
  });
}
