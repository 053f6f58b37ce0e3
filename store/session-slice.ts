import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SignInResult, UserProfile } from './api/generated';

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
    sessionStarted(state, action: PayloadAction<SignInResult>) {
      state.user = action.payload.user;
      state.token = action.payload.token;
    },
    sessionExpired(state) {
      state.token = null;
    },
    profileReceived(state, action: PayloadAction<UserProfile>) {
      if (state.user?.id === action.payload.id) state.user = action.payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsSessionExpired: (state) => state.user !== null && state.token === null,
  },
});

export const { profileReceived, sessionExpired, sessionStarted } = sessionSlice.actions;
export const { selectIsSessionExpired, selectIsSignedIn, selectUser } = sessionSlice.selectors;
