import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookTableButton } from '@/components/poi/poi-actions';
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

  const footer = (
    <View style={styles.footer}>
      <View style={styles.details}>
        {serviceType && (
          <AppText variant="caption" weight="medium">
            {t(`poi.serviceType.${serviceType}`)}
          </AppText>
        )}
        {openTime && (
          <AppText variant="caption" color="textSecondary">
            {t('poi.timeRange', { openTime, closeTime })}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('poi.menu.title')}
          variant="text"
          size="small"
          onPress={() => navigate('Menu', { restaurantId })}
        />
        {tableService && (
          <BookTableButton restaurantId={restaurantId} variant="tinted" size="small" />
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
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginLeft: 'auto',
  },
}));
