import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

import { selectIsSessionExpired } from '@/store/session-slice';
import { removeToken } from '@/store/token-storage';

import { useAppDispatch, useAppSelector } from './use-store';

/** A visitor may be showing one of these at a gate or a desk, so sign-in never covers them. */
const BOOKING_ROUTE_NAMES = ['Bookings', 'Order', 'HotelBooking', 'TableBooking'];

/** Opens sign-in once when the server refuses the token. */
export function useSessionExpiry(): void {
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContainerRefContext);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const wasExpired = useRef(isExpired);

  useEffect(() => {
    const hasJustExpired = isExpired && !wasExpired.current;
    wasExpired.current = isExpired;
    if (!hasJustExpired) return;

    void dispatch(removeToken());
    const routeName = navigation?.getCurrentRoute()?.name ?? '';
    if (!BOOKING_ROUTE_NAMES.includes(routeName)) navigation?.navigate('SignIn');
  }, [dispatch, isExpired, navigation]);
}
