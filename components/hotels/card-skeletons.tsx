import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';

const CARD_KEYS = [0, 1];

export function CardSkeletons(): ReactElement {
  return (
    <SkeletonGroup>
      {CARD_KEYS.map((key) => (
        <Card key={key} isPadded={false} style={styles.card}>
          <Skeleton height={220} radius={0} />
          <View style={styles.body}>
            <Skeleton width="55%" height={20} />
            <Skeleton width="85%" height={14} />
            <Skeleton width="40%" height={28} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  body: { gap: spacing.md, padding: spacing.md },
});
