import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createCatalogue, createPoi } from '../support/factories';
import { createJsonResponse, getRequests, stubRoute } from '../support/fake-api';
import { createResortMap } from '../support/map';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

/** Answers like the server: 304 with no body if the request names `etag`. */
function stubVersion(route: string, etag: string, body: unknown) {
  stubRoute(route, ({ headers }) => {
    const response = createJsonResponse(body);
    response.headers.set('ETag', etag);
    if (headers.get('If-None-Match') !== etag) return response;
    return new Response(null, { status: 304, headers: response.headers });
  });
}

const getLastSentEtag = (route: string) => getRequests(route).at(-1)!.headers.get('If-None-Match');

beforeEach(() => {
  stubResort();
  stubVersion('GET /catalogue', '"first"', createCatalogue());
  stubVersion('GET /map', '"first"', createResortMap());
});

test.each(['GET /catalogue', 'GET /map'])('%s names its stored version at start', async (route) => {
  await renderApp('explore');

  await restartApp('explore');

  expect(getLastSentEtag(route)).toBe('"first"');
});

test('a 304 keeps the content and shows no failure', async () => {
  await renderApp('explore');

  await restartApp('explore');

  expect(screen.getByText('Tramontana')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /try again|retry/i })).toBeNull();
});

test('an unchanged map is not stored again', async () => {
  await renderApp('explore');
  await advanceTime(1_000);
  await setAppState('background');
  jest.mocked(AsyncStorage.setItem).mockClear();

  await setAppState('active');
  await advanceTime(1_000);

  expect(AsyncStorage.setItem).not.toHaveBeenCalledWith('persist:map', expect.anything());
});

test('a new version replaces the stored one', async () => {
  await renderApp('explore');
  const pois = [createPoi({ name: 'Tramontana Reborn' })];
  stubVersion('GET /catalogue', '"second"', createCatalogue({ pois }));

  await restartApp('explore');

  expect(screen.getByText('Tramontana Reborn')).toBeOnTheScreen();
});

test('a catalogue with an unknown value is downloaded again at the next start', async () => {
  const pois = [createPoi({ intensity: 'future_value' })];
  stubVersion('GET /catalogue', '"first"', createCatalogue({ pois }));
  await renderApp('explore');

  await restartApp('explore');

  expect(getLastSentEtag('GET /catalogue')).toBeNull();
});

test('a catalogue stored by version 1.0.0, with no ETag, opens', async () => {
  const storedSlice = { content: JSON.stringify(createCatalogue()), _persist: '{"version":1}' };
  await AsyncStorage.setItem('persist:catalogue', JSON.stringify(storedSlice));
  stubRoute('GET /catalogue', () => new Promise(() => undefined));

  await renderApp('explore');

  expect(screen.getByText('Tramontana')).toBeOnTheScreen();
});
