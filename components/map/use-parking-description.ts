import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/components/poi/poi-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { selectPoi } from '@/store/catalogue-slice';
import { selectParkingSpot } from '@/store/parking-slice';

/** The car park and note of the saved spot: "Mestral car park · Row C". */
export function useParkingDescription(): string {
  const { t } = useTranslation();
  const spot = useAppSelector(selectParkingSpot);
  const carPark = useAppSelector((state) => selectPoi(state, spot?.carParkId ?? ''));
  return joinDetails([carPark?.name, spot?.note]) || t('map.parking.pinned');
}
