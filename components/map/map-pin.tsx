import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { MapLabel } from './map-label';

/** Pins keep their size at large text settings, or they would hide the map and each other. */
const MAX_FONT_SCALE = 1.2;

export interface MapPinProps {
  label: string;
  color: string;
  icon?: IconName;
  text?: string;
  /** Shown above the pin. */
  caption?: string;
  /** The number of other POIs that the pin stands for. */
  hiddenCount?: number;
  isSelected?: boolean;
  onPress: () => void;
}

/** A bubble whose pointer touches the marker's coordinates. */
export function MapPin({
  label,
  color,
  icon,
  text,
  caption,
  hiddenCount = 0,
  isSelected = false,
  onPress,
}: MapPinProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable aria-label={label} haptic="selection" onPress={onPress} style={styles.pin}>
      {caption !== undefined && <MapLabel text={caption} variant="caption" />}
      <View
        style={[
          styles.bubble,
          text !== undefined && styles.textBubble,
          isSelected && styles.selectedBubble,
          { backgroundColor: color },
        ]}
      >
        {icon && (
          <Icon name={icon} variant="bold" size={isSelected ? 22 : 17} color={colors.white} />
        )}
        {text !== undefined && (
          <AppText
            variant={isSelected ? 'heading' : 'caption'}
            weight="bold"
            color="white"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={!isSelected && styles.text}
          >
            {text}
          </AppText>
        )}
      </View>
      <View style={styles.pointer} />
      {hiddenCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="small" weight="bold" color="white" allowFontScaling={false}>
            {`+${hiddenCount}`}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function ClusterPin({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('map.cluster', { count });
  const styles = useStyles();

  return (
    <Touchable aria-label={label} haptic="selection" onPress={onPress} style={styles.cluster}>
      <View style={[styles.bubble, styles.clusterBubble]}>
        <AppText
          variant="caption"
          weight="bold"
          color="white"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {count}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing, typography }) => ({
  pin: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    paddingHorizontal: 6,
  },
  bubble: {
    minWidth: 31,
    minHeight: 31,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.white,
    boxShadow: shadows.raised,
  },
  textBubble: { minHeight: 28, paddingHorizontal: spacing.sm },
  text: { lineHeight: typography.small.lineHeight },
  selectedBubble: { minWidth: 42, minHeight: 42, borderRadius: radius.sheet, borderWidth: 3 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.primary,
  },
  pointer: {
    marginTop: -1,
    borderTopWidth: 7,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderTopColor: colors.white,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
  },
  cluster: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clusterBubble: { backgroundColor: colors.primary },
}));
