import { shallowEqual } from 'react-redux';

import { getParkSchedule, type ParkSchedule } from '@/domain/poi/park-hours';
import type { Park } from '@/store/api/generated';
import { selectNow } from '@/store/clock-slice';

import { useAppSelector } from './use-store';

export function useParkSchedule(park: Park): ParkSchedule {
  return useAppSelector((state) => getParkSchedule(park, selectNow(state)), shallowEqual);
}
