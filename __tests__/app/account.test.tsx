import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCatalogue, createPoi } from '../support/factories';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { device, setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { completeSignIn, createUser, getToken, storeSession } from '../support/session';
import { stubResort } from '../support/stub-resort';

const USER = createUser();

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(500);
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}

async function requestCode(email = USER.email) {
  await renderApp('account');
  await pressButton('Sign in');
  await typeText('Email', email);
  await pressButton('Send code');
}

async function renderSignedIn() {
  await storeSession();
  await renderApp('account');
}

async function readStoredData() {
  await advanceTime(100);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => {
  stubResort();
  stubRoute('POST /auth/code', null);
  stubRoute('GET /favourites', [{ poiId: 'tramontana' }]);
});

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

describe('the profile', () => {
  const acceptChanges = ({ body }) => ({ ...USER, ...body });

  async function editName(name: string) {
    await renderSignedIn();
    await pressButton('Edit profile');
    await typeText('Name', name);
  }

  test('shows a saved name in Account', async () => {
    stubRoute('PATCH /account', acceptChanges);
    await editName('Anna Puig');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Anna Puig' })).toBeOnTheScreen();
  });

  test('marks an invalid phone number without a request', async () => {
    await editName('Anna Puig');
    await typeText('Phone (optional)', '12');

    await pressButton('Save');

    expect(screen.getByText(/Enter a phone number like/)).toBeOnTheScreen();
    expect(getRequests('PATCH /account')).toEqual([]);
  });

  test('asks before discarding what was typed', async () => {
    await editName('Anna Puig');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna Puig');
  });

  test('is saved as typed after the sign-in that a 401 opens', async () => {
    stubRoute('PATCH /account', () => createErrorResponse(401, 'unauthorized'));
    await editName('Anna Puig');
    await pressButton('Save');
    stubRoute('PATCH /account', acceptChanges);

    await completeSignIn();

    const savedNames = getRequests('PATCH /account').map(({ body }) => body.displayName);
    expect(savedNames).toEqual(['Anna Puig', 'Anna Puig']);
  });
});

describe('settings', () => {
  async function chooseCatalan() {
    await pressButton(/Language/);
    fireEvent.press(screen.getByRole('radio', { name: 'Català' }));
    await advanceTime(500);
  }

  test('a language applies at once when signed out', async () => {
    await renderApp('account');

    await chooseCatalan();

    expect(screen.getByRole('heading', { name: 'Compte' })).toBeOnTheScreen();
  });

  test("a language becomes the language of the account's mail", async () => {
    await renderSignedIn();

    await chooseCatalan();

    expect(getRequests('PATCH /account')[0].body).toEqual({ locale: 'ca' });
  });

  test('a reminder that is switched off stays off after a restart', async () => {
    await renderApp('account');
    await pressButton('Notifications');
    fireEvent(screen.getByLabelText('Show reminders'), 'valueChange', false);

    await restartApp('account');
    await pressButton('Notifications');

    expect(screen.getByLabelText('Show reminders')).not.toBeChecked();
    expect(screen.getByLabelText('Table reminders')).toBeChecked();
  });

  test('Help shows the phone number and the lost-child point offline', async () => {
    const resort = { ...createCatalogue().resort, lostChildPoiId: 'meeting-point' };
    stubResort({ resort, pois: [createPoi({ id: 'meeting-point', type: 'service' })] });
    await renderApp();
    device.isConnected = false;

    await restartApp('help');

    expect(screen.getByText(resort.phone)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Lost-child point/ })).toHaveTextContent(
      /Cabo Norte/,
    );
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    stubRoute('GET /account/deletion-preview', []);
    await renderSignedIn();
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  test('first lists what happens to each upcoming booking', async () => {
    const booking = { name: 'Marvento Park', startsOn: '2027-07-11', refundCents: 0 };
    stubRoute('GET /account/deletion-preview', [
      { ...booking, kind: 'tickets', reference: 'A', outcome: 'refunded', refundCents: 9800 },
      { ...booking, kind: 'hotel', reference: '7KQ2M-X9HD4', outcome: 'kept' },
    ]);
    await renderSignedIn();

    await pressButton('Delete account');

    expect(screen.getByText('Will be cancelled, with €98.00 refunded')).toBeOnTheScreen();
    expect(screen.getByText(/Stays valid.*7KQ2M-X9HD4/)).toBeOnTheScreen();
  });

  test('is not offered while the bookings cannot be listed', async () => {
    stubRoute('GET /account/deletion-preview', createErrorResponse(500, 'internal_error'));
    await renderSignedIn();

    await pressButton('Delete account');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).not.toBeOnTheScreen();
  });

  test('returns to a signed-out Account with no private data', async () => {
    stubRoute('DELETE /account', null);

    await confirmDeletion();

    expect(screen.getByRole('heading', { name: 'Welcome to Marvento' })).toBeOnTheScreen();
    expect(await readStoredData()).not.toContain(USER.email);
  });

  test('keeps the session when the server fails', async () => {
    stubRoute('DELETE /account', createErrorResponse(500, 'internal_error'));

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeEnabled();
    expect(device.secureItems.size).toBe(1);
  });
});
