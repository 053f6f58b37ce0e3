import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import type { Coordinates } from '@/domain/map/geometry';
import { useUserLocation } from '@/hooks/use-user-location';

/** Tracks the position for its screen. Pressed without one, it centres once the first arrives. */
export function LocateButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { status, position, requestAccess } = useUserLocation();
  const isPending = useRef(false);

  const showPosition = useEffectEvent(onLocate);
  useEffect(() => {
    if (!position || !isPending.current) return;
    isPending.current = false;
    showPosition(position);
  }, [position]);

  function handlePress(): void {
    isPending.current = !position && status !== 'away';
    if (position) onLocate(position);
    else if (status === 'away' || status === 'locating') {
      showToast({ message: t(`map.location.${status}`), icon: 'navigate', tone: 'primary' });
    } else void requestAccess();
  }

  return (
    <IconButton
      icon="locate"
      variant="floating"
      iconVariant={position ? 'bold' : 'linear'}
      color={position ? 'link' : 'text'}
      label={t('map.locate')}
      onPress={handlePress}
    />
  );
}
