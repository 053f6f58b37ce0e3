import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraAccess, CameraService } from '@/services/camera';
import type { OrientationService } from '@/services/orientation';

import { simulateSample } from '../sensor-simulation';

export interface FakeArState {
  cameraAccess: CameraAccess;
  /** The access after the prompt. */
  promptResult: CameraAccess;
  hasCompass: boolean;
  isDisturbed: boolean;
  heading: number;
}

declare global {
  interface Window {
    /** Overrides the fake camera and compass; it is read on every sample. */
    previewAr?: Partial<FakeArState>;
  }
}

const DEFAULT_STATE: FakeArState = {
  cameraAccess: 'requestable',
  promptResult: 'granted',
  hasCompass: true,
  isDisturbed: false,
  heading: 0,
};
const SAMPLE_INTERVAL_MS = 20;

const readState = (): FakeArState => ({ ...DEFAULT_STATE, ...window.previewAr });

function SkyAndGround(): ReactElement {
  return (
    <LinearGradient
      colors={['#3D8BF2', '#CFE9FF', '#5FA86B', '#D9C9A8']}
      locations={[0, 0.56, 0.57, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const fakeCamera: CameraService = {
  getAccess: async () => readState().cameraAccess,
  async requestAccess() {
    const { cameraAccess, promptResult } = readState();
    if (cameraAccess === 'requestable') {
      window.previewAr = { ...window.previewAr, cameraAccess: promptResult };
    }
    return readState().cameraAccess;
  },
  Viewfinder: SkyAndGround,
};

export const fakeOrientation: OrientationService = {
  hasCompass: async () => readState().hasCompass,
  subscribe(listener) {
    const timer = setInterval(() => {
      const { heading, isDisturbed } = readState();
      const sample = simulateSample({ heading, pitch: 0, roll: 0 });
      if (isDisturbed) sample.magneticField.y -= 60;
      listener(sample);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
