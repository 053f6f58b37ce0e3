import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMapPalette } from '@/hooks/use-map-palette';
import { createThemedStyles } from '@/hooks/use-theme';

const MIN_HALO_SIZE = 44;
const MAX_HALO_SIZE = 160;

/** The blue dot. `accuracyRadius`, in points, sizes its halo. */
export function PositionDot({ accuracyRadius }: { accuracyRadius: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useMapPalette().positionHalo;
  const size = Math.round(Math.min(MAX_HALO_SIZE, Math.max(MIN_HALO_SIZE, 2 * accuracyRadius)));

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.youAreHere')}
      style={[styles.halo, { width: size, height: size, backgroundColor }]}
    >
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows }) => ({
  halo: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
