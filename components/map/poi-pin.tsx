import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPoiSymbol, joinDetails, TYPE_SYMBOLS } from '@/components/poi/poi-appearance';
import { getStatusAppearance } from '@/components/poi/status-appearance';
import { useLiveStatus } from '@/hooks/use-live-status';
import { useTheme } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';

import { MapPin, type MapPinProps } from './map-pin';

interface PoiPinProps {
  poi: Poi;
  isNamed?: boolean;
  isSelected?: boolean;
  /** Above 1, the pin stands for a cluster of this size that includes `poi`. */
  clusterSize?: number;
  onPress: (poiId: string) => void;
}

/** Shows the wait, else when `poi` opens or that it is closed, else its icon. */
export const PoiPin = memo(function PoiPin({
  poi,
  isNamed,
  isSelected,
  clusterSize = 1,
  onPress,
}: PoiPinProps): ReactElement {
  const { t } = useTranslation();
  const { accents, tones } = useTheme();
  const liveStatus = useLiveStatus(poi);
  const status = liveStatus && getStatusAppearance(liveStatus, t);

  function getContent(): Pick<MapPinProps, 'color' | 'icon' | 'text'> {
    const symbol = poi.type === 'service' ? getPoiSymbol(poi) : TYPE_SYMBOLS[poi.type];
    if (status && liveStatus.waitMinutes !== null) {
      return { color: tones[status.tone].solid, text: status.label };
    }
    if (status && liveStatus.status !== 'open') {
      const icon = poi.type === 'attraction' ? undefined : symbol.icon;
      const time = liveStatus.nextShowTime ?? liveStatus.openTime;
      const text = time === null ? t('poi.status.closed') : t('map.opensAt', { time });
      return { color: tones.neutral.solid, icon, text };
    }
    return { color: accents[symbol.accent], icon: symbol.icon };
  }

  return (
    <MapPin
      {...getContent()}
      label={joinDetails([
        poi.name,
        status?.label,
        clusterSize > 1 && t('map.cluster', { count: clusterSize }),
      ])}
      hiddenCount={clusterSize - 1}
      caption={isNamed ? poi.name : undefined}
      isSelected={isSelected}
      onPress={() => onPress(poi.id)}
    />
  );
});
