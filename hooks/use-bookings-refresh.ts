import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { refreshBookings } from '@/store/bookings-sync';

import { useAppDispatch } from './use-store';

/** Refreshes the stored bookings whenever the screen gains focus, and returns the same action. */
export function useBookingsRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(refreshBookings()), [dispatch]));
  return () => dispatch(refreshBookings());
}
