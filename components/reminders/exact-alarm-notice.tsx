import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  selectHasOpenedExactAlarmSettings,
  selectNotificationPermission,
} from '@/store/notifications-slice';
import { openExactAlarmSettings } from '@/store/reminder-sync';

/** Suggests Android's exact-alarm setting until the visitor has opened it once. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const hasOpenedSettings = useAppSelector(selectHasOpenedExactAlarmSettings);
  if (!push.openExactAlarmSettings || permission !== 'granted' || hasOpenedSettings) return null;

  return (
    <Notice
      icon="clock"
      message={t('reminders.exactAlarms.suggestion')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void dispatch(openExactAlarmSettings()),
      }}
    />
  );
}
