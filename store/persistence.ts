import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  persistReducer,
  REHYDRATE,
  type Storage,
} from 'redux-persist';

/** Resets every slice persisted with `isPrivate`, in memory and in storage. */
export const privateDataCleared = createAction('privateDataCleared');

interface PersistOptions<State> {
  /** The fields to store; the others start from their initial values. */
  keys: (keyof State & string)[];
  /** Migration N converts version N - 1 to N. The first format is version 1. */
  migrations?: MigrationManifest;
  /** AsyncStorage by default. */
  storage?: Storage;
  /** The slice belongs to the signed-in account. */
  isPrivate?: boolean;
  /**
   * Whether `state` may replace a stored value that could not be read.
   * By default it may once any of `keys` has changed.
   */
  canReplaceUnreadable?: (state: State) => boolean;
}

/**
 * Persists `slice` under its own storage key. redux-persist would overwrite a value that it
 * failed to read or migrate with the empty state; here that value stays until there is content.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState(): State },
  options: PersistOptions<State>,
): Reducer<State> {
  const { keys, migrations = {}, storage = AsyncStorage, isPrivate = false } = options;
  const initialState = slice.getInitialState();
  const canReplace =
    options.canReplaceUnreadable ??
    ((state) => keys.some((key) => state[key] !== initialState[key]));
  let isProtected = false;

  const protectedStorage: Storage = {
    getItem: (key) => storage.getItem(key),
    setItem: async (key, value) => (isProtected ? undefined : storage.setItem(key, value)),
    removeItem: (key) => storage.removeItem(key),
  };

  const reducer: Reducer<State> = (state, action) => {
    if (isPrivate && privateDataCleared.match(action)) {
      if (isProtected) void storage.removeItem(`persist:${slice.name}`);
      isProtected = false;
      return initialState;
    }
    if (action.type === REHYDRATE && action.key === slice.name && action.err) isProtected = true;
    const nextState = slice.reducer(state, action);
    if (isProtected && canReplace(nextState)) isProtected = false;
    return nextState;
  };

  const persistedReducer = persistReducer(
    {
      key: slice.name,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      whitelist: keys,
      storage: protectedStorage,
      // A timeout would start the app with the empty state while a slow read is still running.
      timeout: 0,
    },
    reducer,
  );
  return persistedReducer as Reducer<State>;
}
