import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiRail } from '@/components/poi/poi-rail';
import type { ButtonAction } from '@/components/ui/button';
import type { PoiType } from '@/domain/poi/attributes';
import { EMPTY_FILTERS } from '@/domain/poi/filters';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersChanged } from '@/store/filters-slice';
import { selectHeadlineRides, selectUpcomingShows } from '@/store/poi-selectors';

export function HighlightRails(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const headlineRides = useAppSelector(selectHeadlineRides);
  const upcomingShows = useAppSelector(selectUpcomingShows);

  function createSeeAllAction(type: PoiType): ButtonAction {
    return {
      label: t('common.seeAll'),
      onPress: () => {
        dispatch(filtersChanged({ ...EMPTY_FILTERS, types: [type] }));
        openTab('Explore', {});
      },
    };
  }

  return (
    <>
      <PoiRail
        title={t('home.headlineRides')}
        pois={headlineRides}
        action={createSeeAllAction('attraction')}
      />
      <PoiRail
        title={t('home.upcomingShows')}
        pois={upcomingShows}
        action={createSeeAllAction('show')}
      />
    </>
  );
}
