import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiRail } from '@/components/poi/poi-rail';
import { useAppSelector } from '@/hooks/use-store';
import { selectFavouritePois } from '@/store/favourites-slice';

export function FavouritesRail(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pois = useAppSelector(selectFavouritePois);

  return (
    <PoiRail
      title={t('favourites.railTitle')}
      pois={pois}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Favourites') }}
    />
  );
}
