import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExactAlarmNotice } from '@/components/reminders/exact-alarm-notice';
import { ReminderPermissionNotice } from '@/components/reminders/permission-notice';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import type { Itinerary } from '@/domain/itinerary/types';
import { useForecastRefresh } from '@/hooks/use-forecast-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectForecast } from '@/store/forecast-slice';
import { itinerarySaved, selectServiceDate } from '@/store/itinerary-slice';

import { ChangesNotice } from './changes-notice';
import { DroppedStops } from './dropped-stops';
import { HistoryList } from './history-list';
import { ItinerarySkeleton } from './itinerary-skeleton';
import { NextCard } from './next-card';
import { ScheduleSummary } from './schedule-summary';
import { Timeline } from './timeline';

interface ItineraryProps {
  itinerary: Itinerary;
}

/** Fetches the itinerary's forecasts, and says so when typical waits stand in for them. */
function MissingForecastNotice({ itinerary }: ItineraryProps): ReactElement | null {
  const { t } = useTranslation();
  const { date, parkIds } = itinerary.settings;
  const { hasFailed, refresh } = useForecastRefresh(parkIds, date);
  const isOffline = useAppSelector(selectIsOffline);
  const isMissing = useAppSelector((state) =>
    parkIds.some((parkId) => !selectForecast(state, parkId, date)),
  );
  if (!isMissing || !(isOffline || hasFailed)) return null;

  const retryAction = { label: t('common.retry'), onPress: () => void refresh() };
  return (
    <Notice
      tone="neutral"
      message={t('itinerary.noForecast')}
      action={isOffline ? undefined : retryAction}
    />
  );
}

function NoStopsLeft({ itinerary: { history, settings } }: ItineraryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneCount = history.filter(({ outcome }) => outcome === 'done').length;
  const openEditor = () => navigation.navigate('ItineraryEditor', { date: settings.date });

  return doneCount > 0 ? (
    <EmptyState
      icon="flag"
      accent="green"
      title={t('itinerary.finished.title')}
      message={t('itinerary.finished.message', { count: doneCount })}
      action={{ label: t('itinerary.finished.action'), variant: 'secondary', onPress: openEditor }}
    />
  ) : (
    <EmptyState
      icon="hourglass"
      accent="orange"
      title={t('itinerary.nothingFits.title')}
      message={t('itinerary.nothingFits.message')}
      action={{ label: t('itinerary.edit'), onPress: openEditor }}
    />
  );
}

export function ItineraryView({ itinerary }: ItineraryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { settings, schedule, status } = itinerary;
  const isToday = useAppSelector(selectServiceDate) === settings.date;
  const [firstStop, ...laterStops] = schedule.stops;
  const hasReminder = schedule.stops.some(({ kind }) => kind === 'show' || kind === 'table');

  if (status === 'pending') return <ItinerarySkeleton />;
  if (status === 'failed') {
    return (
      <ErrorState
        title={t('itinerary.failed.title')}
        message={t('itinerary.failed.message')}
        onRetry={() => dispatch(itinerarySaved({ ...settings }))}
      />
    );
  }
  return (
    <>
      {!firstStop && <ChangesNotice itinerary={itinerary} />}
      {firstStop ? (
        <View style={styles.schedule}>
          {isToday && <NextCard stop={firstStop} date={settings.date} />}
          <ChangesNotice itinerary={itinerary} />
          <View>
            <ScheduleSummary schedule={schedule} />
            <Timeline stops={isToday ? laterStops : schedule.stops} date={settings.date} />
          </View>
        </View>
      ) : (
        <NoStopsLeft itinerary={itinerary} />
      )}
      <MissingForecastNotice itinerary={itinerary} />
      {hasReminder && <ReminderPermissionNotice />}
      {hasReminder && <ExactAlarmNotice />}
      <DroppedStops stops={schedule.droppedStops} date={settings.date} isToday={isToday} />
      <HistoryList itinerary={itinerary} />
    </>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: spacing.md },
});
