import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { App } from '@/app/app';
import { DEEP_LINK_PREFIX } from '@/constants/config';
import type { AppServices } from '@/services/app-services';
import { createDeviceServices } from '@/services/create-device-services';

import { API_URL } from './fake-api';

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app with the real services, opened by the deep link `path`. */
export async function renderApp(path = '', serviceOverrides: Partial<AppServices> = {}) {
  AppState.currentState = 'active';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`${DEEP_LINK_PREFIX}${path}`);
  render(<App services={{ ...createDeviceServices(API_URL), ...serviceOverrides }} />);
  // Each step commits one stage: restored state, then the initial route, then the first replies.
  for (let step = 0; step < 3; step += 1) await advanceTime(100);
}

/** Closes the app and starts it again on what it stored. */
export async function restartApp(path = '') {
  await advanceTime(100);
  screen.unmount();
  await renderApp(path);
}

export async function setAppState(appState: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([name], index) => name === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  await act(async () => listeners.forEach((listener) => listener(appState)));
}
