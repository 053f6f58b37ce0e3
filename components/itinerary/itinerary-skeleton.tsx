import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radius, spacing } from '@/constants/theme';

const STOP_KEYS = [0, 1, 2, 3];

function StopSkeleton({ photoSize }: { photoSize: number }): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={photoSize} height={photoSize} radius={radius.md} />
      <View style={styles.texts}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={12} />
      </View>
    </View>
  );
}

export function ItinerarySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <StopSkeleton photoSize={96} />
        <Skeleton height={44} radius={radius.full} />
      </Card>
      {STOP_KEYS.map((key) => (
        <View key={key} style={styles.row}>
          <Skeleton width={42} height={16} />
          <Card isPadded={false} style={styles.stop}>
            <StopSkeleton photoSize={48} />
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
  stop: { flex: 1, padding: spacing.sm },
});
