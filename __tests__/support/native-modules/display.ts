import { Platform } from 'react-native';

export const USER_BRIGHTNESS = 0.4;

export const display = { brightness: USER_BRIGHTNESS, isKeptAwake: false };

export function resetDisplay() {
  display.brightness = USER_BRIGHTNESS;
  display.isKeptAwake = false;
}

export const brightnessModule = {
  async getBrightnessAsync() {
    if (Platform.OS === 'android') throw new Error('Setting screen_auto_brightness_adj not found');
    return display.brightness;
  },
  setBrightnessAsync: async (brightness) => void (display.brightness = brightness),
  restoreSystemBrightnessAsync: jest.fn(async () => void (display.brightness = USER_BRIGHTNESS)),
};

export const keepAwakeModule = {
  activateKeepAwakeAsync: async () => void (display.isKeptAwake = true),
  deactivateKeepAwake: async () => void (display.isKeptAwake = false),
};
