import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { maxFontScales } from '@/constants/theme';
import { getLowestAdultCents } from '@/domain/bookings/tickets';
import { INTENSITIES } from '@/domain/poi/attributes';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { type Park, type Poi, useListTicketAvailabilityQuery } from '@/store/api/generated';
import { selectPois } from '@/store/catalogue-slice';

const NO_VALUE = '–';

interface ValueCellProps {
  park: Park;
  label: string;
  value: string | number;
}

function ValueCell({ park, label, value }: ValueCellProps): ReactElement {
  const styles = useStyles();

  return (
    <AppText
      variant="label"
      align="center"
      aria-label={`${park.name}, ${label}: ${value}`}
      maxFontSizeMultiplier={maxFontScales.title}
      style={styles.value}
    >
      {value}
    </AppText>
  );
}

function PriceCell({
  date,
  ...cellProps
}: Omit<ValueCellProps, 'value'> & { date: string | null }): ReactElement {
  const { formatShortPrice } = useFormat();
  const { data: days = [] } = useListTicketAvailabilityQuery({ parkIds: [cellProps.park.id] });
  const priceCents = date
    ? days.find((day) => day.date === date)?.prices?.adultCents
    : getLowestAdultCents(days);
  return <ValueCell {...cellProps} value={priceCents ? formatShortPrice(priceCents) : NO_VALUE} />;
}

function ComparisonRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <AppText variant="small" color="textSecondary" align="center" aria-hidden>
        {label}
      </AppText>
      <View style={styles.values}>{children}</View>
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

  function renderRow(label: string, getValue: (park: Park) => string | number): ReactElement {
    return (
      <ComparisonRow key={label} label={label}>
        {parks.map((park) => (
          <ValueCell key={park.id} park={park} label={label} value={getValue(park)} />
        ))}
      </ComparisonRow>
    );
  }

  const priceLabel = dateText
    ? t('tickets.compare.priceOn', { date: dateText })
    : t('tickets.compare.priceFrom');
  const hoursLabel = dateText
    ? t('tickets.compare.hoursOn', { date: dateText })
    : t('tickets.compare.usualHours');

  return (
    <View>
      <ComparisonRow label={priceLabel}>
        {parks.map((park) => (
          <PriceCell key={park.id} park={park} label={priceLabel} date={date} />
        ))}
      </ComparisonRow>
      {renderRow(hoursLabel, formatHours)}
      {INTENSITIES.map((intensity) =>
        renderRow(t(`tickets.compare.rides.${intensity}`), (park) =>
          countPois(park, (poi) => poi.intensity === intensity),
        ),
      )}
      {renderRow(t('tickets.compare.shows'), (park) =>
        countPois(park, (poi) => poi.type === 'show'),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  values: { flexDirection: 'row', gap: spacing.sm },
  value: { flex: 1 },
}));
