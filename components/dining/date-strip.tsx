import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/theme';
import type { BookingDay } from '@/domain/dining/slots';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectToday } from '@/store/clock-slice';

/** How much of the strip stays visible before the selected day: about two days. */
const SELECTION_OFFSET = 152;

interface DayTileProps {
  day: BookingDay;
  isSelected: boolean;
  isBooked: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

function DayTile({
  day: { date, isOpen },
  isSelected,
  isBooked,
  onPress,
  onLayout,
}: DayTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const isToday = useAppSelector(selectToday) === date;
  const bookedText = isBooked ? t('dining.form.booked') : null;
  const stateText = isOpen ? bookedText : t('dining.form.closed');

  function getColor(restingColor: ColorName): ColorName {
    if (isSelected) return 'onPrimary';
    return isOpen ? restingColor : 'textDisabled';
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(date, 'long'), stateText].filter(Boolean).join(', ')}
      testID={`table-day-${date}`}
      disabled={!isOpen}
      haptic="selection"
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.tile, !isOpen && styles.closed, isSelected && styles.selected]}
    >
      <AppText variant="small" color={getColor('textSecondary')}>
        {isToday ? t('dining.form.today') : formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="title" color={getColor('text')}>
        {Number(date.slice(-2))}
      </AppText>
      <AppText
        variant="small"
        color={isOpen ? getColor(isBooked ? 'success' : 'textSecondary') : 'textSecondary'}
      >
        {stateText ?? formatDate(date, 'month')}
      </AppText>
    </Touchable>
  );
}

interface DateStripProps {
  days: BookingDay[];
  selectedDate: string | undefined;
  /** The dates on which the visitor has a table at this restaurant. */
  bookedDates: string[];
  onSelect: (date: string) => void;
}

export function DateStrip({
  days,
  selectedDate,
  bookedDates,
  onSelect,
}: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByDate = useRef(new Map<string | undefined, number>());

  useEffect(() => {
    const offset = offsetsByDate.current.get(selectedDate) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTION_OFFSET) });
  }, [selectedDate]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('dining.date')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {days.map((day) => (
        <DayTile
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          isBooked={bookedDates.includes(day.date)}
          onPress={() => onSelect(day.date)}
          onLayout={({ nativeEvent }) => offsetsByDate.current.set(day.date, nativeEvent.layout.x)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: {
    minWidth: 60,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  closed: { borderColor: colors.panel, backgroundColor: colors.panel },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
