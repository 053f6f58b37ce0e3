import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { selectIsSessionExpired, selectIsSignedIn, selectUser } from '@/store/session-slice';

import { useAppStore } from './use-store';

/**
 * Returns a function that runs `action` with a session. Without one it opens sign-in over the
 * current screen, which keeps its state, and runs `action` on return unless the visitor gave up.
 * If the session expires while `action` runs, it does the same once more for the same account.
 * `action` handles its own errors.
 */
export function useRequireSignIn(): (action: () => unknown) => Promise<void> {
  const navigation = useNavigation();
  const store = useAppStore();

  return useCallback(
    async (action) => {
      const promptSignIn = () =>
        new Promise<boolean>((resolve) => {
          const unsubscribe = navigation.addListener('focus', () => {
            unsubscribe();
            resolve(selectIsSignedIn(store.getState()));
          });
          navigation.navigate('SignIn');
        });
      const getUserId = () => selectUser(store.getState())?.id;

      if (!selectIsSignedIn(store.getState()) && !(await promptSignIn())) return;
      const userId = getUserId();
      await action();

      if (!selectIsSessionExpired(store.getState())) return;
      if ((await promptSignIn()) && getUserId() === userId) await action();
    },
    [navigation, store],
  );
}
