import { baseApi, REFETCH } from './api/base-api';
import { api, type ProfileUpdate } from './api/generated';
import { syncFavourites } from './favourites-sync';
import { privateDataCleared } from './persistence';
import { profileReceived, selectIsSignedIn, selectUser, sessionStarted } from './session-slice';
import { selectLocale } from './settings-slice';
import { removeToken, saveToken } from './token-storage';
import type { AppThunk } from './types';

/** Keeps the reply, which can hold the token, out of the query cache. */
const UNTRACKED = { track: false };

/** Rejects with an ApiError. */
export function requestSignInCode(email: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const codeRequest = { email, locale: selectLocale(getState()) };
    await dispatch(api.endpoints.requestCode.initiate({ codeRequest }, UNTRACKED)).unwrap();
  };
}

/** Rejects with an ApiError. */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const codeVerification = { email, code, locale: selectLocale(getState()) };
    const { user, token } = await dispatch(
      api.endpoints.verifyCode.initiate({ codeVerification }, UNTRACKED),
    ).unwrap();

    const previousUser = selectUser(getState());
    if (previousUser?.id !== user.id) dispatch(privateDataCleared());
    if (previousUser && previousUser.id !== user.id) dispatch(baseApi.util.resetApiState());
    await dispatch(saveToken({ userId: user.id, token }));
    dispatch(sessionStarted({ user, token }));
  };
}

/** Also succeeds offline: the server session then stays, but its only token is destroyed. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(syncFavourites());
    if (selectIsSignedIn(getState())) {
      await dispatch(api.endpoints.signOut.initiate(undefined, UNTRACKED));
    }
    await dispatch(clearAccountData());
  };
}

/** Rejects with an ApiError. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.deleteAccount.initiate(undefined, UNTRACKED)).unwrap();
    await dispatch(clearAccountData());
  };
}

/** Rejects with an ApiError. */
export function updateProfile(profileUpdate: ProfileUpdate): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const request = api.endpoints.updateAccount.initiate({ profileUpdate }, UNTRACKED);
    dispatch(profileReceived(await dispatch(request).unwrap()));
  };
}

/** Loads the profile, and makes the app's language the language of the account's mail. */
export function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (!selectIsSignedIn(state)) return;
    const locale = selectLocale(state);
    const { data, error } =
      selectUser(state)?.locale === locale
        ? await dispatch(api.endpoints.getAccount.initiate(undefined, REFETCH))
        : await dispatch(api.endpoints.updateAccount.initiate({ profileUpdate: { locale } }));
    if (data && !error) dispatch(profileReceived(data));
  };
}

function clearAccountData(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(privateDataCleared());
    dispatch(baseApi.util.resetApiState());
    return dispatch(removeToken());
  };
}
