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
  const { id: restaurantId, serviceType } = restaurant;

  const footer = (
    <View style={styles.footer}>
      <Button
        icon="menu"
        label={t('poi.menu.title')}
        variant="neutral"
        size="small"
        onPress={() => navigate('Menu', { restaurantId })}
      />
      {restaurant.tableService ? (
        <BookTableButton restaurantId={restaurantId} size="small" style={styles.action} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.service}>
          {serviceType && `${t(`poi.serviceType.${serviceType}`)} · `}
          {t('dining.form.walkInTitle')}
        </AppText>
      )}
    </View>
  );

  return <PoiRow poi={restaurant} footer={footer} style={styles.row} />;
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { marginBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: { flex: 1 },
  service: { flex: 1 },
}));
