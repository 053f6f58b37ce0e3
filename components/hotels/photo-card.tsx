import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { spacing } from '@/constants/theme';

interface PhotoCardProps {
  photo: string | undefined;
  aspectRatio: number;
  onPress?: () => void;
  children: ReactNode;
}

export function PhotoCard({ photo, aspectRatio, onPress, children }: PhotoCardProps): ReactElement {
  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      <Photo path={photo} style={{ aspectRatio }} />
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  body: { gap: spacing.md, padding: spacing.md },
});
