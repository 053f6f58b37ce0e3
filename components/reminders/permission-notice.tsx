import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectHasPrompted, selectNotificationPermission } from '@/store/notifications-slice';
import { requestNotificationPermission } from '@/store/reminder-sync';

/** Names the missing permission that keeps reminders from arriving, if there is one. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const hasPrompted = useAppSelector(selectHasPrompted);

  if (permission === 'blocked') {
    return (
      <Notice
        tone="warning"
        message={t('reminders.blocked')}
        action={{ label: t('common.openSettings'), onPress: () => void push.openSettings() }}
      />
    );
  }
  if (permission === 'requestable') {
    return (
      <Notice
        tone={hasPrompted ? 'warning' : 'primary'}
        icon="bell"
        message={t('reminders.requestable')}
        action={{
          label: t('reminders.allow'),
          onPress: () => void dispatch(requestNotificationPermission()),
        }}
      />
    );
  }
  return null;
}
