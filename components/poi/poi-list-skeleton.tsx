import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

import { POI_ROW_HEIGHT } from './poi-row';

export function PoiListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} isPadded={false} style={styles.row}>
          <Skeleton width="30%" height={POI_ROW_HEIGHT} radius={0} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
            <Skeleton width="32%" height={22} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
});
