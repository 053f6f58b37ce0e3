import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

const BAR_HEIGHTS = [32, 40, 54, 66, 78, 88, 92, 86, 74, 62, 50, 38];

export function ForecastSkeleton(): ReactElement {
  return (
    <Card>
      <SkeletonGroup>
        <Skeleton height={24} width="50%" />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} height={height} radius={6} style={styles.bar} />
          ))}
        </View>
        <Skeleton height={18} width="75%" />
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1 },
});
