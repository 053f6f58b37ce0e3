import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

export interface BrightnessService {
  /** Keeps the screen awake and at full brightness until the returned function is called. */
  holdFullBrightness(): () => void;
}

const KEEP_AWAKE_TAG = 'full-brightness';

/** Returns a function that brings back the brightness as it is now. */
async function captureBrightness(): Promise<() => Promise<void>> {
  // Android overrides only the app's window. Its value is not read, because that rejects on phones
  // with adaptive brightness that lack the setting `screen_auto_brightness_adj`.
  if (Platform.OS === 'android') return restoreSystemBrightnessAsync;
  const brightness = await getBrightnessAsync();
  return () => setBrightnessAsync(brightness);
}

export function createBrightnessService(): BrightnessService {
  let restoreCaptured: (() => Promise<void>) | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function raiseBrightness(): Promise<void> {
    restoreCaptured ??= await captureBrightness();
    await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  }

  async function restoreBrightness(): Promise<void> {
    if (restoreCaptured === null) return;
    const restoration = restoreCaptured();
    restoreCaptured = null;
    await Promise.all([restoration, deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  }

  /** Runs changes in order. A failure is ignored, because the content is still readable. */
  function enqueueChange(change: () => Promise<void>): void {
    queue = queue.then(change).catch(() => undefined);
  }

  return {
    holdFullBrightness() {
      enqueueChange(raiseBrightness);
      // iOS ignores a change made in the background, so `inactive` already restores it.
      const subscription = AppState.addEventListener('change', (appState) =>
        enqueueChange(appState === 'active' ? raiseBrightness : restoreBrightness),
      );
      return () => {
        subscription.remove();
        enqueueChange(restoreBrightness);
      };
    },
  };
}
