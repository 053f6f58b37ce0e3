import { createSlice } from '@reduxjs/toolkit';

import type { UserProfile } from './api/generated';

export interface SessionState {
  /** Stays after the session expires, so that the account's tickets still open. */
  user: UserProfile | null;
  /** Kept in secure storage, never in the persisted state. */
  token: string | null;
}

const initialState: SessionState = { user: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionExpired(state) {
      state.token = null;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.token !== null,
  },
});

export const { sessionExpired } = sessionSlice.actions;
export const { selectIsSignedIn, selectUser } = sessionSlice.selectors;
