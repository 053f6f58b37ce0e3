import Mapbox, {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
  type MapState,
} from '@rnmapbox/maps';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { ComponentRef, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@/domain/map/camera';
import { toCoordinates, toLngLat } from '@/domain/map/geometry';

import type { MapLayer, MapMarker, MapSource, MapViewComponent, MapViewProps } from './map-view';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const LOGO_LEFT = 16;
const ATTRIBUTION_LEFT = 104;

function renderLayer(layer: MapLayer): ReactElement {
  const filter = ['in', ['get', 'kind'], ['literal', layer.kinds]] as const;
  switch (layer.type) {
    case 'fill':
      return <FillLayer key={layer.id} id={layer.id} filter={filter} style={layer.style} />;
    case 'line':
      return <LineLayer key={layer.id} id={layer.id} filter={filter} style={layer.style} />;
    case 'circle':
      return <CircleLayer key={layer.id} id={layer.id} filter={filter} style={layer.style} />;
  }
}

// ShapeSource serialises its whole shape on each render.
const Source = memo(function Source({ source }: { source: MapSource }) {
  return (
    <ShapeSource id={source.id} shape={source.data}>
      {source.layers.map(renderLayer)}
    </ShapeSource>
  );
});

/**
 * On iOS a `MarkerView` moves into a native wrapper that ignores `pointerEvents` and takes every
 * touch within its bounds. Here those are one point, which the centred `children` overflow.
 */
function PointFrame({ children }: { children: ReactElement }): ReactElement {
  return (
    <View style={styles.point}>
      <View style={styles.overflow}>{children}</View>
    </View>
  );
}

function renderMarker({ key, coordinates, anchor, role, element }: MapMarker): ReactElement {
  const isPressable = role === 'pin' || role === 'selected';
  return (
    <MarkerView
      key={key}
      coordinate={toLngLat(coordinates)}
      anchor={ANCHORS[anchor]}
      allowOverlap
      isSelected={role === 'selected' || role === 'position'}
      pointerEvents={isPressable ? 'auto' : 'none'}
    >
      {!isPressable && Platform.OS === 'ios' ? <PointFrame>{element}</PointFrame> : element}
    </MarkerView>
  );
}

/** A style without tiles, sprites or glyphs, which therefore loads without a network. */
function buildStyleJson(backgroundColor: string): string {
  const paint = { 'background-color': backgroundColor };
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint }],
  });
}

function toCameraStop({ center, zoom }: MapCamera) {
  return { centerCoordinate: toLngLat(center), zoomLevel: zoom };
}

function MapboxView({
  ref,
  bounds,
  initialCamera,
  onCameraChange,
  ...props
}: MapViewProps): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [defaultSettings] = useState(() => toCameraStop(initialCamera));
  const maxBounds = useMemo(
    () => ({ ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] }),
    [bounds],
  );

  // MapView registers its events with the native view again whenever a handler changes.
  const handleCameraChanged = useCallback(
    ({ properties: { center, zoom } }: MapState) =>
      onCameraChange({ center: toCoordinates(center), zoom }),
    [onCameraChange],
  );

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) =>
      cameraRef.current?.setCamera({
        ...toCameraStop(camera),
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
        animationDuration: durationMs,
      }),
  }));

  return (
    <MapView
      accessibilityLabel={props.accessibilityLabel}
      style={StyleSheet.absoluteFill}
      styleJSON={buildStyleJson(props.backgroundColor)}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: props.attributionInset, left: LOGO_LEFT }}
      attributionPosition={{ bottom: props.attributionInset, left: ATTRIBUTION_LEFT }}
      onPress={props.onPress}
      onCameraChanged={handleCameraChanged}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultSettings}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        maxBounds={maxBounds}
      />
      {props.sources.map((source) => (
        <Source key={source.id} source={source} />
      ))}
      {props.markers.map(renderMarker)}
    </MapView>
  );
}

async function configureMapbox(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken);
  // Android creates a map view to apply this setting, so the token must be set first.
  Mapbox.setTelemetryEnabled(false);
}

/** Returns null without `accessToken`: Android crashes when a map view mounts without one. */
export function createMapboxView(accessToken: string | undefined): MapViewComponent | null {
  if (!accessToken) return null;
  void configureMapbox(accessToken);
  return MapboxView;
}

const styles = StyleSheet.create({
  point: { width: 1, height: 1 },
  overflow: { position: 'absolute', inset: -150, alignItems: 'center', justifyContent: 'center' },
});
