import { persistStore } from 'redux-persist';

import { restoreToken } from './token-storage';
import type { AppStore } from './types';

/** Loads what the phone has stored. The app renders once this resolves. */
export async function restoreState(store: AppStore): Promise<void> {
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  await store.dispatch(restoreToken());
}
