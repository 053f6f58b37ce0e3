import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createPushService } from '@/services/push';

import { createOrder } from '../support/booking-factories';
import { createTableBooking } from '../support/dining-factories';
import { createLive, createPoi, TOMORROW } from '../support/factories';
import { sendLiveMessage } from '../support/fake-web-socket';
import { createPlan, submitPlan } from '../support/itinerary-steps';
import { listScheduledNotifications } from '../support/native-modules/notifications';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { storeSession } from '../support/session';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';

// On one line from the entrance, so the best order is Tramontana, Abismo, Galerna.
const POIS = [
  createPoi({ id: 'tramontana', name: 'Tramontana', lat: 41.1, minHeightCm: 140 }),
  createPoi({ id: 'abismo', name: 'Abismo', lat: 41.102 }),
  createPoi({ id: 'la-barca', name: 'La Barca', type: 'restaurant' }),
  createPoi({ id: 'galerna', name: 'Galerna', lat: 41.104 }),
  createPoi({
    id: 'circo',
    name: 'Circo',
    type: 'show',
    showTimes: ['17:00'],
    durationMinutes: 30,
  }),
];

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

async function setArrivalHour(hour: number) {
  await press('button', /^Arriving/);
  fireEvent(screen.getByLabelText('Arriving'), 'valueChange', {}, new Date(2001, 0, 15, hour));
}

const getNextStop = () => screen.getByTestId('next-stop-name');

beforeEach(() => {
  stubResort({ pois: POIS }, [
    createLive({ poiId: 'circo', waitMinutes: null, nextShowTimes: ['17:00'] }),
  ]);
});

describe('in the park', () => {
  it('moves on to the following stop after Done', async () => {
    await createPlan('Tramontana', 'Abismo');

    await press('button', 'Done');

    expect(getNextStop()).toHaveTextContent('Abismo');
  });

  it('makes a skipped stop the next one again after Undo', async () => {
    await createPlan('Tramontana', 'Abismo');
    await press('button', 'Skip');

    await press('button', 'Undo');

    expect(getNextStop()).toHaveTextContent('Tramontana');
  });

  it('says which ride closed and goes on without it', async () => {
    await createPlan('Tramontana', 'Abismo');
    const changes = [createLive({ poiId: 'tramontana', status: 'temp_closed', waitMinutes: null })];

    act(() => sendLiveMessage({ type: 'live', changes }));

    expect(await screen.findByText('Tramontana has closed, so we took it out.')).toBeOnTheScreen();
    expect(getNextStop()).toHaveTextContent('Abismo');
  });

  it('names the weather when it closes a ride', async () => {
    await createPlan('Tramontana', 'Abismo');
    const closure = createLive({ poiId: 'abismo', status: 'weather_closed', waitMinutes: null });

    act(() => sendLiveMessage({ type: 'live', changes: [closure] }));

    expect(await screen.findByText(/^Abismo has closed for the weather/)).toBeOnTheScreen();
    expect(screen.getByText(/^Closed for the weather/)).toBeOnTheScreen();
  });

  it('shows the next stop on Home after a restart', async () => {
    await createPlan('Abismo');

    await restartApp();

    expect(getNextStop()).toHaveTextContent('Abismo');
  });
});

