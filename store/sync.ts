import { refreshProfile } from './account-thunks';
import { REFETCH } from './api/base-api';
import { api } from './api/generated';
import { refreshBookings } from './bookings-sync';
import { refreshCatalogue } from './catalogue-slice';
import { syncFavourites } from './favourites-sync';
import { refreshLiveData } from './live-updates';
import { refreshMap } from './map-slice';
import type { AppThunk } from './types';

/** Refreshes everything that the app keeps for offline use. */
export function syncWithServer(): AppThunk {
  return (dispatch) => {
    // Its reply is never cached, so it sets the clock offset.
    void dispatch(api.endpoints.getHealth.initiate(undefined, REFETCH));
    void dispatch(refreshCatalogue());
    void dispatch(refreshLiveData());
    void dispatch(refreshProfile());
    void dispatch(refreshBookings());
    void dispatch(syncFavourites());
    void dispatch(refreshMap());
  };
}
