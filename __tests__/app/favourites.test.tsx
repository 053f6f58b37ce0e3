import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createLive, createPark, createPoi } from '../support/factories';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { completeSignIn, createUser, storeSession } from '../support/session';
import { stubResort } from '../support/stub-resort';

const POIS = [
  createPoi({ id: 'tramontana', name: 'Tramontana' }),
  createPoi({ id: 'el-faro', name: 'El Faro' }),
  createPoi({ id: 'turbo', name: 'Turbo', parkId: 'circuito' }),
];

/** Serves the favourites API from the returned set. */
function stubFavourites(...initialIds: string[]) {
  const poiIds = new Set(initialIds);
  stubRoute('GET /favourites', () => [...poiIds].map((poiId) => ({ poiId })));
  for (const { id } of POIS) {
    stubRoute(`PUT /favourites/${id}`, () => void poiIds.add(id));
    stubRoute(`DELETE /favourites/${id}`, () => void poiIds.delete(id));
  }
  return poiIds;
}

const queryAddButton = (name: string) => screen.queryByLabelText(`Add ${name} to favourites`);
const queryRemoveButton = (name: string) =>
  screen.queryByLabelText(`Remove ${name} from favourites`);

async function toggleHeart(name: string) {
  fireEvent.press(queryAddButton(name) ?? queryRemoveButton(name));
  await advanceTime(100);
}

async function setConnected(isConnected: boolean) {
  act(() => setNetworkConnected(isConnected));
  await advanceTime(100);
}

async function renderSignedIn(path: string) {
  await storeSession();
  await renderApp(path);
}

beforeEach(() => {
  stubResort(
    { parks: [createPark(), createPark({ id: 'circuito', name: 'Circuito' })], pois: POIS },
    [createLive({ poiId: 'tramontana', waitMinutes: 55 })],
  );
});

describe('the heart', () => {
  test('fills before the server answers', async () => {
    stubFavourites();
    stubRoute('PUT /favourites/tramontana', () => new Promise(() => {}));
    await renderSignedIn('explore');

    await toggleHeart('Tramontana');

    expect(queryRemoveButton('Tramontana')).toBeOnTheScreen();
  });

  test('opens sign-in when signed out, then saves the favourite', async () => {
    const serverIds = stubFavourites();
    await renderApp('poi/tramontana');

    await toggleHeart('Tramontana');
    await completeSignIn();

    expect(queryRemoveButton('Tramontana')).toBeOnTheScreen();
    expect([...serverIds]).toEqual(['tramontana']);
  });

  test('saves nothing when sign-in is abandoned', async () => {
    await renderApp('poi/tramontana');
    await toggleHeart('Tramontana');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(100);

    expect(queryAddButton('Tramontana')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('groups favourites by park, with their waits', async () => {
    stubFavourites('turbo', 'tramontana');

    await renderSignedIn('favourites');

    const headings = screen.getAllByRole('heading');
    expect(headings[1]).toHaveTextContent(/Marvento Park/);
    expect(headings[2]).toHaveTextContent(/Circuito/);
    expect(within(screen.getByTestId('poi-row-tramontana')).getByText('55 min')).toBeOnTheScreen();
  });

  test('restores a removed favourite on Undo', async () => {
    const serverIds = stubFavourites('tramontana');
    await renderSignedIn('favourites');
    await toggleHeart('Tramontana');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    await advanceTime(100);

    expect(screen.getByTestId('poi-row-tramontana')).toBeOnTheScreen();
    expect([...serverIds]).toEqual(['tramontana']);
  });

  test('offers a retry after a failed first load', async () => {
    stubRoute('GET /favourites', () => createErrorResponse(500, 'internal_error'));
    await renderSignedIn('favourites');
    stubFavourites('tramontana');

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByTestId('poi-row-tramontana')).toBeOnTheScreen();
  });

  test('appears on Home with live waits', async () => {
    stubFavourites('tramontana');

    await renderSignedIn('');

    expect(screen.getByText('Your favourites')).toBeOnTheScreen();
    expect(screen.getAllByTestId('poi-card-tramontana')[0]).toHaveTextContent(/55 min/);
  });
});

describe('the queue', () => {
  test('survives a restart and is sent on reconnection', async () => {
    const serverIds = stubFavourites('el-faro');
    await renderSignedIn('explore');
    await setConnected(false);
    await toggleHeart('Tramontana');
    await toggleHeart('El Faro');

    await restartApp('favourites');
    expect(screen.getByText(/2 changes are saved on this phone/)).toBeOnTheScreen();
    await setConnected(true);

    expect([...serverIds]).toEqual(['tramontana']);
  });

  test('sends only the last intent for a POI', async () => {
    stubFavourites();
    await renderSignedIn('explore');
    await setConnected(false);
    for (let tapCount = 0; tapCount < 3; tapCount += 1) await toggleHeart('Tramontana');

    await setConnected(true);

    expect(getRequests('PUT /favourites/tramontana')).toHaveLength(1);
    expect(getRequests('DELETE /favourites/tramontana')).toHaveLength(0);
  });

  test('keeps a change that is made while its opposite is in flight', async () => {
    const serverIds = stubFavourites();
    stubRoute('PUT /favourites/tramontana', async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      serverIds.add('tramontana');
    });
    await renderSignedIn('explore');

    await toggleHeart('Tramontana');
    await toggleHeart('Tramontana');
    await advanceTime(2000);

    expect(queryAddButton('Tramontana')).toBeOnTheScreen();
    expect([...serverIds]).toEqual([]);
  });

  test('drops a POI that no longer exists and sends the rest', async () => {
    const serverIds = stubFavourites();
    stubRoute('PUT /favourites/tramontana', () => createErrorResponse(404, 'not_found'));
    await renderSignedIn('explore');
    await setConnected(false);
    await toggleHeart('Tramontana');
    await toggleHeart('El Faro');

    await setConnected(true);

    expect([...serverIds]).toEqual(['el-faro']);
    expect(queryAddButton('Tramontana')).toBeOnTheScreen();
  });

  test('is sent again after a server error', async () => {
    stubFavourites();
    stubRoute('PUT /favourites/tramontana', () => createErrorResponse(503, 'service_unavailable'));
    await renderSignedIn('explore');
    await toggleHeart('Tramontana');
    const serverIds = stubFavourites();

    await advanceTime(15_000);

    expect([...serverIds]).toEqual(['tramontana']);
  });

  test.each([
    ['reaches the same account', createUser(), ['tramontana']],
    ['never reaches another account', createUser({ id: 'pau', email: 'pau@example.com' }), []],
  ])('of an expired session %s', async (_name, nextUser, expectedIds) => {
    stubFavourites();
    stubRoute('PUT /favourites/tramontana', () => createErrorResponse(401, 'unauthorized'));
    await renderSignedIn('explore');
    await toggleHeart('Tramontana');
    const serverIds = stubFavourites();

    await completeSignIn(nextUser);

    expect([...serverIds]).toEqual(expectedIds);
  });
});
