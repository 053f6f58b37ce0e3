import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { listAmenitySymbols } from '@/components/hotels/amenity-symbols';
import { HotelGate } from '@/components/hotels/hotel-gate';
import { HotelHeading } from '@/components/hotels/hotel-heading';
import { RoomCard } from '@/components/hotels/room-card';
import { PoiRow } from '@/components/poi/poi-row';
import { useOnlineAction } from '@/components/poi/use-online-action';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Fact, FactRow } from '@/components/ui/fact';
import { PhotoScreen } from '@/components/ui/photo-screen';
import { PriceFooter } from '@/components/ui/price-footer';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppSelector } from '@/hooks/use-store';
import type { Hotel } from '@/store/api/generated';
import { selectPois } from '@/store/catalogue-slice';

function HotelFooter({ hotel }: { hotel: Hotel }): ReactElement {
  const { t } = useTranslation();
  const { formatShortPrice } = useFormat();
  const navigation = useNavigation();
  const runOnline = useOnlineAction();
  const action = {
    label: t('hotels.chooseDates'),
    onPress: () => runOnline(() => navigation.navigate('RoomSearch', { hotelId: hotel.id })),
  };

  if (hotel.fromPriceCents === null) return <Button {...action} />;
  return (
    <PriceFooter
      price={t('tickets.fromPrice', { price: formatShortPrice(hotel.fromPriceCents) })}
      caption={t('hotels.priceUnit.night')}
      action={action}
    />
  );
}

function HotelDetail({ hotel }: { hotel: Hotel }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isSingleColumn = useIsSingleColumn();
  const restaurants = useAppSelector(selectPois).filter(
    (poi) => poi.hotelId === hotel.id && poi.type === 'restaurant',
  );
  useLiveUpdates();

  return (
    <PhotoScreen title={hotel.name} photos={hotel.photos} footer={<HotelFooter hotel={hotel} />}>
      <HotelHeading hotel={hotel} variant="display" />
      <AppText>{hotel.description}</AppText>
      <FactRow>
        {listAmenitySymbols(hotel.amenities).map(({ amenity, icon, accent }) => (
          <View key={amenity} style={isSingleColumn ? styles.wideAmenity : styles.amenity}>
            <Fact icon={icon} accent={accent} value={t(`hotels.amenity.${amenity}`)} />
          </View>
        ))}
      </FactRow>
      <Button
        variant="secondary"
        icon="pin"
        label={t('common.showOnMap')}
        onPress={() => openTab('Map', { hotelId: hotel.id })}
      />
      <SectionHeader title={t('hotels.rooms')} />
      {hotel.roomTypes.map((roomType) => (
        <RoomCard key={roomType.id} roomType={roomType} />
      ))}
      {restaurants.length > 0 && <SectionHeader title={t('hotels.restaurants')} />}
      {restaurants.map((restaurant) => (
        <PoiRow key={restaurant.id} poi={restaurant} />
      ))}
    </PhotoScreen>
  );
}

export function HotelDetailScreen({ route }: StackScreenProps<'HotelDetail'>): ReactElement {
  return (
    <HotelGate hotelId={route.params.hotelId}>{(hotel) => <HotelDetail hotel={hotel} />}</HotelGate>
  );
}

const styles = StyleSheet.create({ amenity: { width: '47%' }, wideAmenity: { width: '100%' } });
