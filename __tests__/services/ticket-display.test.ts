import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createBrightnessService } from '@/services/brightness';
import { sharing } from '@/services/sharing';

import { brightnessModule, display, USER_BRIGHTNESS } from '../support/native-modules/display';
import { advanceTime, setAppState } from '../support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('brightness', () => {
  test('is restored when the hold ends before it took effect', async () => {
    createBrightnessService().holdFullBrightness()();
    await advanceTime(0);

    expect(display).toEqual({ brightness: USER_BRIGHTNESS, isKeptAwake: false });
  });

  test('goes back to the system on Android, and to its previous value on iOS', async () => {
    createBrightnessService().holdFullBrightness()();
    await advanceTime(0);

    const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
    expect(brightnessModule.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('is restored while the app is in the background, and raised again on return', async () => {
    createBrightnessService().holdFullBrightness();

    await setAppState('background');
    expect(display.brightness).toBe(USER_BRIGHTNESS);

    await setAppState('active');
    expect(display.brightness).toBe(1);
  });
});

test('a picture is written as a PNG file and handed to the share sheet', async () => {
  await sharing.shareImage({ pngBase64: 'iVBORw==', fileName: 'ticket.png', title: 'Share' });

  const file = new File(Paths.cache, 'ticket.png');
  expect([...(await file.bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
