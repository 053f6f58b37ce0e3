import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ArRequirements } from '@/components/ar/ar-requirements';
import { ArScene } from '@/components/ar/ar-scene';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { Screen } from '@/components/ui/screen';
import { useArSupport } from '@/hooks/use-ar-support';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useAppSelector } from '@/hooks/use-store';
import { useUserLocation } from '@/hooks/use-user-location';
import { selectPoi } from '@/store/catalogue-slice';

export function ArScreen({ route }: StackScreenProps<'Ar'>): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { hasCompass, cameraAccess, requestCameraAccess } = useArSupport();
  const { status, position, requestAccess } = useUserLocation();
  const selectedPoi = useAppSelector((state) => selectPoi(state, route.params?.poiId ?? ''));
  useLiveUpdates();

  if (hasCompass && cameraAccess === 'granted' && position) {
    return isFocused && isForeground ? (
      <ArScene position={position} selectedPoi={selectedPoi} />
    ) : null;
  }
  return (
    <Screen title={t('ar.title')}>
      <CatalogueGate>
        {hasCompass !== null && cameraAccess !== null && status !== 'unknown' && (
          <ArRequirements
            hasCompass={hasCompass}
            cameraAccess={cameraAccess}
            locationStatus={status}
            onRequestCamera={requestCameraAccess}
            onRequestLocation={requestAccess}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
