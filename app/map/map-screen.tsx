import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routes';
import { MapSkeleton } from '@/components/map/map-skeleton';
import { ResortMapView } from '@/components/map/resort-map-view';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectMapErrorCode, selectResortMap } from '@/store/map-slice';
import { selectCurrentPark } from '@/store/poi-selectors';
import { syncWithServer } from '@/store/sync';

function MapLoadingState(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const hasFailed = useAppSelector((state) => selectMapErrorCode(state) !== null);

  return (
    <CatalogueGate skeleton={<MapSkeleton />}>
      {isOffline || hasFailed ? (
        <ErrorState
          isOffline={isOffline}
          message={isOffline ? t('poi.firstStartOffline') : undefined}
          onRetry={() => dispatch(syncWithServer())}
        />
      ) : (
        <MapSkeleton />
      )}
    </CatalogueGate>
  );
}

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const resortMap = useAppSelector(selectResortMap);
  const park = useAppSelector(selectCurrentPark);

  if (MapView && resortMap && park) {
    return (
      <ResortMapView MapView={MapView} resortMap={resortMap} park={park} params={route.params} />
    );
  }

  return (
    <Screen title={t('map.title')} headerVariant="large">
      {MapView ? (
        <MapLoadingState />
      ) : (
        <EmptyState
          icon="map"
          accent="green"
          title={t('map.unavailable.title')}
          message={t('map.unavailable.message')}
          action={{
            label: t('map.unavailable.action'),
            onPress: () => navigation.navigate('Explore'),
          }}
        />
      )}
    </Screen>
  );
}
