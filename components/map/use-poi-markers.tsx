import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { quantizeZoom } from '@/domain/map/camera';
import { clusterItems, type Cluster } from '@/domain/map/clustering';
import { sortPoisByKey } from '@/domain/poi/sorting';
import type { MapFocus, MapRequest } from '@/hooks/use-map-focus';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import type { MapMarker } from '@/services/map-view';
import type { Poi } from '@/store/api/generated';
import { selectFilteredPois } from '@/store/poi-selectors';

import { ClusterPin, MapPin } from './map-pin';
import { PoiPin } from './poi-pin';

/** From this zoom on, pins are far enough apart to carry their names. */
const NAMED_ZOOM = 17.25;

interface PoiMarkerOptions {
  focus: MapFocus;
  zoom: number;
  onRequest: (request: MapRequest) => void;
  onClusterPress: (cluster: Cluster<Poi>) => void;
}

function isHeadlineRide(poi: Poi): boolean {
  return poi.isHeadline && poi.type === 'attraction';
}

/**
 * The selected POI and the filtered ones, clustered; a cluster with a headline ride shows its wait.
 * A route hides the unselected POIs, and an itinerary shows only its numbered stops.
 */
export function usePoiMarkers({
  focus: { destination, route, stops },
  zoom,
  onRequest,
  onClusterPress,
}: PoiMarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const pois = useAppSelector(selectFilteredPois);
  const selectedPoi = destination?.kind === 'poi' ? destination.value : null;
  const layoutZoom = quantizeZoom(zoom);
  const selectPoi = useCallback((poiId: string) => onRequest({ poiId }), [onRequest]);
  const clusters = useMemo(() => {
    const unselectedPois = pois.filter((poi) => poi !== selectedPoi);
    const headlineRidesFirst = sortPoisByKey(unselectedPois, (poi) =>
      isHeadlineRide(poi) ? 0 : 1,
    );
    return clusterItems(headlineRidesFirst, layoutZoom);
  }, [layoutZoom, pois, selectedPoi]);

  function createPoiMarker(poi: Poi): MapMarker {
    const isSelected = poi === selectedPoi;
    const isNamed = !isSelected && layoutZoom >= NAMED_ZOOM;
    return {
      key: `poi-${poi.id}`,
      coordinates: poi,
      anchor: 'bottom',
      role: isSelected ? 'selected' : 'pin',
      element: <PoiPin poi={poi} isNamed={isNamed} isSelected={isSelected} onPress={selectPoi} />,
    };
  }

  function createClusterMarker(cluster: Cluster<Poi>): MapMarker {
    const [firstPoi] = cluster.items;
    const count = cluster.items.length;
    if (firstPoi && count === 1) return createPoiMarker(firstPoi);
    const headlineRide = cluster.items.find(isHeadlineRide);
    const onPress = () => onClusterPress(cluster);
    return {
      key: `cluster-${firstPoi?.id}`,
      coordinates: cluster,
      anchor: 'bottom',
      role: 'pin',
      element: headlineRide ? (
        <PoiPin poi={headlineRide} clusterSize={count} onPress={onPress} />
      ) : (
        <ClusterPin count={count} onPress={onPress} />
      ),
    };
  }

  function createStopMarker(poi: Poi): MapMarker {
    const number = stops.flatMap((stop, index) => (stop === poi ? index + 1 : [])).join(', ');
    const isSelected = poi === selectedPoi;
    return {
      key: `stop-${poi.id}`,
      coordinates: poi,
      anchor: 'bottom',
      role: isSelected ? 'selected' : 'pin',
      element: (
        <MapPin
          label={t('map.route.stop', { number, name: poi.name })}
          color={accents.violet}
          text={number}
          isSelected={isSelected}
          onPress={() => onRequest({ poiId: poi.id, routePoiIds: stops.map((stop) => stop.id) })}
        />
      ),
    };
  }

  if (stops.length > 0) return [...new Set(stops)].map(createStopMarker);
  const markers = route ? [] : clusters.map(createClusterMarker);
  return selectedPoi ? [...markers, createPoiMarker(selectedPoi)] : markers;
}
