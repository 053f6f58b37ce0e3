import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyChanges, type PendingChanges } from '@/domain/favourites';
import { POI_TYPES } from '@/domain/poi/attributes';

import { selectPois } from './catalogue-slice';

interface FavouritesState {
  /** As confirmed by the server; null before its first reply. */
  poiIds: string[] | null;
  pendingChanges: PendingChanges;
  isSyncing: boolean;
  /** The error code of the latest synchronisation; null while one runs and after a success. */
  errorCode: string | null;
}

export interface FavouriteChange {
  poiId: string;
  isFavourite: boolean;
}

type State = { favourites: FavouritesState };

const initialState: FavouritesState = {
  poiIds: null,
  pendingChanges: {},
  isSyncing: false,
  errorCode: null,
};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    changeQueued(state, { payload }: PayloadAction<FavouriteChange>) {
      state.pendingChanges[payload.poiId] = payload.isFavourite;
    },
    changeConfirmed(state, { payload: { poiId, isFavourite } }: PayloadAction<FavouriteChange>) {
      state.poiIds = applyChanges(state.poiIds ?? [], { [poiId]: isFavourite });
      // The opposite intent may have been queued while the request ran.
      if (state.pendingChanges[poiId] === isFavourite) delete state.pendingChanges[poiId];
    },
    changeRejected(state, { payload }: PayloadAction<FavouriteChange>) {
      delete state.pendingChanges[payload.poiId];
    },
    favouritesReceived(state, action: PayloadAction<string[]>) {
      state.poiIds = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
      state.errorCode = null;
    },
    syncFinished(state, action: PayloadAction<string | null>) {
      state.isSyncing = false;
      state.errorCode = action.payload;
    },
  },
});

export const selectPendingChanges = (state: State) => state.favourites.pendingChanges;
export const selectPendingChangeCount = (state: State) =>
  Object.keys(selectPendingChanges(state)).length;
export const selectAreFavouritesLoaded = (state: State) => state.favourites.poiIds !== null;
export const selectFavouritesErrorCode = (state: State) => state.favourites.errorCode;

/** The confirmed favourites with the pending changes applied. */
export const selectFavouriteIds = createSelector(
  (state: State) => state.favourites.poiIds,
  selectPendingChanges,
  (poiIds, pendingChanges) => new Set(applyChanges(poiIds ?? [], pendingChanges)),
);

export const selectIsFavourite = (state: State, poiId: string) =>
  selectFavouriteIds(state).has(poiId);

/** Rides first and otherwise in catalogue order, so that an undone removal returns to its position. */
export const selectFavouritePois = createSelector(selectPois, selectFavouriteIds, (pois, poiIds) =>
  POI_TYPES.flatMap((type) => pois.filter((poi) => poi.type === type && poiIds.has(poi.id))),
);
