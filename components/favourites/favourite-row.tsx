import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PoiRow } from '@/components/poi/poi-row';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';

import { useUndoableRemoval } from './use-undoable-removal';

const REMOVAL_DISTANCE = 96;

/** A row that a swipe to the left removes. Its heart is the alternative to the gesture. */
export function FavouriteRow({ poi }: { poi: Poi }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const removeFavourite = useUndoableRemoval(poi);
  const isSwiping = useRef(false);

  function handlePress(): void {
    if (!isSwiping.current) navigation.navigate('PoiDetail', { poiId: poi.id });
  }

  return (
    <ReanimatedSwipeable
      testID={`favourite-swipe-${poi.id}`}
      rightThreshold={REMOVAL_DISTANCE}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={removeFavourite}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <AppText variant="label" color="onPrimary">
            {t('favourites.removeAction')}
          </AppText>
          <Icon name="trash" color={colors.onPrimary} />
        </View>
      )}
    >
      <PoiRow poi={poi} onPress={handlePress} onRemoveFavourite={removeFavourite} />
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ radius, spacing, tones }) => ({
  container: { marginBottom: spacing.md, borderRadius: radius.card },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: tones.danger.solid,
  },
}));
