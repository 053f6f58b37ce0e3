import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppSelector } from '@/hooks/use-store';
import type { Hotel } from '@/store/api/generated';
import { selectHotel } from '@/store/catalogue-slice';

import { CardSkeletons } from './card-skeletons';

interface HotelGateProps {
  hotelId: string;
  /** Renders the whole screen. */
  children: (hotel: Hotel) => ReactElement;
}

/** Renders `children` for a hotel in the catalogue, and otherwise says why it cannot. */
export function HotelGate({ hotelId, children }: HotelGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hotel = useAppSelector((state) => selectHotel(state, hotelId));

  if (hotel) return children(hotel);
  return (
    <Screen title={t('hotels.title')}>
      <CatalogueGate skeleton={<CardSkeletons />}>
        <EmptyState
          icon="bed"
          accent="violet"
          title={t('hotels.notFound')}
          message={t('hotels.notFoundMessage')}
          action={{ label: t('hotels.seeHotels'), onPress: () => navigation.navigate('Hotels') }}
        />
      </CatalogueGate>
    </Screen>
  );
}
