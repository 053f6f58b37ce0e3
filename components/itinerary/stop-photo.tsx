import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PoiPhoto } from '@/components/poi/poi-photo';
import { IconBadge } from '@/components/ui/icon-badge';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';

const ROW_PHOTO_SIZE = 48;
const BADGE_SCALE = 0.7;

interface StopPhotoProps {
  /** Undefined for the meal break. */
  poi: Poi | undefined;
  size?: number;
}

export function StopPhoto({ poi, size = ROW_PHOTO_SIZE }: StopPhotoProps): ReactElement {
  const styles = useStyles();
  const { radius } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: size > ROW_PHOTO_SIZE ? radius.card : radius.md,
  };

  if (poi) return <PoiPhoto poi={poi} badgeSize={size * BADGE_SCALE} style={frame} />;
  return (
    <View style={[styles.meal, frame]}>
      <IconBadge icon="dining" accent="green" size={size * BADGE_SCALE} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  meal: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.success.background,
  },
}));
