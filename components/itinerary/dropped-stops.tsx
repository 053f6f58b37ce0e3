import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { joinDetails } from '@/components/poi/poi-appearance';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { DroppedStop } from '@/domain/itinerary/types';
import { useAppSelector } from '@/hooks/use-store';
import { selectWeatherClosedStopIds } from '@/store/itinerary-selectors';

import { StopCard } from './stop-card';
import { describeDropReason } from './stop-texts';

interface DroppedStopsProps {
  stops: readonly DroppedStop[];
  date: string;
  isToday: boolean;
}

export function DroppedStops({ stops, date, isToday }: DroppedStopsProps): ReactElement | null {
  const { t } = useTranslation();
  const weatherClosedStopIds = useAppSelector(
    (state) => selectWeatherClosedStopIds(state, date),
    shallowEqual,
  );
  if (stops.length === 0) return null;

  return (
    <View role="group" aria-label={t('itinerary.leftOut.title')} style={styles.section}>
      <SectionHeader title={t('itinerary.leftOut.title')} count={stops.length} />
      {stops.map((stop) => (
        <StopCard
          key={stop.id}
          stop={stop}
          date={date}
          caption={joinDetails([
            stop.isRepeat && t('itinerary.again'),
            weatherClosedStopIds.includes(stop.id)
              ? t('itinerary.leftOut.weatherClosed')
              : describeDropReason(stop, isToday, t),
          ])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
