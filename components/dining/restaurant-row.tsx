import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookTableButton } from '@/components/poi/poi-actions';
import { PoiRow } from '@/components/poi/poi-row';
import { useDishCountText } from '@/components/poi/use-dish-count-text';
import { useHoursText } from '@/components/poi/use-hours-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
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
  const { id: restaurantId, serviceType, tableService } = restaurant;
  const hoursText = useHoursText(restaurant);
  const dishCountText = useDishCountText(restaurantId);

  const footer = (
    <View style={styles.footer}>
      {dishCountText !== null && (
        <View style={styles.dishCount}>
          <Pill icon="menu" tone="primary" label={dishCountText} />
        </View>
      )}
      <View style={styles.details}>
        {serviceType && (
          <AppText variant="caption" weight="medium">
            {t(`poi.serviceType.${serviceType}`)}
          </AppText>
        )}
        {hoursText !== null && (
          <AppText variant="caption" color="textSecondary">
            {hoursText}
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
  dishCount: { width: '100%', paddingTop: spacing.xs },
  details: { flexGrow: 1 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginLeft: 'auto',
  },
}));
