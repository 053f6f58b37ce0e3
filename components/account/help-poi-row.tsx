import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Accent } from '@/constants/theme';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectPark } from '@/store/catalogue-slice';

interface HelpPoiRowProps {
  poi: Poi;
  title: string;
  icon: IconName;
  accent: Accent;
}

/** Opens the map at a service point. */
export function HelpPoiRow({ poi, ...rowProps }: HelpPoiRowProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const park = useAppSelector((state) => selectPark(state, poi.parkId ?? ''));

  return (
    <ListRow
      {...rowProps}
      subtitle={[park?.name, poi.zone].filter(Boolean).join(' · ') || t('common.showOnMap')}
      onPress={() => openTab('Map', { poiId: poi.id })}
    />
  );
}
