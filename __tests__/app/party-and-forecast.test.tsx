import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/resort-time';
import { FORECAST_REFRESH_MS } from '@/hooks/use-forecast-refresh';

import { createPoi } from '../support/factories';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const COASTER = createPoi({ minHeightCm: 110, minHeightAloneCm: 140 });
const CAROUSEL = createPoi({ id: 'carrusel', name: 'Carrusel' });

beforeEach(() => stubResort({ pois: [COASTER, CAROUSEL] }));

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function saveMember(name: string, height: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Height in cm'), height);
  await pressButton('Save');
}

async function createParty(heightsByName: Record<string, string>) {
  await renderApp('party');
  for (const [name, height] of Object.entries(heightsByName)) {
    await pressButton('Add a person');
    await saveMember(name, height);
  }
}

/** One wait per hour from 10:00. */
function stubForecast(hourlyWaits: number[]) {
  const waitMinutes = hourlyWaits.flatMap((wait) => Array(4).fill(wait));
  stubRoute('GET /wait-forecasts', ({ query }) => ({
    ...Object.fromEntries(query),
    attractions: [{ poiId: COASTER.id, startMinute: 600, waitMinutes }],
  }));
}

describe('party', () => {
  test('a ride says who can ride alone, with an adult or not at all, after a restart', async () => {
    await createParty({ Marta: '1,68', Pau: '120', Lola: '95' });

    await restartApp('poi/tramontana');

    expect(screen.getByText('2 of your party of 3 can ride')).toBeOnTheScreen();
    expect(screen.getByText('On their own: Marta')).toBeOnTheScreen();
    expect(screen.getByText('With an adult: Pau')).toBeOnTheScreen();
    expect(screen.getByText('Not tall enough: Lola')).toBeOnTheScreen();
  });

  test('each invalid field shows its error and keeps what was typed', async () => {
    await createParty({ ' ': '12' });

    expect(screen.getByText('Enter a name or a nickname.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a height between 50 and 230 cm.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Height in cm')).toHaveDisplayValue('12');
  });

  test('editing a member replaces them', async () => {
    await createParty({ Pau: '105' });

    await pressButton(/Pau/);
    await saveMember('Pau', '112');

    expect(screen.getByRole('button', { name: /Pau/ })).toHaveTextContent(/2 of 2 rides112 cm/);
  });

  test('removing a member can be undone', async () => {
    await createParty({ Pau: '105' });
    await pressButton(/Pau/);
    await pressButton('Remove');
    expect(screen.getByText("Who's coming?")).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('105 cm')).toBeOnTheScreen();
  });

  test('"Everyone can ride" asks for the party, then hides what it cannot ride', async () => {
    await renderApp('explore');
    await pressButton(/^Filters/);

    fireEvent(screen.getByLabelText('Everyone can ride'), 'valueChange', true);
    await saveMember('Lola', '95');
    await pressButton(/^Show 1 /);

    expect(screen.getByTestId('poi-row-carrusel')).toBeOnTheScreen();
    expect(screen.queryByTestId('poi-row-tramontana')).toBeNull();
  });
});

describe('wait chart', () => {
  test('names the best time and describes the remaining hours in text', async () => {
    stubForecast([10, 50, 60, 20]);

    await renderApp('poi/tramontana');

    expect(screen.getByText('Best after 13:00')).toBeOnTheScreen();
    expect(screen.getByText('About 20 min at best, and 60 min around 12:00.')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Expected wait/ })).toHaveAccessibleName(
      'Expected wait by hour. 11:00: 50 minutes, 12:00: 60 minutes, 13:00: 20 minutes',
    );
  });

  test('rounds the waits of its summary to five minutes', async () => {
    stubForecast([10, 50, 59, 22]);

    await renderApp('poi/tramontana');

    expect(screen.getByText('About 20 min at best, and 60 min around 12:00.')).toBeOnTheScreen();
  });

  test('follows the forecast while it is open', async () => {
    stubForecast([10, 50, 60, 20]);
    await renderApp('poi/tramontana');

    stubForecast([10, 10, 60, 40]);
    await advanceTime(FORECAST_REFRESH_MS);

    expect(screen.getByText('Best now')).toBeOnTheScreen();
  });

  test('is not refreshed in the background', async () => {
    stubForecast([10, 50]);
    await renderApp('poi/tramontana');
    await setAppState('background');
    const requestCount = getRequests('GET /wait-forecasts').length;

    await advanceTime(FORECAST_REFRESH_MS + MINUTE_MS);

    expect(getRequests('GET /wait-forecasts')).toHaveLength(requestCount);
  });

  test('opens offline for a ride that was never viewed', async () => {
    stubForecast([10, 50, 60, 20]);
    await renderApp();

    await act(async () => setNetworkConnected(false));
    await restartApp('poi/tramontana');

    expect(screen.getByText('Best after 13:00')).toBeOnTheScreen();
  });

  test('shows tomorrow once the park has closed', async () => {
    jest.setSystemTime(new Date('2027-07-10T23:30:00+02:00'));
    stubForecast([10, 50, 60, 20]);

    await renderApp('poi/tramontana');

    expect(screen.getByText('Expected wait tomorrow')).toBeOnTheScreen();
    expect(screen.getByText('Best before 11:00')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    stubRoute('GET /wait-forecasts', () => createErrorResponse(500, 'internal_error'));
    await renderApp('poi/tramontana');

    stubForecast([10, 50, 60, 20]);
    await pressButton('Try again');

    expect(screen.getByText('Best after 13:00')).toBeOnTheScreen();
  });
});
