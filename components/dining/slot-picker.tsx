import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radius, spacing } from '@/constants/theme';
import { groupSlotsByMeal } from '@/domain/dining/slots';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/clock-slice';
import { selectIsNetworkConnected } from '@/store/connectivity-slice';

import { SlotGrid } from './slot-grid';
import type { TableSelection } from './use-table-selection';

const SKELETON_ROWS = [0, 1, 2];
const SKELETON_COLUMNS = [0, 1, 2, 3];

function SlotSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="30%" height={20} />
      {SKELETON_ROWS.map((row) => (
        <View key={row} style={styles.skeletonRow}>
          {SKELETON_COLUMNS.map((column) => (
            <Skeleton key={column} width="24%" height={36} radius={radius.full} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function SlotPicker({ selection }: { selection: TableSelection }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getErrorText = useErrorText();
  const today = useAppSelector(selectToday);
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const { date, nextDate, partySize } = selection;
  const { slots, isOutdated, error, refetch } = selection.tableSlots;

  // The footer explains an outage. A weak signal has no reconnection event, so it needs the retry.
  if (error && !isNetworkConnected) return null;
  if (error) {
    return (
      <Notice
        tone="warning"
        title={t('dining.form.slotsFailed')}
        message={getErrorText(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!slots || (isOutdated && slots.length === 0)) return <SlotSkeleton />;

  function getUnavailableText(slotCount: number): string {
    if (slotCount > 0) return t('dining.form.full', { partySize });
    return t(date === today ? 'dining.form.noSlotsToday' : 'dining.form.noSlots');
  }

  function getNextDateAction(): ButtonAction | undefined {
    if (nextDate === undefined) return undefined;
    const label = t('dining.form.tryDate', { date: formatDate(nextDate) });
    return { label, onPress: () => selection.selectDate(nextDate) };
  }

  return (
    <View aria-busy={isOutdated} style={[styles.meals, isOutdated && styles.outdated]}>
      {!isOutdated && !slots.some((slot) => slot.isAvailable) && (
        <Notice
          tone="warning"
          icon="calendar"
          message={getUnavailableText(slots.length)}
          action={getNextDateAction()}
        />
      )}
      {groupSlotsByMeal(slots).map((group) => (
        <SlotGrid
          key={group.meal}
          {...group}
          selectedSlot={selection.slot}
          onSelect={selection.selectSlot}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meals: { gap: spacing.lg },
  outdated: { opacity: 0.5, pointerEvents: 'none' },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
