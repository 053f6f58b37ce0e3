import { useNavigation } from '@react-navigation/native';

import type { BookingKind } from '@/domain/bookings/purchase';

/** Returns a function that opens the screen of one booking. */
export function useOpenBooking(): (kind: BookingKind, id: string) => void {
  const { navigate } = useNavigation();

  return (kind, id) => {
    if (kind === 'tickets') navigate('Order', { orderId: id });
    else if (kind === 'hotel') navigate('HotelBooking', { bookingId: id });
    else navigate('TableBooking', { bookingId: id });
  };
}
