import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Allergen } from '@/domain/poi/attributes';
import { EMPTY_FILTERS, type PoiFilters } from '@/domain/poi/filters';
import type { SortOrder } from '@/domain/poi/sorting';

/** Shared by Explore, Map and AR. */
interface FiltersState {
  /** Null until the visitor chooses a park. */
  parkId: string | null;
  criteria: PoiFilters;
  sortOrder: SortOrder;
  /** Applies to every menu, and is the only persisted field. */
  excludedAllergens: Allergen[];
}

const initialState: FiltersState = {
  parkId: null,
  criteria: EMPTY_FILTERS,
  sortOrder: 'featured',
  excludedAllergens: [],
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    parkSelected(state, action: PayloadAction<string>) {
      state.parkId = action.payload;
    },
    filtersChanged(state, action: PayloadAction<PoiFilters>) {
      state.criteria = action.payload;
    },
    sortOrderChanged(state, action: PayloadAction<SortOrder>) {
      state.sortOrder = action.payload;
    },
    excludedAllergensChanged(state, action: PayloadAction<Allergen[]>) {
      state.excludedAllergens = action.payload;
    },
  },
  selectors: {
    selectFilters: (state) => state.criteria,
    selectSortOrder: (state) => state.sortOrder,
    selectExcludedAllergens: (state) => state.excludedAllergens,
  },
});

export const { excludedAllergensChanged, filtersChanged, parkSelected, sortOrderChanged } =
  filtersSlice.actions;
export const { selectExcludedAllergens, selectFilters, selectSortOrder } = filtersSlice.selectors;
