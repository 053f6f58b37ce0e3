import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMetresPerPoint, getMountedBounds } from '@/domain/map/camera';
import { isWithinBounds } from '@/domain/map/geometry';
import type { WalkRoute } from '@/domain/map/routing';
import type { MapFocus, MapRequest } from '@/hooks/use-map-focus';
import { useMapPalette } from '@/hooks/use-map-palette';
import { useAppSelector } from '@/hooks/use-store';
import type { MapMarker, MapSource, MapViewComponent } from '@/services/map-view';
import type { Ground, ResortMap } from '@/store/api/generated';
import { selectResortPosition } from '@/store/map-selectors';

import { buildGroundLayers, buildRouteLayers, ROUTE_KIND } from './map-layers';
import { PositionDot } from './position-dot';
import { useLandmarkMarkers } from './use-landmark-markers';
import type { MapCameraControls } from './use-map-camera';
import { usePoiMarkers } from './use-poi-markers';

interface MapCanvasProps {
  MapView: MapViewComponent;
  resortMap: ResortMap;
  focus: MapFocus;
  camera: MapCameraControls;
  attributionInset: number;
  onRequest: (request: MapRequest) => void;
  onPress: () => void;
}

function useMapSources(ground: Ground, route: WalkRoute | null): MapSource[] {
  const palette = useMapPalette();
  const groundSource = useMemo(
    () => ({ id: 'ground', data: ground, layers: buildGroundLayers(palette) }),
    [ground, palette],
  );

  return useMemo((): MapSource[] => {
    const features: MapSource['data']['features'] = (route ? [route] : []).map(({ line }) => ({
      type: 'Feature',
      properties: { kind: ROUTE_KIND },
      geometry: { type: 'LineString', coordinates: line },
    }));
    const data = { type: 'FeatureCollection', features } as const;
    return [groundSource, { id: 'route', data, layers: buildRouteLayers(palette) }];
  }, [groundSource, palette, route]);
}

function usePositionMarkers(zoom: number): MapMarker[] {
  const position = useAppSelector(selectResortPosition);
  if (!position) return [];
  const accuracyRadius = position.accuracyMetres / getMetresPerPoint(position.lat, zoom);
  const element = <PositionDot accuracyRadius={accuracyRadius} />;
  return [{ key: 'position', coordinates: position, anchor: 'center', role: 'position', element }];
}

/** The resort's ground, the route, and the markers that are in view. */
export function MapCanvas({
  MapView,
  resortMap,
  focus,
  camera: { mapRef, frame, layoutCamera, expandCluster, handleCameraChange },
  attributionInset,
  onRequest,
  onPress,
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { zoom } = layoutCamera;
  const mountedBounds = getMountedBounds(layoutCamera, frame);
  const markers = [
    ...useLandmarkMarkers(resortMap.ground, zoom, focus.destination, onRequest),
    ...usePoiMarkers({ focus, zoom, onRequest, onClusterPress: expandCluster }),
    ...usePositionMarkers(zoom),
  ];

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('map.label')}
      backgroundColor={useMapPalette().land}
      sources={useMapSources(resortMap.ground, focus.route)}
      markers={markers.filter((marker) => isWithinBounds(marker.coordinates, mountedBounds))}
      initialCamera={layoutCamera}
      bounds={resortMap.bounds}
      attributionInset={attributionInset}
      onCameraChange={handleCameraChange}
      onPress={onPress}
    />
  );
}
