import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CardSkeletons } from '@/components/hotels/card-skeletons';
import { HotelCard } from '@/components/hotels/hotel-card';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectHotels } from '@/store/catalogue-slice';

export function HotelsScreen({ navigation }: StackScreenProps<'Hotels'>): ReactElement {
  const { t } = useTranslation();
  const hotels = useAppSelector(selectHotels);

  return (
    <Screen title={t('hotels.title')} banner={<ConnectionBanner />}>
      <CatalogueGate skeleton={<CardSkeletons />}>
        {hotels.map((hotel) => (
          <HotelCard
            key={hotel.id}
            hotel={hotel}
            fromCents={hotel.fromPriceCents}
            priceUnit="night"
            onPress={() => navigation.navigate('HotelDetail', { hotelId: hotel.id })}
          />
        ))}
        {hotels.length === 0 && (
          <EmptyState
            icon="bed"
            accent="violet"
            title={t('hotels.empty')}
            message={t('hotels.emptyMessage')}
            action={{
              label: t('account.help.contact'),
              onPress: () => navigation.navigate('Help'),
            }}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