describe('editor', () => {
  it('leaves a ride out of a preset when a child is too short for it', async () => {
    const members = JSON.stringify([{ id: 'pau', name: 'Pau', heightCm: 120 }]);
    await AsyncStorage.setItem(
      'persist:party',
      JSON.stringify({ members, _persist: '{"version":1}' }),
    );
    await renderApp('my-day/edit');
    await press('button', 'Choose rides and shows');

    await press('checkbox', 'Thrills');

    expect(screen.getByRole('checkbox', { name: /^Abismo/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Tramontana/ })).not.toBeChecked();
  });

  it('lists only the rides and shows that match the search', async () => {
    await renderApp('my-day/edit');
    await press('button', 'Choose rides and shows');

    fireEvent.changeText(screen.getByLabelText('Find a ride or show'), 'gale');

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/^Galerna/);
  });

  it('mounts only the first rows of 400 rides', async () => {
    stubResort({
      pois: Array.from({ length: 400 }, (_, index) => createPoi({ id: `ride-${index}` })),
    });
    await renderApp('my-day/edit');

    await press('button', 'Choose rides and shows');

    expect(screen.getAllByText('Tramontana').length).toBeLessThan(50);
  });

  it('asks before it discards choices', async () => {
    await renderApp('my-day/edit');
    await press('button', 'Choose rides and shows');
    await press('checkbox', /^Abismo/);

    await press('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('moves a plan to another date without leaving a copy', async () => {
    await createPlan('Abismo');
    await press('button', 'Edit plan');
    await press('tab', 'Your visit');
    await press('button', /^Date/);
    fireEvent.press(screen.getByTestId(`calendar-day-${TOMORROW}`));

    await press('button', 'Plan 1 stop');

    expect(await screen.findByText(/^Sun,? 11 Jul · Marvento Park/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('Add to my day', () => {
  it('starts a plan with the ride when there is none', async () => {
    await renderApp('poi/galerna');

    await press('button', 'Add to my day');
    await submitPlan();

    expect(getNextStop()).toHaveTextContent('Galerna');
  });

  it('adds the ride to the only plan', async () => {
    await createPlan('Tramontana');
    await restartApp('poi/galerna');

    await press('button', 'Add to my day');
    await press('button', 'See plan');

    expect(
      within(await screen.findByTestId('timeline-stop')).getByText('Galerna'),
    ).toBeOnTheScreen();
  });
});

describe('bookings', () => {
  const table = createTableBooking({ slotStart: '2027-07-10T14:15:00+02:00' });

  beforeEach(() => storeSession());

  it('prefill the date of a new plan from the tickets', async () => {
    stubBookings({ orders: [createOrder({ visitDate: TOMORROW })] });
    await renderApp('my-day');

    await press('button', 'Plan my day');

    expect(screen.getByRole('button', { name: /^Date/ })).toHaveTextContent(/11 Jul/);
  });

  it("lead from the tickets to a new plan for the tickets' date", async () => {
    stubBookings({ orders: [createOrder({ visitDate: TOMORROW })] });
    await renderApp('orders/order-1');

    await press('button', /^Plan this day/);

    expect(screen.getByRole('button', { name: /^Date/ })).toHaveTextContent(/11 Jul/);
  });

  it('put a table in the timeline at its time', async () => {
    stubBookings({ tables: [table] });

    await createPlan('Abismo');

    expect(screen.getByTestId('timeline-stop')).toHaveTextContent(/14:15.*La Barca/);
  });

  it('warn of a table before the arrival time, and offer an earlier arrival', async () => {
    stubBookings({ tables: [table] });
    await renderApp('my-day/edit');
    await setArrivalHour(15);
    expect(screen.getByText("You'd arrive too late for your table at 14:15.")).toBeOnTheScreen();

    await press('button', 'Arrive at 13:45');

    expect(screen.getByRole('button', { name: /^Arriving/ })).toHaveTextContent(/13:45/);
    expect(screen.queryByText(/too late for your table/)).toBeNull();
  });

  it('show no time to set off for a table that the party is late for', async () => {
    stubBookings({ tables: [{ ...table, slotStart: '2027-07-10T13:55:00+02:00' }] });
    await renderApp('my-day/edit');
    await setArrivalHour(14);

    await submitPlan('Abismo');

    expect(screen.getByText('Running late')).toBeOnTheScreen();
    expect(screen.queryByText(/^Set off by/)).toBeNull();
  });

  it('take a cancelled table out of the plan', async () => {
    stubBookings({ tables: [table] });
    await createPlan('Abismo');
    stubBookings({ tables: [{ ...table, status: 'cancelled' }] });

    await restartApp('my-day');

    expect(await screen.findByText('La Barca is no longer in your plan.')).toBeOnTheScreen();
  });

  it('leave no trace in the plan after signing out', async () => {
    stubBookings({ tables: [table] });
    await createPlan('Abismo');
    await restartApp('account');

    await press('button', 'Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await restartApp('my-day');

    expect(getNextStop()).toHaveTextContent('Abismo');
    expect(screen.queryByText(/La Barca/)).toBeNull();
  });
});

describe('show reminders', () => {
  it('are scheduled for the chosen performance', async () => {
    await createPlan('Circo');

    expect(listScheduledNotifications()).toMatchObject([
      { content: { body: expect.stringContaining('17:00') } },
    ]);
  });

  it('suggest exact alarms only until their setting has been opened', async () => {
    const services = { push: { ...createPushService(), openExactAlarmSettings: jest.fn() } };
    await renderApp('my-day/edit', services);
    await submitPlan('Circo');

    await press('button', 'Open Settings');
    screen.unmount();
    await renderApp('my-day', services);

    expect(getNextStop()).toHaveTextContent('Circo');
    expect(screen.queryByText(/Alarms & reminders/)).toBeNull();
  });

  it('are removed with the plan', async () => {
    await createPlan('Circo');
    await press('button', 'Edit plan');
    await press('button', 'Delete plan');

    fireEvent.press(screen.getByText('Delete plan'));

    expect(await screen.findByText('More rides, less queueing')).toBeOnTheScreen();
    expect(listScheduledNotifications()).toEqual([]);
  });
});
