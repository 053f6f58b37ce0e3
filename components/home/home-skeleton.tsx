import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radius, spacing } from '@/constants/theme';

import { BANNER_HEIGHT } from './promotion-carousel';

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={BANNER_HEIGHT} radius={radius.image} />
      <View style={styles.row}>
        {Array.from({ length: 6 }, (_, index) => (
          <Skeleton key={index} width={44} height={44} radius={radius.full} />
        ))}
      </View>
      <Skeleton height={62} />
      <Skeleton width="40%" height={18} />
      <View style={styles.row}>
        <Skeleton width="48%" height={188} radius={radius.image} />
        <Skeleton width="48%" height={188} radius={radius.image} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
