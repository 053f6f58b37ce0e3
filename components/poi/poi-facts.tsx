import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact, FactRow } from '@/components/ui/fact';
import { useFormat } from '@/hooks/use-format';
import { useWalkMinutes } from '@/hooks/use-walk-minutes';
import type { Poi } from '@/store/api/generated';

import { getPoiCategoryLabel, getPoiSymbol } from './poi-appearance';

const CATEGORY_CAPTION_KEYS = {
  attraction: 'poi.facts.intensity',
  show: 'poi.type.show',
  restaurant: 'poi.facts.cuisine',
  shop: 'poi.type.shop',
  service: 'poi.type.service',
} as const;

export function PoiFacts({ poi }: { poi: Poi }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const walkMinutes = useWalkMinutes(poi.id);
  const formatHeight = (height: number): string => t('poi.centimetres', { height });

  return (
    <FactRow>
      <Fact
        {...getPoiSymbol(poi)}
        value={getPoiCategoryLabel(poi, t)}
        label={t(CATEGORY_CAPTION_KEYS[poi.type])}
      />
      {poi.type === 'attraction' && (
        <Fact
          icon="ruler"
          value={poi.minHeightCm ? formatHeight(poi.minHeightCm) : t('poi.facts.anyHeight')}
          label={t('poi.facts.minHeight')}
        />
      )}
      {poi.minHeightAloneCm !== null && poi.minHeightAloneCm !== poi.minHeightCm && (
        <Fact
          icon="child"
          accent="pink"
          value={formatHeight(poi.minHeightAloneCm)}
          label={t('poi.facts.minHeightAlone')}
        />
      )}
      {poi.maxHeightCm !== null && (
        <Fact
          icon="ruler"
          accent="violet"
          value={formatHeight(poi.maxHeightCm)}
          label={t('poi.facts.maxHeight')}
        />
      )}
      {poi.serviceType !== null && (
        <Fact icon="cutlery" accent="orange" value={t(`poi.serviceType.${poi.serviceType}`)} />
      )}
      {poi.type === 'show' && poi.durationMinutes !== null && (
        <Fact
          icon="hourglass"
          accent="teal"
          value={formatDuration(poi.durationMinutes)}
          label={t('poi.facts.duration')}
        />
      )}
      {walkMinutes !== null && (
        <Fact
          icon="walk"
          accent="green"
          value={formatDuration(walkMinutes)}
          label={t('poi.facts.walk')}
        />
      )}
    </FactRow>
  );
}
