import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { type Locale, resolveLocale } from '@/domain/locale';

export interface ReminderSettings {
  shows: boolean;
  tables: boolean;
}

interface SettingsState {
  /** null follows the phone's language. */
  chosenLocale: Locale | null;
  deviceLocale: Locale;
  reminders: ReminderSettings;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    chosenLocale: null,
    deviceLocale: resolveLocale(getLocales().map(({ languageCode }) => languageCode)),
    reminders: { shows: true, tables: true },
  }),
  reducers: {
    localeChosen(state, action: PayloadAction<Locale | null>) {
      state.chosenLocale = action.payload;
    },
    deviceLocaleChanged(state, action: PayloadAction<Locale>) {
      state.deviceLocale = action.payload;
    },
    remindersChanged(state, action: PayloadAction<Partial<ReminderSettings>>) {
      Object.assign(state.reminders, action.payload);
    },
  },
  selectors: {
    selectLocale: (state) => state.chosenLocale ?? state.deviceLocale,
    selectReminderSettings: (state) => state.reminders,
  },
});

export const { deviceLocaleChanged, localeChosen, remindersChanged } = settingsSlice.actions;
export const { selectLocale, selectReminderSettings } = settingsSlice.selectors;
