import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getPoiSymbol } from '@/components/poi/poi-appearance';
import { StatusPill } from '@/components/poi/status-pill';
import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { Touchable } from '@/components/ui/touchable';
import type { ArLabel } from '@/domain/ar/label-layout';
import { type CameraOrientation, getAngleDifference } from '@/domain/ar/orientation';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles } from '@/hooks/use-theme';

export interface LabelMetrics {
  width: number;
  /** Includes the gap between rows. */
  rowHeight: number;
  pointsPerDegree: number;
}

interface ArLabelCardProps {
  label: ArLabel;
  isSelected: boolean;
  metrics: LabelMetrics;
  orientation: SharedValue<CameraOrientation>;
}

/** Sits on its parent's centre line, offset by the angle between the camera and its POI. */
export function ArLabelCard({
  label: { poi, bearing, distanceMetres, rowIndex },
  isSelected,
  metrics: { width, rowHeight, pointsPerDegree },
  orientation,
}: ArLabelCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDistance } = useFormat();

  const positionStyle = useAnimatedStyle(() => {
    const { heading, pitch } = orientation.get();
    return {
      transform: [
        { translateX: getAngleDifference(heading, bearing) * pointsPerDegree - width / 2 },
        { translateY: pitch * pointsPerDegree - rowIndex * rowHeight },
      ],
    };
  });

  return (
    <Animated.View style={[styles.anchor, { width, maxHeight: rowHeight }, positionStyle]}>
      <Touchable
        style={[styles.card, isSelected && styles.selectedCard]}
        onPress={() => navigation.navigate('PoiDetail', { poiId: poi.id })}
      >
        <View style={styles.line}>
          <IconBadge {...getPoiSymbol(poi)} size={26} />
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {poi.name}
          </AppText>
        </View>
        <View style={[styles.line, styles.details]}>
          <StatusPill poi={poi} />
          <AppText variant="caption" color="textSecondary">
            {formatDistance(distanceMetres)}
          </AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  anchor: { position: 'absolute', top: '52%', left: '50%' },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  selectedCard: { borderColor: colors.link, backgroundColor: colors.primaryTint },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { justifyContent: 'space-between' },
  name: { flex: 1 },
}));
