import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface CalendarDayState {
  caption?: string;
  captionColor?: ColorName;
  isDisabled?: boolean;
}

interface CalendarDayProps extends CalendarDayState {
  date: string;
  dayOfMonth: number;
  label: string;
  isSelected: boolean;
  isInRange: boolean;
  onPress: () => void;
}

const MAX_FONT_SCALE = 1.3;

export function CalendarDay({
  date,
  dayOfMonth,
  label,
  caption,
  captionColor = 'textSecondary',
  isDisabled = false,
  isSelected,
  isInRange,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const dayColor = isDisabled ? 'textDisabled' : 'text';

  return (
    <Touchable
      testID={`calendar-day-${date}`}
      aria-label={caption ? `${label}, ${caption}` : label}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[styles.day, isInRange && styles.inRange, isSelected && styles.selected]}
    >
      <AppText
        variant="label"
        color={isSelected ? 'onPrimary' : dayColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {dayOfMonth}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant="small"
          color={isSelected ? 'onPrimary' : captionColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  day: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  inRange: { backgroundColor: colors.primaryTint },
  selected: { borderRadius: radius.md, backgroundColor: colors.primary },
}));
