import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { SensorSample, Vector } from '@/domain/ar/orientation';

export interface OrientationService {
  hasCompass(): Promise<boolean>;
  /** Starts the sensors. Returns the function that stops them. */
  subscribe(listener: (sample: SensorSample) => void): () => void;
}

const SAMPLE_INTERVAL_MS = 20;

export const orientation: OrientationService = {
  hasCompass: async () =>
    (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync()),

  subscribe(listener) {
    // At rest, iOS reports gravity and Android the opposite force.
    const upSign = Platform.OS === 'ios' ? -1 : 1;
    let up: Vector | undefined;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(({ x, y, z }) => {
        up = { x: x * upSign, y: y * upSign, z: z * upSign };
      }),
      Magnetometer.addListener((magneticField) => {
        if (up) listener({ up, magneticField });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
