import { selectParks } from '@/store/catalogue-slice';
import { selectNextVisitDate } from '@/store/itinerary-selectors';
import { selectServiceDate } from '@/store/itinerary-slice';

import { useForecastRefresh } from './use-forecast-refresh';
import { useAppSelector } from './use-store';

/** Keeps the forecasts of today and of the next visit cached, so that planning works offline. */
export function useForecastPrefetch(): void {
  const parkIds = useAppSelector(selectParks).map((park) => park.id);
  const today = useAppSelector(selectServiceDate);
  const nextVisitDate = useAppSelector(selectNextVisitDate);

  useForecastRefresh(parkIds, today);
  useForecastRefresh(nextVisitDate ? parkIds : [], nextVisitDate ?? today);
}
