import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import type { TicketQuantities } from '@/domain/bookings/tickets';
import { toggleValue } from '@/domain/poi/filters';
import { useErrorText } from '@/hooks/use-error-text';
import { useAppSelector } from '@/hooks/use-store';
import { type Park, useListTicketAvailabilityQuery } from '@/store/api/generated';
import { selectIsOffline } from '@/store/connectivity-slice';

import { CalendarSkeleton } from './calendar-skeleton';
import { ParkComparison } from './park-comparison';
import { ParkPicker } from './park-picker';
import { SelectionFooter } from './selection-footer';
import { TicketCalendar } from './ticket-calendar';
import { TicketCounters } from './ticket-counters';

interface TicketFormProps {
  parks: Park[];
  initialParkIds: string[];
  initialQuantities: TicketQuantities;
}

export function TicketForm({
  parks,
  initialParkIds,
  initialQuantities,
}: TicketFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOffline = useAppSelector(selectIsOffline);
  const [parkIds, setParkIds] = useState(initialParkIds);
  const [date, setDate] = useState<string | null>(null);
  const [quantities, setQuantities] = useState(initialQuantities);
  const [isComparing, setIsComparing] = useState(false);
  const hasParks = parkIds.length > 0;
  const availability = useListTicketAvailabilityQuery({ parkIds }, { skip: !hasParks });
  const days = hasParks ? availability.currentData : undefined;
  const calendarDays = days ?? (availability.isFetching ? availability.data : undefined);
  const selectedDay = days?.find((day) => day.date === date);

  const parkPicker = (
    <ParkPicker
      parks={parks}
      selectedIds={parkIds}
      onToggle={(parkId) => setParkIds(toggleValue(parkIds, parkId))}
    />
  );

  function renderFields(): ReactElement {
    if (calendarDays) {
      return (
        <>
          <TicketCalendar
            days={calendarDays}
            isLoading={!days}
            selectedDate={date}
            onSelectDate={setDate}
          />
          <TicketCounters
            quantities={quantities}
            prices={selectedDay?.prices ?? null}
            onChange={setQuantities}
          />
        </>
      );
    }
    if (!hasParks) {
      return (
        <EmptyState
          icon="ticket"
          title={t('tickets.noPark.title')}
          message={t('tickets.noPark.message')}
        />
      );
    }
    if (isOffline || availability.isError) {
      return (
        <ErrorState
          isOffline={isOffline}
          message={isOffline ? t('poi.needsConnection') : getErrorText(availability.error)}
          isRetrying={availability.isFetching}
          onRetry={availability.refetch}
        />
      );
    }
    return <CalendarSkeleton />;
  }

  return (
    <Screen
      title={t('tickets.title')}
      contentStyle={styles.content}
      footer={
        calendarDays && (
          <SelectionFooter
            parkIds={parkIds}
            days={days ?? []}
            selectedDay={selectedDay}
            quantities={quantities}
          />
        )
      }
    >
      <SectionHeader
        title={t('tickets.chooseParks')}
        action={{ label: t('tickets.compare.action'), onPress: () => setIsComparing(true) }}
      />
      {parkPicker}
      {renderFields()}
      <Sheet
        isOpen={isComparing}
        title={t('tickets.compare.title')}
        footer={<Button label={t('common.done')} onPress={() => setIsComparing(false)} />}
        onClose={() => setIsComparing(false)}
      >
        {parkPicker}
        <ParkComparison parks={parks} date={date} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
