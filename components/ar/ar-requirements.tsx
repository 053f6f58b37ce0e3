import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import type { LocationStatus } from '@/domain/map/location';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useTheme } from '@/hooks/use-theme';
import type { CameraAccess } from '@/services/camera';

interface ArRequirementsProps {
  hasCompass: boolean;
  cameraAccess: CameraAccess;
  locationStatus: Exclude<LocationStatus, 'unknown'>;
  onRequestCamera: () => void;
  onRequestLocation: () => void;
}

/** Explains the first requirement of the AR view that is not met. */
export function ArRequirements({
  hasCompass,
  cameraAccess,
  locationStatus,
  onRequestCamera,
  onRequestLocation,
}: ArRequirementsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openTab = useOpenTab();
  const mapAction = { label: t('ar.openMap'), onPress: () => openTab('Map') };

  if (!hasCompass || locationStatus === 'away') {
    const reason = hasCompass ? 'away' : 'unsupported';
    return (
      <EmptyState
        icon="explore"
        accent="teal"
        title={t(`ar.${reason}.title`)}
        message={t(`ar.${reason}.message`)}
        action={mapAction}
      />
    );
  }
  if (cameraAccess !== 'granted') {
    const label = t(cameraAccess === 'blocked' ? 'common.openSettings' : 'ar.camera.allow');
    return (
      <EmptyState
        icon="camera"
        accent="pink"
        title={t('ar.camera.title')}
        message={t('ar.camera.message')}
        action={{ label, onPress: onRequestCamera }}
        secondaryAction={mapAction}
      />
    );
  }
  if (locationStatus === 'locating' || locationStatus === 'in_resort') {
    return (
      <EmptyState
        icon="locate"
        title={t('map.location.locating')}
        message={t('ar.location.locating')}
        secondaryAction={mapAction}
      >
        <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
      </EmptyState>
    );
  }
  const label = t(locationStatus === 'requestable' ? 'ar.location.allow' : 'common.openSettings');
  return (
    <EmptyState
      icon="locate"
      title={t(`ar.location.title.${locationStatus}`)}
      message={t('ar.location.message')}
      action={{ label, onPress: onRequestLocation }}
      secondaryAction={mapAction}
    />
  );
}
