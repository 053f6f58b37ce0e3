import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MigrationManifest } from 'redux-persist';

import type { NotificationPermission } from '@/domain/reminders';

interface NotificationsState {
  /** Null until it has been read from the system. */
  permission: NotificationPermission | null;
  /** Android allows a second prompt, which the app shows only when the visitor asks for it. */
  hasPrompted: boolean;
  /** No library reports whether exact alarms are allowed, so only this is recorded. */
  hasOpenedExactAlarmSettings: boolean;
  /** The lead time that each active reminder was first scheduled with, by `getReminderKey`. */
  leadMinutesByKey: Record<string, number>;
}

const initialState: NotificationsState = {
  permission: null,
  hasPrompted: false,
  hasOpenedExactAlarmSettings: false,
  leadMinutesByKey: {},
};

export const notificationsMigrations: MigrationManifest = {
  2: (state) => state && { ...state, hasOpenedExactAlarmSettings: false, leadMinutesByKey: {} },
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    permissionPrompted(state) {
      state.hasPrompted = true;
    },
    exactAlarmSettingsOpened(state) {
      state.hasOpenedExactAlarmSettings = true;
    },
    leadTimesAssigned(state, action: PayloadAction<Record<string, number>>) {
      state.leadMinutesByKey = action.payload;
    },
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectHasPrompted: (state) => state.hasPrompted,
    selectHasOpenedExactAlarmSettings: (state) => state.hasOpenedExactAlarmSettings,
    selectLeadMinutesByKey: (state) => state.leadMinutesByKey,
  },
});

export const { exactAlarmSettingsOpened, leadTimesAssigned, permissionPrompted, permissionRead } =
  notificationsSlice.actions;
export const {
  selectHasOpenedExactAlarmSettings,
  selectHasPrompted,
  selectLeadMinutesByKey,
  selectNotificationPermission,
} = notificationsSlice.selectors;
