import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import {
  pressButton,
  readStoredData,
  renderSignedIn,
  stubAccountRoutes,
  typeText,
} from '../support/account-steps';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { device, setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { completeSignIn, createUser, getToken, storeSession } from '../support/session';

const USER = createUser();

beforeEach(stubAccountRoutes);

async function requestCode(email = USER.email) {
  await renderApp('account');
  await pressButton('Sign in');
  await typeText('Email', email);
  await pressButton('Send code');
}

describe('sign-in', () => {
  test('requests the code for the normalised address in the language of the app', async () => {
    await requestCode(' Ana@Example.com ');

    expect(getRequests('POST /auth/code')[0].body).toEqual({ email: USER.email, locale: 'en' });
  });

  test('marks a malformed address without a request', async () => {
    await requestCode('ana@example');

    expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(getRequests('POST /auth/code')).toEqual([]);
  });

  test('says how long a rate limit lasts', async () => {
    const response = createErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', '540');
    stubRoute('POST /auth/code', response);

    await requestCode();

    expect(screen.getByText(/Try again in 9 minutes/)).toBeOnTheScreen();
  });

  test('keeps the address when the mail cannot be sent', async () => {
    stubRoute('POST /auth/code', createErrorResponse(503, 'mail_unavailable'));

    await requestCode();

    expect(screen.getByText(/We couldn't send the email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(USER.email);
  });

  test('empties the boxes after a wrong code', async () => {
    stubRoute('POST /auth/verify', createErrorResponse(400, 'code_incorrect'));
    await requestCode();

    await typeText('Six-digit code', '111 111');

    expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('submits the same code again after a network failure', async () => {
    stubRoute('POST /auth/verify', { token: getToken(USER), user: USER });
    await requestCode();
    act(() => setNetworkConnected(false));
    await typeText('Six-digit code', '123456');
    act(() => setNetworkConnected(true));

    await pressButton('Try again');

    expect(screen.getByText('Ana Puig')).toBeOnTheScreen();
  });

  test('offers a new code after 30 seconds', async () => {
    await requestCode();
    expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();

    await advanceTime(30_000);
    await pressButton('Send a new code');

    expect(getRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('the session', () => {
  test('survives a restart', async () => {
    await renderApp('sign-in');
    await completeSignIn();

    await restartApp('account');

    expect(screen.getByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  });

  test('keeps its token in secure storage only', async () => {
    await renderApp('sign-in');

    await completeSignIn();

    expect([...device.secureItems.values()].join()).toContain(getToken(USER));
    expect(await readStoredData()).not.toContain(getToken(USER));
  });

  test('left in the keychain is removed by a fresh install', async () => {
    await storeSession();
    await AsyncStorage.clear();

    await renderApp('account');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(device.secureItems.size).toBe(0);
  });

  test('opens sign-in on a 401, with the address filled in', async () => {
    await storeSession();
    stubRoute('GET /account', () => createErrorResponse(401, 'unauthorized'));

    await renderApp();

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(USER.email);
  });

  test('does not cover My bookings with sign-in on a 401', async () => {
    await storeSession();
    stubRoute('GET /account', () => createErrorResponse(401, 'unauthorized'));

    await renderApp('bookings');

    expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen();
  });

  test('is revoked on the server at sign-out', async () => {
    await renderSignedIn();

    await pressButton('Sign out');
    await pressButton('Sign out');

    const [request] = getRequests('POST /auth/sign-out');
    expect(request.headers.get('Authorization')).toBe(`Bearer ${getToken(USER)}`);
  });

  test('leaves no private data after a sign-out, even offline', async () => {
    await renderSignedIn();
    act(() => setNetworkConnected(false));

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(device.secureItems.size).toBe(0);
    expect(await readStoredData()).not.toContain(USER.email);
    expect(await AsyncStorage.getItem('persist:favourites')).not.toContain('tramontana');
  });
});
