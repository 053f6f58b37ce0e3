import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Counter } from '@/components/ui/counter';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import {
  changeVisit,
  createMealBreak,
  isTableBeforeArrival,
  type SettingsContext,
} from '@/domain/itinerary/settings';
import type { ItinerarySettings, WalkingPace } from '@/domain/itinerary/types';
import { formatMinute } from '@/domain/resort-time';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { selectPoisById } from '@/store/catalogue-slice';
import { selectReservations } from '@/store/itinerary-selectors';
import { selectParty } from '@/store/party-slice';

import { DateRow } from './date-row';
import { EarlyTableNotice } from './early-table-notice';
import { ParkChips } from './park-chips';
import { TimeRow } from './time-row';

const PACES: WalkingPace[] = ['relaxed', 'normal', 'brisk'];
const MEAL_DURATION_LIMITS = { min: 15, max: 120, step: 15 };

type TimeField = 'arrival' | 'departure' | 'mealTime';

interface VisitFormProps {
  settings: ItinerarySettings;
  context: SettingsContext;
  onChange: (settings: ItinerarySettings) => void;
}

export function VisitForm({ settings, context, onChange }: VisitFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const party = useAppSelector(selectParty);
  const poisById = useAppSelector(selectPoisById);
  const reservations = useAppSelector((state) => selectReservations(state, settings.date));
  const [openField, setOpenField] = useState<TimeField | null>(null);
  const { mealBreak } = settings;
  const earlyTables = reservations
    .filter((reservation) => isTableBeforeArrival(reservation, settings, context))
    .sort((first, second) => first.startMinute - second.startMinute);

  const update = (change: Partial<ItinerarySettings>) => onChange({ ...settings, ...change });
  const getTimeFieldProps = (field: TimeField) => ({
    label: t(`itinerary.editor.${field}`),
    isOpen: openField === field,
    onOpenChange: (isOpen: boolean) => setOpenField(isOpen ? field : null),
  });

  return (
    <>
      <ListGroup>
        <DateRow
          date={settings.date}
          context={context}
          onChange={(date) => onChange(changeVisit(settings, { date }, context))}
        />
        <TimeRow
          {...getTimeFieldProps('arrival')}
          icon="sun"
          accent="orange"
          minute={settings.arrivalMinute}
          onChange={(arrivalMinute) => update({ arrivalMinute })}
        />
        <TimeRow
          {...getTimeFieldProps('departure')}
          icon="moon"
          accent="violet"
          minute={settings.departureMinute}
          onChange={(departureMinute) => update({ departureMinute })}
        />
      </ListGroup>
      {earlyTables[0] && (
        <EarlyTableNotice
          reservation={earlyTables[0]}
          onArrivalChange={(arrivalMinute) => update({ arrivalMinute })}
        />
      )}
      <ParkChips
        settings={settings}
        context={context}
        onChange={(parkIds) => onChange(changeVisit(settings, { parkIds }, context))}
      />
      <View style={styles.field}>
        <AppText variant="label" role="heading">
          {t('itinerary.editor.pace')}
        </AppText>
        <SegmentedControl
          label={t('itinerary.editor.pace')}
          options={PACES.map((value) => ({ value, label: t(`itinerary.pace.${value}`) }))}
          value={settings.pace}
          onChange={(pace) => update({ pace })}
        />
      </View>
      <ListGroup>
        <ListRow
          icon="users"
          accent="violet"
          title={t('itinerary.editor.party')}
          subtitle={
            party.map((member) => member.name).join(', ') || t('itinerary.editor.partyHint')
          }
          onPress={() => navigation.navigate('Party')}
        />
        {reservations.map(({ id, restaurantId, startMinute }) => (
          <ListRow
            key={id}
            icon="lock"
            accent="teal"
            title={poisById.get(restaurantId)?.name ?? t('itinerary.unknownStop')}
            subtitle={t(
              earlyTables.some((table) => table.id === id)
                ? 'itinerary.editor.earlyTable.hint'
                : 'itinerary.editor.tableIncluded',
            )}
            value={formatMinute(startMinute)}
          />
        ))}
        <SwitchRow
          icon="dining"
          accent="green"
          title={t('itinerary.mealBreak')}
          value={mealBreak !== null}
          onValueChange={(isOn) =>
            update({ mealBreak: isOn ? createMealBreak(settings, context) : null })
          }
        />
        {mealBreak && (
          <TimeRow
            {...getTimeFieldProps('mealTime')}
            icon="clock"
            accent="green"
            minute={mealBreak.startMinute}
            onChange={(startMinute) => update({ mealBreak: { ...mealBreak, startMinute } })}
          />
        )}
        {mealBreak && (
          <View style={styles.counterRow}>
            {!isNarrow && <IconBadge icon="hourglass" accent="green" />}
            <View style={styles.counter}>
              <Counter
                {...MEAL_DURATION_LIMITS}
                label={t('itinerary.editor.mealDuration')}
                value={mealBreak.durationMinutes}
                valueText={t('poi.minutes', { minutes: mealBreak.durationMinutes })}
                onChange={(durationMinutes) =>
                  update({ mealBreak: { ...mealBreak, durationMinutes } })
                }
              />
            </View>
          </View>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  counter: { flex: 1 },
  counterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
