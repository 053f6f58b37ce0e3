import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/domain/reminders';

interface NotificationsState {
  /** Null until it has been read from the system. */
  permission: NotificationPermission | null;
  /** Android allows a second prompt, which the app shows only when the visitor asks for it. */
  hasPrompted: boolean;
}

const initialState: NotificationsState = { permission: null, hasPrompted: false };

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
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectHasPrompted: (state) => state.hasPrompted,
  },
});

export const { permissionPrompted, permissionRead } = notificationsSlice.actions;
export const { selectHasPrompted, selectNotificationPermission } = notificationsSlice.selectors;
