import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import * as Linking from 'expo-linking';

import { simulateSample } from '@/dev/sensor-simulation';

import { pressControl } from '../support/explore';
import { createPoi } from '../support/factories';
import { stubRoute } from '../support/fake-api';
import {
  arDevices,
  countSensorListeners,
  emitSensorSample,
} from '../support/native-modules/ar-devices';
import { deviceLocation } from '../support/native-modules/location';
import { advanceTime, renderApp, setAppState } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const FACING_NORTH = simulateSample({ heading: 0, pitch: 0, roll: 0 });

beforeEach(() => {
  stubResort({ pois: [createPoi({ lat: 41.101 })] });
  stubRoute('GET /map', {
    bounds: { west: 1.09, south: 41.09, east: 1.11, north: 41.11 },
    ground: { type: 'FeatureCollection', features: [] },
    walkways: {
      nodes: [
        [1.1, 41.1],
        [1.1, 41.101],
      ],
      edges: [[0, 1]],
    },
  });
  Object.assign(deviceLocation, { permission: 'granted', position: { lat: 41.1, lng: 1.1 } });
});

async function openAr(sample = FACING_NORTH) {
  await renderApp('ar');
  await act(async () => emitSensorSample(sample));
}

test("a label shows a ride's name, wait and distance", async () => {
  await openAr();

  const label = screen.getByRole('button', { name: /Tramontana/ });

  expect(label).toHaveTextContent(/Tramontana.*15 min.*110 m/);
});

test('the filters can be reset when they hide every label', async () => {
  await openAr();
  await pressControl('checkbox', 'Shows');

  await pressControl('button', 'Show everything');

  expect(screen.getByRole('button', { name: /Tramontana/ })).toBeOnTheScreen();
});

test('opening a label stops the camera and the sensors', async () => {
  await openAr();
  expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();

  fireEvent.press(screen.getByRole('button', { name: /Tramontana/ }));
  await advanceTime(100);

  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  expect(countSensorListeners()).toBe(0);
});

test('the sensors stop in the background', async () => {
  await openAr();

  await setAppState('background');

  expect(countSensorListeners()).toBe(0);
});

test('a disturbed compass asks for calibration', async () => {
  await openAr({ ...FACING_NORTH, magneticField: { x: 0, y: 0, z: 0 } });

  expect(screen.getByText('The compass needs calibrating')).toBeOnTheScreen();
});

test('a phone without a compass is told that AR is not supported', async () => {
  arDevices.hasCompass = false;

  await renderApp('ar');

  expect(screen.getByText('AR not supported on this device')).toBeOnTheScreen();
});

test('a visitor outside the resort is told so', async () => {
  deviceLocation.position = { lat: 41.39, lng: 2.16 };

  await renderApp('ar');

  expect(screen.getByText("You're away from the parks")).toBeOnTheScreen();
});

test('a blocked camera offers Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  arDevices.cameraPermission = 'blocked';
  await renderApp('ar');

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await advanceTime(100);

  expect(openSettings).toHaveBeenCalled();
});

test('the view starts on returning from Settings with the camera allowed', async () => {
  arDevices.cameraPermission = 'blocked';
  await renderApp('ar');
  await setAppState('background');
  arDevices.cameraPermission = 'granted';

  await setAppState('active');

  expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();
});
