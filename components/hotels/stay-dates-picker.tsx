import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Calendar } from '@/components/ui/calendar';
import { Notice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { BOOKING_HORIZON_DAYS, type StayDraft } from '@/domain/bookings/stays';
import { addDaysToDate } from '@/domain/resort-time';
import { useFormat } from '@/hooks/use-format';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectTicketParkIdsByDate } from '@/store/itinerary-selectors';

const FIELDS = ['checkIn', 'checkOut'] as const;

interface StayDatesPickerProps {
  draft: StayDraft;
  today: string;
  errorText?: string;
  onChange: (draft: StayDraft) => void;
}

/** One calendar fills the active field: check-in first, then check-out. */
export function StayDatesPicker({
  draft,
  today,
  errorText,
  onChange,
}: StayDatesPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const ticketParkIdsByDate = useAppSelector(selectTicketParkIdsByDate);
  const [activeField, setActiveField] = useState<(typeof FIELDS)[number]>('checkIn');

  function selectDate(date: string): void {
    if (activeField === 'checkOut') {
      onChange({ ...draft, checkOut: date });
      return;
    }
    const checkOut = draft.checkOut && draft.checkOut > date ? draft.checkOut : undefined;
    onChange({ ...draft, checkIn: date, checkOut });
    setActiveField('checkOut');
  }

  return (
    <>
      <View role="radiogroup" style={[styles.fields, !isSingleColumn && styles.row]}>
        {FIELDS.map((field) => (
          <Touchable
            key={field}
            role="radio"
            aria-checked={field === activeField}
            style={[
              styles.field,
              !isSingleColumn && styles.column,
              field === activeField && styles.activeField,
            ]}
            onPress={() => setActiveField(field)}
          >
            <AppText variant="small" color="textSecondary">
              {t(`hotels.${field}`)}
            </AppText>
            <AppText variant="label" color={draft[field] ? 'text' : 'textSecondary'}>
              {draft[field] ? formatDate(draft[field]) : t('hotels.chooseDate')}
            </AppText>
          </Touchable>
        ))}
      </View>
      {errorText !== undefined && <Notice tone="danger" message={errorText} />}
      <Calendar
        minDate={today}
        maxDate={addDaysToDate(today, BOOKING_HORIZON_DAYS)}
        selectedDate={draft.checkIn}
        rangeEndDate={errorText === undefined ? draft.checkOut : undefined}
        getDayState={(date) =>
          date >= today && ticketParkIdsByDate.has(date)
            ? { caption: t('itinerary.editor.dayTickets'), captionColor: 'success' }
            : undefined
        }
        onSelectDate={selectDate}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  field: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  activeField: { borderColor: colors.link, backgroundColor: colors.primaryTint },
}));
