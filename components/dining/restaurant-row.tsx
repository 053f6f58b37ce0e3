import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookTableButton } from '@/components/poi/poi-actions';
import { joinDetails } from '@/components/poi/poi-appearance';
import { PoiRow } from '@/components/poi/poi-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';

export const RestaurantRow = memo(function RestaurantRow({
  restaurant,
}: {
  restaurant: Poi;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { id: restaurantId, serviceType, openTime, closeTime, tableService } = restaurant;
  const details = joinDetails([
    serviceType && t(`poi.serviceType.${serviceType}`),
    openTime && `${openTime}–${closeTime}`,
  ]);

  const footer = (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" style={styles.details}>
        {details}
      </AppText>
      <View style={[styles.actions, tableService && styles.fullWidth]}>
        <Button
          icon="menu"
          label={t('poi.menu.title')}
          variant="neutral"
          size="small"
          onPress={() => navigate('Menu', { restaurantId })}
        />
        {tableService && (
          <BookTableButton restaurantId={restaurantId} size="small" style={styles.bookButton} />
        )}
      </View>
    </View>
  );

  return <PoiRow poi={restaurant} footer={footer} style={styles.row} />;
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { marginBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  details: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fullWidth: { width: '100%' },
  bookButton: { flex: 1 },
}));
