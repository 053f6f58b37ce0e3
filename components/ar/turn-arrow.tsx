import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import type { ArLabel } from '@/domain/ar/label-layout';
import { type CameraOrientation, getAngleDifference } from '@/domain/ar/orientation';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

type Side = 'left' | 'right';

interface TurnArrowProps {
  target: ArLabel;
  fieldOfViewDegrees: number;
  orientation: SharedValue<CameraOrientation>;
}

/** Points the shorter way to `target` while it is out of view. */
export function TurnArrow({
  target: { bearing, poi },
  fieldOfViewDegrees,
  orientation,
}: TurnArrowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [side, setSide] = useState<Side | null>(null);

  useAnimatedReaction(
    (): Side | null => {
      const turn = getAngleDifference(orientation.get().heading, bearing);
      if (Math.abs(turn) <= fieldOfViewDegrees / 2) return null;
      return turn < 0 ? 'left' : 'right';
    },
    (currentSide, previousSide) => {
      if (currentSide !== previousSide) scheduleOnRN(setSide, currentSide);
    },
  );

  if (!side) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`ar.turn.${side}`, { name: poi.name })}
      style={[styles.arrow, styles[side]]}
    >
      <Icon
        name={side === 'left' ? 'chevronLeft' : 'chevronRight'}
        size={36}
        color={colors.onPrimary}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  arrow: {
    position: 'absolute',
    top: '64%',
    padding: spacing.md,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  left: { left: spacing.gutter },
  right: { right: spacing.gutter },
}));
