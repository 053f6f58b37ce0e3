import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

export function ItinerarySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={176} />
      <Skeleton height={44} />
      <Skeleton height={66} />
      <Skeleton height={66} />
      <Skeleton height={66} />
    </SkeletonGroup>
  );
}
