import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

export function CardSkeletons(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={220} />
      <Skeleton width="60%" height={20} />
      <Skeleton width="80%" height={14} />
      <Skeleton height={220} />
    </SkeletonGroup>
  );
}
