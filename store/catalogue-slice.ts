import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { removeUnknownValues } from '@/domain/poi/unknown-values';

import { getErrorCode } from './api/api-error';
import { REFETCH } from './api/base-api';
import { conditionalApi, type Versioned } from './api/conditional-api';
import type { Catalogue } from './api/generated';
import { selectLocale } from './settings-slice';
import type { AppThunk } from './types';

interface CatalogueState {
  content: Catalogue | null;
  etag: string | null;
  /** The error code of the latest refresh; null while one runs and after a success. */
  errorCode: string | null;
}

type State = { catalogue: CatalogueState };

const initialState: CatalogueState = { content: null, etag: null, errorCode: null };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueRequested(state) {
      state.errorCode = null;
    },
    catalogueReceived(state, { payload }: PayloadAction<Versioned<Catalogue>>) {
      // Unchanged records keep their identity, so they neither render nor are stored again.
      state.content = copyWithStructuralSharing(original(state)?.content, payload.content);
      state.etag = payload.etag;
    },
    catalogueFailed(state, action: PayloadAction<string>) {
      state.errorCode = action.payload;
    },
  },
});

const { catalogueFailed, catalogueReceived, catalogueRequested } = catalogueSlice.actions;

/** Drops the ETag with any unknown value, so that a later app version downloads that value again. */
function keepKnownValues({ content, etag }: Versioned<Catalogue>): Versioned<Catalogue> {
  const knownContent = copyWithStructuralSharing(content, removeUnknownValues(content));
  return { content: knownContent, etag: knownContent === content ? etag : null };
}

export function refreshCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const locale = selectLocale(getState());
    const { etag } = getState().catalogue;
    dispatch(catalogueRequested());
    const { data, error } = await dispatch(
      conditionalApi.endpoints.getChangedCatalogue.initiate({ locale, etag }, REFETCH),
    );
    if (locale !== selectLocale(getState())) return;
    if (error) dispatch(catalogueFailed(getErrorCode(error)));
    else if (data) dispatch(catalogueReceived(keepKnownValues(data)));
  };
}

/** A running request may predate the change, and a second one would only join it, so this waits. */
export function refreshChangedCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const args = { locale: selectLocale(getState()), etag: getState().catalogue.etag };
    await dispatch(conditionalApi.util.getRunningQueryThunk('getChangedCatalogue', args));
    await dispatch(refreshCatalogue());
  };
}

const EMPTY_LIST: never[] = [];
const EMPTY_PHOTO_COLORS: Catalogue['photoColors'] = {};

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export const selectCatalogue = (state: State) => state.catalogue.content;
export const selectCatalogueErrorCode = (state: State) => state.catalogue.errorCode;
export const selectParks = (state: State) => selectCatalogue(state)?.parks ?? EMPTY_LIST;
export const selectZones = (state: State) => selectCatalogue(state)?.zones ?? EMPTY_LIST;
export const selectPois = (state: State) => selectCatalogue(state)?.pois ?? EMPTY_LIST;
export const selectHotels = (state: State) => selectCatalogue(state)?.hotels ?? EMPTY_LIST;
export const selectMenus = (state: State) => selectCatalogue(state)?.menus ?? EMPTY_LIST;
export const selectPromotions = (state: State) => selectCatalogue(state)?.promotions ?? EMPTY_LIST;
export const selectNotices = (state: State) => selectCatalogue(state)?.notices ?? EMPTY_LIST;
export const selectPhotoColors = (state: State) =>
  selectCatalogue(state)?.photoColors ?? EMPTY_PHOTO_COLORS;

export const selectParksById = createSelector(selectParks, (parks) => indexById(parks));
export const selectPoisById = createSelector(selectPois, (pois) => indexById(pois));
export const selectHotelsById = createSelector(selectHotels, (hotels) => indexById(hotels));

export const selectPark = (state: State, parkId: string) => selectParksById(state).get(parkId);
export const selectPoi = (state: State, poiId: string) => selectPoisById(state).get(poiId);
export const selectHotel = (state: State, hotelId: string) => selectHotelsById(state).get(hotelId);
