export const USER_BRIGHTNESS = 0.4;

export const display = { brightness: USER_BRIGHTNESS, isKeptAwake: false };

export function resetDisplay() {
  display.brightness = USER_BRIGHTNESS;
  display.isKeptAwake = false;
}

export const brightnessModule = {
  getBrightnessAsync: async () => display.brightness,
  setBrightnessAsync: async (brightness) => void (display.brightness = brightness),
  restoreSystemBrightnessAsync: jest.fn(async () => void (display.brightness = USER_BRIGHTNESS)),
};

export const keepAwakeModule = {
  activateKeepAwakeAsync: async () => void (display.isKeptAwake = true),
  deactivateKeepAwake: async () => void (display.isKeptAwake = false),
};
