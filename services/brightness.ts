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

export function createBrightnessService(): BrightnessService {
  let previousBrightness: number | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function raiseBrightness(): Promise<void> {
    previousBrightness ??= await getBrightnessAsync();
    await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  }

  async function restoreBrightness(): Promise<void> {
    if (previousBrightness === null) return;
    // Android overrides the brightness of the app's window; iOS changes the system's setting.
    const restoration =
      Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(previousBrightness);
    previousBrightness = null;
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
