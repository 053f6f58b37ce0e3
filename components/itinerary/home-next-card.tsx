import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppSelector } from '@/hooks/use-store';
import { selectItinerary, selectServiceDate } from '@/store/itinerary-slice';

import { ChangesNotice } from './changes-notice';
import { NextCard } from './next-card';

/** The next stop of today's itinerary, if there is one. */
export function HomeNextCard(): ReactElement | null {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const date = useAppSelector(selectServiceDate);
  const itinerary = useAppSelector((state) => selectItinerary(state, date));
  const stop = itinerary?.schedule.stops[0];
  if (!itinerary || !stop) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('itinerary.title')}
        action={{ label: t('itinerary.seePlan'), onPress: () => openTab('Itinerary', { date }) }}
      />
      <NextCard stop={stop} date={date} />
      <ChangesNotice itinerary={itinerary} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
