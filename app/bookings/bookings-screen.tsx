import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { BookingList } from '@/components/booking/booking-list';
import { BookingsFallback } from '@/components/booking/bookings-fallback';
import { BookingsNotice } from '@/components/booking/bookings-notice';
import { NoBookings } from '@/components/booking/no-bookings';
import { useBookingSummaries } from '@/components/booking/use-booking-summaries';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { groupBookings } from '@/domain/bookings/summary';
import { useBookingsRefresh } from '@/hooks/use-bookings-refresh';
import { useAppSelector } from '@/hooks/use-store';
import { selectHasLoadedBookings } from '@/store/bookings-slice';
import { selectNow } from '@/store/clock-slice';

const PERIODS = ['upcoming', 'past'] as const;

export function BookingsScreen({ navigation }: TabScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const summaries = useBookingSummaries();
  const now = useAppSelector(selectNow);
  const hasLoaded = useAppSelector(selectHasLoadedBookings);
  const refreshBookings = useBookingsRefresh();

  if (!hasLoaded && summaries.length === 0) {
    return (
      <Screen title={t('bookings.title')} headerVariant="large">
        <BookingsFallback isLoading />
      </Screen>
    );
  }

  const { pending, upcoming, past } = groupBookings(summaries, now);
  const visibleSummaries = period === 'upcoming' ? [...pending, ...upcoming] : past;

  return (
    <Screen
      title={t('bookings.title')}
      headerVariant="large"
      headerRight={
        <IconButton
          icon="plus"
          label={t('poi.buyTickets')}
          onPress={() => navigation.navigate('Tickets')}
        />
      }
      banner={
        <>
          <BookingsNotice />
          {summaries.length > 0 && (
            <View style={styles.periods}>
              <SegmentedControl
                label={t('bookings.title')}
                options={PERIODS.map((value) => ({ value, label: t(`bookings.period.${value}`) }))}
                value={period}
                onChange={setPeriod}
              />
            </View>
          )}
        </>
      }
      isScrollable={false}
    >
      <BookingList
        key={period}
        summaries={visibleSummaries}
        emptyState={<NoBookings period={period} />}
        onRefresh={refreshBookings}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
