import type { Feature } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMountedBounds } from '@/domain/map/camera';
import { isWithinBounds, toLngLat } from '@/domain/map/geometry';
import type { UserPosition } from '@/domain/map/location';
import type { WalkRoute } from '@/domain/map/routing';
import type { MapFocus, MapRequest } from '@/hooks/use-map-focus';
import { useMapPalette } from '@/hooks/use-map-palette';
import { useAppSelector } from '@/hooks/use-store';
import type { MapLayer, MapMarker, MapSource, MapViewComponent } from '@/services/map-view';
import type { Ground, ResortMap } from '@/store/api/generated';
import { selectResortPosition } from '@/store/map-selectors';

import {
  buildGroundLayers,
  buildPositionLayers,
  buildRouteLayers,
  POSITION_KIND,
  ROUTE_KIND,
} from './map-layers';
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

function createSource(id: string, layers: MapLayer[], features: Feature[]): MapSource {
  return { id, layers, data: { type: 'FeatureCollection', features } };
}

function createRouteFeature({ line }: WalkRoute): Feature {
  const geometry = { type: 'LineString', coordinates: line } as const;
  return { type: 'Feature', properties: { kind: ROUTE_KIND }, geometry };
}

function createPositionFeature(position: UserPosition): Feature {
  return {
    type: 'Feature',
    properties: { kind: POSITION_KIND, accuracyMetres: position.accuracyMetres },
    geometry: { type: 'Point', coordinates: toLngLat(position) },
  };
}

function useMapSources(
  ground: Ground,
  route: WalkRoute | null,
  position: UserPosition | null,
): MapSource[] {
  const palette = useMapPalette();
  const groundSource = useMemo(
    () => ({ id: 'ground', data: ground, layers: buildGroundLayers(palette) }),
    [ground, palette],
  );

  return useMemo(
    () => [
      groundSource,
      createSource(
        'position',
        buildPositionLayers(palette),
        position ? [createPositionFeature(position)] : [],
      ),
      createSource('route', buildRouteLayers(palette), route ? [createRouteFeature(route)] : []),
    ],
    [groundSource, palette, position, route],
  );
}

function createPositionMarker(coordinates: UserPosition): MapMarker {
  return {
    key: 'position',
    coordinates,
    anchor: 'center',
    role: 'position',
    element: <PositionDot />,
  };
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
  const position = useAppSelector(selectResortPosition);
  const { zoom } = layoutCamera;
  const mountedBounds = getMountedBounds(layoutCamera, frame);
  const markers = [
    ...useLandmarkMarkers(resortMap.ground, zoom, focus.destination, onRequest),
    ...usePoiMarkers({ focus, zoom, onRequest, onClusterPress: expandCluster }),
    ...(position ? [createPositionMarker(position)] : []),
  ];

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('map.label')}
      backgroundColor={useMapPalette().land}
      sources={useMapSources(resortMap.ground, focus.route, position)}
      markers={markers.filter((marker) => isWithinBounds(marker.coordinates, mountedBounds))}
      initialCamera={layoutCamera}
      bounds={resortMap.bounds}
      attributionInset={attributionInset}
      onCameraChange={handleCameraChange}
      onPress={onPress}
    />
  );
}
