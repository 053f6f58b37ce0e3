import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { stubRoute } from './fake-api';
import { advanceTime, renderApp } from './render-app';
import { storeSession } from './session';
import { stubResort } from './stub-resort';

export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(500);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}

export async function renderSignedIn() {
  await storeSession();
  await renderApp('account');
}

export async function readStoredData() {
  await advanceTime(100);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** A resort that sends sign-in codes, and an account with one favourite. */
export function stubAccountRoutes() {
  stubResort();
  stubRoute('POST /auth/code', null);
  stubRoute('GET /favourites', [{ poiId: 'tramontana' }]);
}
