import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getLowestAdultCents } from '@/domain/bookings/tickets';
import { INTENSITIES } from '@/domain/poi/attributes';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { type Park, type Poi, useListTicketAvailabilityQuery } from '@/store/api/generated';
import { selectPois } from '@/store/catalogue-slice';

const NO_VALUE = '–';

function ParkPrice({ park, date }: { park: Park; date: string | null }): ReactNode {
  const { formatShortPrice } = useFormat();
  const { data: days = [] } = useListTicketAvailabilityQuery({ parkIds: [park.id] });
  const priceCents = date
    ? days.find((day) => day.date === date)?.prices?.adultCents
    : getLowestAdultCents(days);
  return priceCents ? formatShortPrice(priceCents) : NO_VALUE;
}

interface ComparisonRowProps {
  label: string;
  parks: Park[];
  getValue: (park: Park) => ReactNode;
}

function ComparisonRow({ label, parks, getValue }: ComparisonRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <AppText variant="small" color="textSecondary" align="center">
        {label}
      </AppText>
      <View style={styles.values}>
        {parks.map((park) => (
          <AppText key={park.id} variant="label" align="center" style={styles.value}>
            {getValue(park)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface ParkComparisonProps {
  parks: Park[];
  /** Without a date, the usual hours and the lowest prices are compared. */
  date: string | null;
}

/** One column for each park, aligned with the cards of `ParkPicker`. */
export function ParkComparison({ parks, date }: ParkComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const pois = useAppSelector(selectPois);
  const dateText = date && formatDate(date);

  function formatHours(park: Park): string {
    const hours = date ? park.hours.find((entry) => entry.date === date) : park;
    return hours ? `${hours.openTime}–${hours.closeTime}` : t('tickets.day.closed');
  }

  function countPois(park: Park, isMatch: (poi: Poi) => boolean): number {
    return pois.filter((poi) => poi.parkId === park.id && isMatch(poi)).length;
  }

  return (
    <View>
      <ComparisonRow
        label={
          date ? t('tickets.compare.priceOn', { date: dateText }) : t('tickets.compare.priceFrom')
        }
        parks={parks}
        getValue={(park) => <ParkPrice park={park} date={date} />}
      />
      <ComparisonRow
        label={
          date ? t('tickets.compare.hoursOn', { date: dateText }) : t('tickets.compare.usualHours')
        }
        parks={parks}
        getValue={formatHours}
      />
      {INTENSITIES.map((intensity) => (
        <ComparisonRow
          key={intensity}
          label={t(`tickets.compare.rides.${intensity}`)}
          parks={parks}
          getValue={(park) => countPois(park, (poi) => poi.intensity === intensity)}
        />
      ))}
      <ComparisonRow
        label={t('tickets.compare.shows')}
        parks={parks}
        getValue={(park) => countPois(park, (poi) => poi.type === 'show')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  values: { flexDirection: 'row', gap: spacing.sm },
  value: { flex: 1 },
}));
