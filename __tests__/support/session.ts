import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { UserProfile } from '@/store/api/generated';
import { TOKEN_STORAGE_KEY } from '@/store/token-storage';

import { stubRoute } from './fake-api';
import { device } from './native-modules/device';
import { advanceTime } from './render-app';

export function createUser(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: 'ana',
    authSubject: 'ana-subject',
    email: 'ana@example.com',
    displayName: 'Ana Puig',
    phone: null,
    locale: 'en',
    createdAt: '2027-01-01T10:00:00Z',
    ...overrides,
  };
}

export const getToken = (user: UserProfile) => `token-of-${user.id}`;

/** Call before `renderApp` to start the app signed in as `user`. */
export async function storeSession(user = createUser()) {
  const storedSlice = { user: JSON.stringify(user), _persist: JSON.stringify({ version: 1 }) };
  await AsyncStorage.setItem('persist:session', JSON.stringify(storedSlice));
  const storedToken = { userId: user.id, token: getToken(user) };
  device.secureItems.set(TOKEN_STORAGE_KEY, JSON.stringify(storedToken));
  stubRoute('GET /account', user);
}

/** Completes the open sign-in screen as `user`. */
export async function completeSignIn(user = createUser()) {
  stubRoute('POST /auth/code', null);
  stubRoute('POST /auth/verify', { token: getToken(user), user });
  stubRoute('GET /account', user);
  fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
  // The first step closes the screen, and the second runs the action that was waiting for it.
  await advanceTime(100);
  await advanceTime(100);
}
