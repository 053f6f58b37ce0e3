import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconBadge } from '@/components/ui/icon-badge';
import { Photo } from '@/components/ui/photo';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';

import { getPoiSymbol } from './poi-appearance';

interface PoiPhotoProps {
  poi: Poi;
  badgeSize?: number;
  hasScrim?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The thumbnail of `poi`, or its badge when it has no photo. */
export function PoiPhoto({ poi, badgeSize = 56, hasScrim, style }: PoiPhotoProps): ReactElement {
  const styles = useStyles();
  const [path] = poi.photos;

  return (
    <Photo path={path} size="small" hasScrim={hasScrim} style={[styles.photo, style]}>
      {path === undefined && <IconBadge {...getPoiSymbol(poi)} size={badgeSize} />}
    </Photo>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
}));
