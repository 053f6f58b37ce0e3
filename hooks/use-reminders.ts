import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import type { Reminder } from '@/domain/reminders';
import { selectClockOffsetMs } from '@/store/clock-slice';
import { selectNotificationPermission } from '@/store/notifications-slice';
import { selectActiveReminders, syncReminders } from '@/store/reminder-sync';
import { selectLocale } from '@/store/settings-slice';

import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

/** A rebuilt itinerary yields new objects for the same reminders. */
function areRemindersEqual(first: readonly Reminder[], second: readonly Reminder[]): boolean {
  return (
    first.length === second.length &&
    first.every((reminder, index) => shallowEqual(reminder, second[index]))
  );
}

/** Synchronises the phone's notifications whenever something that they depend on changes. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const reminders = useAppSelector(selectActiveReminders, areRemindersEqual);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const locale = useAppSelector(selectLocale);
  const permission = useAppSelector(selectNotificationPermission);
  const isForeground = useIsForeground();
  const previousSync = useRef(Promise.resolve());

  useEffect(() => {
    previousSync.current = previousSync.current
      .then(() => dispatch(syncReminders(isForeground)))
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [clockOffsetMs, crashReporter, dispatch, isForeground, locale, permission, reminders]);
}

/** Opens the screen of a tapped reminder. */
export function useReminderTaps(): void {
  const { push } = useServices();
  const navigation = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();

  useEffect(
    () =>
      push.onMessage(({ path }) => {
        // The tap that starts the app is reported before the navigator has mounted.
        if (navigation?.isReady()) linkTo(path);
        else navigation?.addListener('ready', () => linkTo(path));
      }),
    [linkTo, navigation, push],
  );
}
