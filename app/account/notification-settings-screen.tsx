import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderPermissionNotice } from '@/components/reminders/permission-notice';
import { AppText } from '@/components/ui/app-text';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { openExactAlarmSettings } from '@/store/reminder-sync';
import { remindersChanged, selectReminderSettings } from '@/store/settings-slice';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const reminders = useAppSelector(selectReminderSettings);

  return (
    <Screen title={t('account.notifications.title')}>
      <ReminderPermissionNotice />
      <ListGroup>
        <SwitchRow
          icon="show"
          accent="violet"
          title={t('account.notifications.shows')}
          subtitle={t('account.notifications.showsHint')}
          value={reminders.shows}
          onValueChange={(shows) => dispatch(remindersChanged({ shows }))}
        />
        <SwitchRow
          icon="dining"
          accent="green"
          title={t('account.notifications.tables')}
          subtitle={t('account.notifications.tablesHint')}
          value={reminders.tables}
          onValueChange={(tables) => dispatch(remindersChanged({ tables }))}
        />
        {push.openExactAlarmSettings && (
          <ListRow
            icon="clock"
            accent="teal"
            title={t('reminders.exactAlarms.title')}
            subtitle={t('reminders.exactAlarms.hint')}
            onPress={() => void dispatch(openExactAlarmSettings())}
          />
        )}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('account.notifications.intro')}
      </AppText>
    </Screen>
  );
}
