import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPoiCategoryLabel, joinDetails } from '@/components/poi/poi-appearance';
import { AppText } from '@/components/ui/app-text';
import { Photo } from '@/components/ui/photo';
import { radius, spacing } from '@/constants/theme';
import type { Poi } from '@/store/api/generated';

export function RestaurantBanner({ restaurant }: { restaurant: Poi }): ReactElement {
  const { t } = useTranslation();

  return (
    <Photo path={restaurant.photos[0]} hasScrim style={styles.photo}>
      <AppText variant="title" color="white" role="heading">
        {restaurant.name}
      </AppText>
      <AppText variant="caption" color="white">
        {joinDetails([getPoiCategoryLabel(restaurant, t), restaurant.zone])}
      </AppText>
    </Photo>
  );
}

const styles = StyleSheet.create({
  photo: {
    minHeight: 168,
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radius.image,
  },
});
