import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import { getSlotDate, getSlotTime, isAfterMidnight, type MealSlots } from '@/domain/dining/slots';
import { MINUTE_MS } from '@/domain/resort-time';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import type { TableSlot } from '@/store/api/generated';

const LARGE_FONT_SCALE = 1.3;

interface SlotGridProps extends MealSlots {
  selectedSlot: TableSlot | undefined;
  onSelect: (slot: TableSlot) => void;
}

/** The slots of one meal, one hour to a row. */
export function SlotGrid({ meal, slots, selectedSlot, onSelect }: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const { formatDate, formatDuration } = useFormat();
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const title = t([`dining.meal.${meal}`, 'dining.meal.other']);
  const sittingSlot = slots.find((slot) => slot === selectedSlot) ?? slots[0];
  const slotAfterMidnight = slots.find(isAfterMidnight);

  function renderSlot(slot: TableSlot): ReactElement {
    const time = getSlotTime(slot);
    return (
      <Chip
        key={slot.slotStart}
        role="radio"
        label={time}
        aria-label={slot.isAvailable ? time : t('dining.form.slotFull', { time })}
        isSelected={slot === selectedSlot}
        isDisabled={!slot.isAvailable}
        onPress={() => onSelect(slot)}
        style={[styles.slot, isTextLarge && styles.wideSlot]}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <View style={styles.header}>
        <Icon
          name={meal === 'dinner' ? 'moon' : 'sun'}
          variant="bold"
          size={20}
          color={meal === 'dinner' ? accents.violet : accents.orange}
        />
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {sittingSlot && (
          <AppText variant="caption" color="textSecondary" align="right" style={styles.sitting}>
            {t('dining.form.sitting', { duration: formatDuration(getSittingMinutes(sittingSlot)) })}
          </AppText>
        )}
      </View>
      <View style={styles.slots}>{slots.map(renderSlot)}</View>
      {slotAfterMidnight && (
        <AppText variant="caption" color="textSecondary">
          {t('dining.form.afterMidnight', {
            date: formatDate(getSlotDate(slotAfterMidnight), 'long'),
          })}
        </AppText>
      )}
    </View>
  );
}

function getSittingMinutes({ slotStart, slotEnd }: TableSlot): number {
  return (Date.parse(slotEnd) - Date.parse(slotStart)) / MINUTE_MS;
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sitting: { flex: 1 },
  slots: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  slot: { width: '25%', paddingHorizontal: spacing.xxs },
  wideSlot: { width: '50%' },
});
