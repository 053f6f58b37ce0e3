import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { Poi } from '@/store/api/generated';

import { PoiCard } from './poi-card';

interface PoiRailProps {
  title: string;
  pois: readonly Poi[];
  action?: ButtonAction;
}

/** A titled line of cards that extends through its parent's gutter; renders nothing when empty. */
export function PoiRail({ title, pois, action }: PoiRailProps): ReactElement | null {
  if (pois.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      <FlatList
        horizontal
        data={pois}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => <PoiCard poi={item} />}
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  list: { marginHorizontal: -spacing.gutter },
  cards: { gap: 10, paddingHorizontal: spacing.gutter },
});
