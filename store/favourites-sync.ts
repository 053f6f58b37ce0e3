import { type ApiError, getErrorCode } from './api/api-error';
import { REFETCH } from './api/base-api';
import { api } from './api/generated';
import { selectIsOffline } from './connectivity-slice';
import {
  type FavouriteChange,
  favouritesSlice,
  selectPendingChangeCount,
  selectPendingChanges,
} from './favourites-slice';
import { selectIsSignedIn, selectUser } from './session-slice';
import type { AppThunk } from './types';

const { actions } = favouritesSlice;

/** The POI no longer exists, so a retry cannot succeed. */
const PERMANENT_FAILURE_STATUSES = [404, 422];

/** Applies `change` at once and sends it when possible. */
export function changeFavourite(change: FavouriteChange): AppThunk {
  return (dispatch, getState) => {
    if (selectUser(getState()) === null) return;
    dispatch(actions.changeQueued(change));
    void dispatch(syncFavourites());
  };
}

/** Sends the queue one request at a time, then loads the changes made on other devices. */
export function syncFavourites(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (!selectIsSignedIn(state) || selectIsOffline(state) || state.favourites.isSyncing) return;

    dispatch(actions.syncStarted());
    let errorCode = null;
    try {
      do {
        await dispatch(sendPendingChanges());
        const favourites = await dispatch(
          api.endpoints.listFavourites.initiate(undefined, REFETCH),
        ).unwrap();
        dispatch(actions.favouritesReceived(favourites.map(({ poiId }) => poiId)));
      } while (selectPendingChangeCount(getState()) > 0);
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    const isSameAccount = selectUser(getState())?.id === selectUser(state)?.id;
    if (isSameAccount) dispatch(actions.syncFinished(errorCode));
  };
}

function sendPendingChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const poiId of Object.keys(selectPendingChanges(getState()))) {
      // Read per request, because the intent can change while an earlier request runs.
      const isFavourite = selectPendingChanges(getState())[poiId];
      if (isFavourite === undefined) continue;
      const endpoint = isFavourite ? api.endpoints.addFavourite : api.endpoints.removeFavourite;
      try {
        await dispatch(endpoint.initiate({ poiId }, { track: false })).unwrap();
        dispatch(actions.changeConfirmed({ poiId, isFavourite }));
      } catch (error) {
        if (!PERMANENT_FAILURE_STATUSES.includes((error as ApiError).status ?? 0)) throw error;
        dispatch(actions.changeRejected({ poiId, isFavourite }));
      }
    }
  };
}
