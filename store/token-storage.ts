import { selectUser, sessionStarted } from './session-slice';
import type { AppThunk } from './types';

export const TOKEN_STORAGE_KEY = 'session';

interface StoredToken {
  userId: string;
  token: string;
}

// A failure of secure storage costs a new sign-in after a restart, so it is only reported.

export function saveToken(storedToken: StoredToken): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { crashReporter, secureStorage }) =>
    secureStorage
      .setItem(TOKEN_STORAGE_KEY, JSON.stringify(storedToken))
      .catch(crashReporter.reportError);
}

export function removeToken(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { crashReporter, secureStorage }) =>
    secureStorage.removeItem(TOKEN_STORAGE_KEY).catch(crashReporter.reportError);
}

/** Resumes the session of the persisted user. Run it after rehydration. */
export function restoreToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter, secureStorage }) => {
    try {
      const json = await secureStorage.getItem(TOKEN_STORAGE_KEY);
      if (json === null) return;
      const { userId, token } = JSON.parse(json) as StoredToken;
      const user = selectUser(getState());
      // The iOS keychain outlives an uninstall, but the persisted user does not.
      if (user?.id === userId) dispatch(sessionStarted({ user, token }));
      else await dispatch(removeToken());
    } catch (error) {
      crashReporter.reportError(error);
    }
  };
}
