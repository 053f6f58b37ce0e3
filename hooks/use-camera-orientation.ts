import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import {
  type CameraOrientation,
  getCameraOrientation,
  isCompassDisturbed,
  smoothOrientation,
} from '@/domain/ar/orientation';

import { useServices } from './use-services';

export type CompassState = 'starting' | 'ready' | 'disturbed';

/** A reading must differ for this many samples in a row to change the state. */
const STATE_CHANGE_SAMPLE_COUNT = 25;

/**
 * Runs the sensors while the caller is mounted. Samples go to a shared value, so they move
 * animated styles without a render.
 */
export function useCameraOrientation(): {
  orientation: SharedValue<CameraOrientation>;
  compassState: CompassState;
} {
  const orientationService = useServices().orientation;
  const orientation = useSharedValue<CameraOrientation>({ heading: 0, pitch: 0, roll: 0 });
  const [compassState, setCompassState] = useState<CompassState>('starting');

  useEffect(() => {
    let smoothed: CameraOrientation | undefined;
    let currentState: CompassState = 'starting';
    let differingCount = 0;

    return orientationService.subscribe((sample) => {
      const measured = getCameraOrientation(sample);
      smoothed = smoothed ? smoothOrientation(smoothed, measured) : measured;
      orientation.set(smoothed);

      const sampleState = isCompassDisturbed(sample) ? 'disturbed' : 'ready';
      differingCount = sampleState === currentState ? 0 : differingCount + 1;
      if (currentState === 'starting' || differingCount === STATE_CHANGE_SAMPLE_COUNT) {
        currentState = sampleState;
        differingCount = 0;
        setCompassState(sampleState);
      }
    });
  }, [orientation, orientationService]);

  return { orientation, compassState };
}
