import { selectParks } from '@/store/catalogue-slice';
import { selectToday } from '@/store/clock-slice';
import { selectNextVisitDate } from '@/store/itinerary-selectors';

import { useForecastRefresh } from './use-forecast-refresh';
import { useAppSelector } from './use-store';

/** Keeps the forecasts of the next visit after today stored, so that it can be planned offline. */
export function useNextVisitForecast(): void {
  const parks = useAppSelector(selectParks);
  const today = useAppSelector(selectToday);
  const date = useAppSelector(selectNextVisitDate);
  useForecastRefresh(date ? parks.map((park) => park.id) : [], date ?? today);
}
