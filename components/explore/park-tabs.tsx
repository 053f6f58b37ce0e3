import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAppSelector } from '@/hooks/use-store';
import { selectParks } from '@/store/catalogue-slice';

interface ParkTabsProps {
  parkId: string | undefined;
  onChange: (parkId: string) => void;
}

export function ParkTabs({ parkId, onChange }: ParkTabsProps): ReactElement {
  const { t } = useTranslation();
  const options = useAppSelector(selectParks).map((park) => ({ value: park.id, label: park.name }));

  return (
    <SegmentedControl
      label={t('explore.park')}
      options={options}
      value={parkId ?? null}
      onChange={onChange}
    />
  );
}
