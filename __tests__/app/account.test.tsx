import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressButton,
  readStoredData,
  renderSignedIn,
  stubAccountRoutes,
  typeText,
} from '../support/account-steps';
import { createCatalogue, createPoi } from '../support/factories';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { device } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { completeSignIn, createUser } from '../support/session';
import { stubResort } from '../support/stub-resort';

const USER = createUser();

beforeEach(stubAccountRoutes);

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

  test('says that it needs a new sign-in once the session has expired', async () => {
    stubRoute('GET /account/deletion-preview', createErrorResponse(401, 'unauthorized'));
    await renderSignedIn();
    await pressButton('Delete account');

    await pressButton('Back');

    expect(screen.getByText(/Sign in to delete your account/)).toBeOnTheScreen();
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
