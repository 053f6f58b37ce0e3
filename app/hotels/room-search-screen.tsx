import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { HotelGate } from '@/components/hotels/hotel-gate';
import { StayDatesPicker } from '@/components/hotels/stay-dates-picker';
import { formatGuests } from '@/components/hotels/stay-texts';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { Button } from '@/components/ui/button';
import { Counter } from '@/components/ui/counter';
import { Notice } from '@/components/ui/notice';
import { PriceFooter } from '@/components/ui/price-footer';
import { Screen } from '@/components/ui/screen';
import {
  countNights,
  createDraft,
  MAX_ADULT_COUNT,
  MAX_CHILD_COUNT,
  type Stay,
  validateStay,
} from '@/domain/bookings/stays';
import { useAppSelector } from '@/hooks/use-store';
import type { Hotel } from '@/store/api/generated';
import { selectToday } from '@/store/clock-slice';
import { selectIsOffline } from '@/store/connectivity-slice';

function RoomSearchForm({
  hotel,
  initialStay,
}: {
  hotel: Hotel;
  initialStay?: Stay;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isOffline = useAppSelector(selectIsOffline);
  const [draft, setDraft] = useState(() => createDraft(initialStay, today));

  const errors = validateStay(draft, hotel.roomTypes, today);
  const { checkIn, checkOut } = draft;
  const stay = checkIn && checkOut && !errors.dates ? { ...draft, checkIn, checkOut } : undefined;
  const searchAction = {
    label: t('hotels.search'),
    isDisabled: !stay || errors.guests !== undefined || isOffline,
    onPress: () => stay && navigation.navigate('RoomOffers', { hotelId: hotel.id, stay }),
  };

  const footer = (
    <>
      {errors.guests && <Notice tone="danger" message={t(`errors.${errors.guests}`)} />}
      {stay ? (
        <PriceFooter
          price={t('hotels.nightCount', { count: countNights(stay) })}
          caption={formatGuests(stay, t)}
          action={searchAction}
        />
      ) : (
        <Button {...searchAction} />
      )}
    </>
  );

  return (
    <Screen title={hotel.name} banner={<ConnectionBanner />} footer={footer}>
      <StayDatesPicker
        draft={draft}
        today={today}
        errorText={errors.dates && t(`errors.${errors.dates}`)}
        onChange={setDraft}
      />
      <Counter
        label={t('hotels.adults')}
        caption={t('hotels.adultAges')}
        value={draft.adults}
        min={1}
        max={MAX_ADULT_COUNT}
        onChange={(adults) => setDraft({ ...draft, adults })}
      />
      <Counter
        label={t('hotels.children')}
        caption={t('hotels.childAges')}
        value={draft.children}
        max={MAX_CHILD_COUNT}
        onChange={(children) => setDraft({ ...draft, children })}
      />
    </Screen>
  );
}

export function RoomSearchScreen({ route }: StackScreenProps<'RoomSearch'>): ReactElement {
  const { hotelId, stay } = route.params;
  return (
    <HotelGate hotelId={hotelId}>
      {(hotel) => <RoomSearchForm hotel={hotel} initialStay={stay} />}
    </HotelGate>
  );
}
