import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from '@/components/favourites/favourite-button';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import type { Poi } from '@/store/api/generated';

import { PoiPhoto } from './poi-photo';
import { StatusPill } from './status-pill';

const CARD_WIDTH = 148;
const MAX_WIDTH_SCALE = 1.7;

export const PoiCard = memo(function PoiCard({ poi }: { poi: Poi }): ReactElement {
  const navigation = useNavigation();
  const width = CARD_WIDTH * Math.min(Math.max(useFontScale(), 1), MAX_WIDTH_SCALE);

  return (
    <View testID={`poi-card-${poi.id}`} style={[styles.card, { width }]}>
      <Touchable
        onPress={() => navigation.navigate('PoiDetail', { poiId: poi.id })}
        style={styles.content}
      >
        <PoiPhoto poi={poi} hasScrim style={StyleSheet.absoluteFill} />
        <AppText variant="label" weight="bold" color="white" numberOfLines={3} style={styles.name}>
          {poi.name}
        </AppText>
        <StatusPill poi={poi} isOnPhoto />
      </Touchable>
      <View style={styles.corner}>
        <FavouriteButton poi={poi} variant="onScrim" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.image, overflow: 'hidden' },
  // Reversed, so that a screen reader announces the name before the status above it.
  content: {
    flexGrow: 1,
    minHeight: 188,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  name: { margin: spacing.xs, marginRight: spacing.xxl },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
