import { shallowEqual } from 'react-redux';

import {
  chooseLeadMinutes,
  diffNotifications,
  getFiringTime,
  getReminderKey,
  type LocalNotification,
  type Reminder,
} from '@/domain/reminders';
import { getResortTime } from '@/domain/resort-time';
import { i18n } from '@/i18n';

import { selectClockOffsetMs, selectNow } from './clock-slice';
import {
  exactAlarmSettingsOpened,
  leadTimesAssigned,
  permissionPrompted,
  permissionRead,
  selectHasPrompted,
  selectLeadMinutesByKey,
  selectNotificationPermission,
} from './notifications-slice';
import { REMINDER_SOURCES } from './reminder-sources';
import { selectLocale, selectReminderSettings } from './settings-slice';
import type { AppThunk, RootState } from './types';

/** The events that have not started, of the kinds that the settings allow. */
export function selectActiveReminders(state: RootState): Reminder[] {
  const { shows, tables } = selectReminderSettings(state);
  const isKindEnabled = { show: shows, table: tables };
  return REMINDER_SOURCES.flatMap((selectReminders) => selectReminders(state)).filter(
    ({ kind, startsAt }) => isKindEnabled[kind] && startsAt > selectNow(state),
  );
}

/** A scheduled reminder keeps its lead time, or it would fire again with the short one. */
function getLeadMinutes(reminder: Reminder, state: RootState): number {
  return (
    selectLeadMinutesByKey(state)[getReminderKey(reminder)] ??
    chooseLeadMinutes(reminder, Date.now() + selectClockOffsetMs(state))
  );
}

function storeLeadTimes(reminders: readonly Reminder[]): AppThunk {
  return (dispatch, getState) => {
    const leadMinutesByKey = Object.fromEntries(
      reminders.map((reminder) => [getReminderKey(reminder), getLeadMinutes(reminder, getState())]),
    );
    if (!shallowEqual(leadMinutesByKey, selectLeadMinutesByKey(getState()))) {
      dispatch(leadTimesAssigned(leadMinutesByKey));
    }
  };
}

function createNotification(reminder: Reminder, state: RootState): LocalNotification {
  const { id, kind, name, path, startsAt } = reminder;
  const t = i18n.getFixedT(selectLocale(state));
  return {
    id: `${kind}:${id}`,
    title: t(`reminders.${kind}.title`, { name }),
    body: t(`reminders.${kind}.body`, { time: getResortTime(startsAt) }),
    path,
    firesAt: getFiringTime(reminder, getLeadMinutes(reminder, state)) - selectClockOffsetMs(state),
  };
}

export function openExactAlarmSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    await push.openExactAlarmSettings?.();
    dispatch(exactAlarmSettingsOpened());
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    dispatch(permissionPrompted());
    dispatch(permissionRead(await push.register()));
  };
}

/**
 * Makes the phone's scheduled notifications match the active reminders. If `canPrompt`, the first
 * reminder asks for permission. Calls must not overlap.
 */
export function syncReminders(canPrompt: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const { payload: permission } = dispatch(permissionRead(await push.getPermission()));
    const isFirstNeed =
      !selectHasPrompted(getState()) && selectActiveReminders(getState()).length > 0;
    if (canPrompt && isFirstNeed && permission === 'requestable') {
      await dispatch(requestNotificationPermission());
    }

    const scheduled = await push.listScheduled();
    const reminders = selectActiveReminders(getState());
    const isGranted = selectNotificationPermission(getState()) === 'granted';
    if (isGranted) dispatch(storeLeadTimes(reminders));
    const expected = reminders.map((reminder) => createNotification(reminder, getState()));
    const { idsToCancel, toSchedule } = diffNotifications(scheduled, expected, Date.now());
    for (const id of idsToCancel) await push.cancel(id);
    if (!isGranted) return;
    for (const notification of toSchedule) await push.schedule(notification);
  };
}
