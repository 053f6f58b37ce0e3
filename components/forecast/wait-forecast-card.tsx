import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import { roundExpectedWait } from '@/domain/forecast';
import {
  countDaysBetween,
  formatMinute,
  getResortDate,
  getResortMinute,
  MINUTES_PER_DAY,
} from '@/domain/resort-time';
import { type BestTime, findBestTime, getChartDate, listHourlyWaits } from '@/domain/wait-chart';
import { useForecastRefresh } from '@/hooks/use-forecast-refresh';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { AttractionForecast, Poi } from '@/store/api/generated';
import { selectPark } from '@/store/catalogue-slice';
import { selectNow } from '@/store/clock-slice';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectForecast } from '@/store/forecast-slice';
import { selectPoiLive } from '@/store/live-slice';

import { ForecastSkeleton } from './forecast-skeleton';
import { WaitBars } from './wait-bars';

/** A ride's expected waits on the current or next opening day. Other POIs render nothing. */
export function WaitForecastCard({ poi }: { poi: Poi }): ReactElement | null {
  const date = useAppSelector((state) => {
    const park = selectPark(state, poi.parkId ?? '');
    return park && getChartDate(park, selectNow(state));
  });

  if (poi.type !== 'attraction' || !poi.parkId || !date) return null;
  return <ForecastLoader poiId={poi.id} parkId={poi.parkId} date={date} />;
}

interface ForecastLoaderProps {
  poiId: string;
  parkId: string;
  date: string;
}

function ForecastLoader({ poiId, parkId, date }: ForecastLoaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { hasFailed, refresh } = useForecastRefresh([parkId], date);
  const isOffline = useAppSelector(selectIsOffline);
  const parkForecast = useAppSelector((state) => selectForecast(state, parkId, date));

  if (parkForecast) {
    const forecast = parkForecast.attractions.find((attraction) => attraction.poiId === poiId);
    return forecast ? <ForecastChart forecast={forecast} date={date} /> : null;
  }
  if (isOffline) return <Notice tone="neutral" icon="chart" message={t('forecast.offline')} />;
  if (hasFailed) {
    return (
      <Notice
        tone="neutral"
        icon="chart"
        message={t('forecast.failed')}
        action={{ label: t('common.retry'), onPress: () => void refresh() }}
      />
    );
  }
  return <ForecastSkeleton />;
}

interface ForecastChartProps {
  forecast: AttractionForecast;
  date: string;
}

function ForecastChart({ forecast, date }: ForecastChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useAppSelector(selectNow);
  const isOpenNow = useAppSelector(
    (state) => selectPoiLive(state, forecast.poiId)?.status === 'open',
  );

  const daysAhead = countDaysBetween(getResortDate(now), date);
  const hours = listHourlyWaits(forecast, getResortMinute(now) - daysAhead * MINUTES_PER_DAY);
  const bestTime = findBestTime(hours, isOpenNow);
  if (!bestTime) return null;

  function getTitle(): string {
    if (daysAhead <= 0) return t('forecast.title.today');
    if (daysAhead === 1) return t('forecast.title.tomorrow');
    return t('forecast.title.date', { date: formatDate(date, 'short') });
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="label" role="heading">
          {getTitle()}
        </AppText>
        <Pill
          tone={bestTime.kind === 'any' ? 'neutral' : 'success'}
          label={t(`forecast.best.${bestTime.kind}`, {
            start: formatMinute(bestTime.startMinute),
            end: formatMinute(bestTime.endMinute),
          })}
        />
      </View>
      <View>
        <WaitBars hours={hours} bestTime={bestTime} />
        <AppText variant="caption" color="textSecondary">
          {getSummary(bestTime, t)}
        </AppText>
      </View>
    </Card>
  );
}

function getSummary({ kind, shortestWaitMinutes, busiestHour }: BestTime, t: TFunction): string {
  const longest = roundExpectedWait(busiestHour.waitMinutes);
  if (kind === 'any') return t('forecast.summary.steady', { wait: longest });
  return t(busiestHour.phase === 'current' ? 'forecast.summary.peakNow' : 'forecast.summary.peak', {
    shortest: roundExpectedWait(shortestWaitMinutes),
    longest,
    time: formatMinute(busiestHour.startMinute),
  });
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
