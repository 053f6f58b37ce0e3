import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { getPoiHours } from '@/domain/poi/park-hours';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectPark } from '@/store/catalogue-slice';
import { selectNow } from '@/store/clock-slice';

/** Today's hours of `poi`, within those of its park; null when it has neither hours nor a park. */
export function useHoursText(poi: Poi): string | null {
  const { t } = useTranslation();
  const park = useAppSelector((state) => selectPark(state, poi.parkId ?? ''));
  const hours = useAppSelector((state) => getPoiHours(poi, park, selectNow(state)), shallowEqual);

  if (hours) return t('poi.timeRange', { ...hours });
  return park ? t('poi.closedToday') : null;
}
