import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';

import { AppText } from './app-text';
import { CalendarDay, type CalendarDayState } from './calendar-day';
import { IconButton } from './icon-button';

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

/** All dates are `YYYY-MM-DD` strings. */
interface CalendarProps {
  minDate: string;
  maxDate: string;
  /** The selected date, or the start of the selected range. */
  selectedDate?: string | null;
  rangeEndDate?: string | null;
  getDayState?: (date: string) => CalendarDayState | undefined;
  onSelectDate: (date: string) => void;
  /** Receives the first date of the month that became visible. */
  onMonthChange?: (firstDate: string) => void;
}

function toIsoDate(day: Date): string {
  return formatISO(day, { representation: 'date' });
}

function listWeekDays(monday: Date): Date[] {
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

function createFormatters(
  language: string,
): Record<'month' | 'weekday' | 'day', Intl.DateTimeFormat> {
  return {
    month: new Intl.DateTimeFormat(language, { month: 'long', year: 'numeric' }),
    weekday: new Intl.DateTimeFormat(language, { weekday: 'narrow' }),
    day: new Intl.DateTimeFormat(language, { weekday: 'long', day: 'numeric', month: 'long' }),
  };
}

export function Calendar({
  minDate,
  maxDate,
  selectedDate,
  rangeEndDate,
  getDayState,
  onSelectDate,
  onMonthChange,
}: CalendarProps): ReactElement {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  const weekStyle = [styles.row, isNarrow && styles.wideRow];
  const formatters = useMemo(() => createFormatters(i18n.language), [i18n.language]);
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDate ?? minDate)));
  const monthEnd = endOfMonth(month);
  const monthTitle = formatters.month.format(month);

  function shiftMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    setMonth(nextMonth);
    onMonthChange?.(toIsoDate(nextMonth));
  }

  function renderDay(day: Date): ReactElement {
    const date = toIsoDate(day);
    if (!isSameMonth(day, month)) return <View key={date} style={styles.cell} />;

    const state = date < minDate || date > maxDate ? { isDisabled: true } : getDayState?.(date);
    return (
      <CalendarDay
        key={date}
        {...state}
        date={date}
        dayOfMonth={day.getDate()}
        label={formatters.day.format(day)}
        isSelected={date === selectedDate || date === rangeEndDate}
        isInRange={Boolean(
          selectedDate && rangeEndDate && date > selectedDate && date < rangeEndDate,
        )}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <AppText variant="heading" role="heading" aria-live="polite" style={styles.cell}>
          {monthTitle.charAt(0).toUpperCase() + monthTitle.slice(1)}
        </AppText>
        <IconButton
          icon="chevronLeft"
          variant="plain"
          label={t('common.previousMonth')}
          isDisabled={toIsoDate(month) <= minDate}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevronRight"
          variant="plain"
          label={t('common.nextMonth')}
          isDisabled={toIsoDate(monthEnd) >= maxDate}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={weekStyle}>
        {listWeekDays(startOfWeek(month, WEEK_OPTIONS)).map((day) => (
          <AppText
            key={day.getDay()}
            variant="small"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {formatters.weekday.format(day)}
          </AppText>
        ))}
      </View>
      {eachWeekOfInterval({ start: month, end: monthEnd }, WEEK_OPTIONS).map((monday) => (
        <View key={toIsoDate(monday)} style={weekStyle}>
          {listWeekDays(monday).map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center' },
  // Seven 44-point days need part of the gutter on a 320-point screen.
  wideRow: { marginHorizontal: -spacing.md },
  cell: { flex: 1 },
});
