import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddToItineraryButton } from '@/components/itinerary/add-to-itinerary-button';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { sizes, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { isPlannable } from '@/domain/itinerary/choices';
import { useOpenTab } from '@/hooks/use-open-tab';
import type { Poi } from '@/store/api/generated';

import { useOnlineAction } from './use-online-action';

export function BookTableButton({
  restaurantId,
  ...buttonProps
}: { restaurantId: string } & Partial<Omit<ButtonProps, 'onPress'>>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const runOnline = useOnlineAction();

  return (
    <Button
      label={t('poi.bookTable')}
      onPress={() => runOnline(() => navigate('TableBookingForm', { restaurantId }))}
      {...buttonProps}
    />
  );
}

/** The pinned footer of the detail screen. */
export function PoiActions({ poi }: { poi: Poi }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isNarrow = useIsNarrow();
  const showOnMap = (): void => openTab('Map', { poiId: poi.id });
  const hasMainAction = poi.tableService || isPlannable(poi);

  return (
    <View style={styles.actions}>
      {hasMainAction && isNarrow ? (
        <IconButton
          icon="pin"
          color="link"
          label={t('common.showOnMap')}
          onPress={showOnMap}
          style={styles.mapButton}
        />
      ) : (
        <Button
          icon="pin"
          label={t('common.showOnMap')}
          variant={hasMainAction ? 'secondary' : 'primary'}
          onPress={showOnMap}
          style={hasMainAction ? styles.secondary : styles.main}
        />
      )}
      {poi.tableService && <BookTableButton restaurantId={poi.id} style={styles.main} />}
      <AddToItineraryButton poi={poi} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  secondary: { maxWidth: '50%' },
  mapButton: { width: sizes.button, height: sizes.button },
  main: { flex: 1 },
});
