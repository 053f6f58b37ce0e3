import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radius, sizes } from '@/constants/theme';

export function MapSkeleton(): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <SkeletonGroup>
      <Skeleton height={sizes.touchTarget} radius={radius.full} />
      <Skeleton height={height * 0.6} radius={radius.image} />
    </SkeletonGroup>
  );
}
