// Draws the app's layer definitions and markers with MapLibre, which runs in a browser.
import { Map as MapLibreMap, type LayerSpecification, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '@/domain/map/camera';
import { toLngLat } from '@/domain/map/geometry';
import type { MapLayer, MapSource, MapViewComponent, MapViewProps } from '@/services/map-view';

const LAYOUT_PROPERTIES = ['line-cap', 'line-join'];
const Z_INDEXES = { label: 0, pin: 1, position: 2, selected: 3 };

function toLayerSpecification(sourceId: string, layer: MapLayer): LayerSpecification {
  const properties = Object.entries(layer.style).map(
    ([name, value]) => [name.replace(/[A-Z]/g, '-$&').toLowerCase(), value] as const,
  );
  return {
    id: layer.id,
    type: layer.type,
    source: sourceId,
    filter: ['in', ['get', 'kind'], ['literal', layer.kinds]],
    layout: Object.fromEntries(properties.filter(([name]) => LAYOUT_PROPERTIES.includes(name))),
    paint: Object.fromEntries(properties.filter(([name]) => !LAYOUT_PROPERTIES.includes(name))),
  };
}

function buildStyle(backgroundColor: string, sources: MapSource[]): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(sources.map(({ id, data }) => [id, { type: 'geojson', data }])),
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...sources.flatMap(({ id, layers }) =>
        layers.map((layer) => toLayerSpecification(id, layer)),
      ),
    ],
  };
}

function MapLibreView({ ref, backgroundColor, sources, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  // A new object on each movement, so that the markers are projected again.
  const [projection, setProjection] = useState<{ map: MapLibreMap }>();
  const [isIdle, setIsIdle] = useState(false);

  const getInitialCamera = useEffectEvent(() => props.initialCamera);
  const handlePress = useEffectEvent(() => props.onPress());
  const handleCameraChange = useEffectEvent((camera: MapCamera) => props.onCameraChange(camera));

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const map = new MapLibreMap({
      ...getInitialCamera(),
      container: containerRef.current,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
    });
    map.on('click', () => handlePress());
    map.on('render', () => setIsIdle(false));
    map.on('idle', () => setIsIdle(true));
    map.on('styledata', () => setProjection({ map }));
    map.on('move', () => {
      setProjection({ map });
      handleCameraChange({ center: map.getCenter(), zoom: map.getZoom() });
    });
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    mapRef.current?.setStyle(buildStyle(backgroundColor, sources));
  }, [backgroundColor, sources]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => mapRef.current?.jumpTo(camera),
  }));

  return (
    <View testID={isIdle ? 'map-idle' : 'map-busy'} style={styles.map}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      {projection &&
        props.markers.map(({ key, coordinates, anchor, role, element }) => {
          const { x, y } = projection.map.project(toLngLat(coordinates));
          const style = {
            position: 'absolute',
            width: 'max-content',
            transform: `translate(${x}px, ${y}px) translate(-50%, ${anchor === 'bottom' ? -100 : -50}%)`,
            zIndex: Z_INDEXES[role],
            pointerEvents: role === 'label' || role === 'position' ? 'none' : 'auto',
          } as const;
          return (
            <div key={key} style={style}>
              {element}
            </div>
          );
        })}
    </View>
  );
}

/** The `preview:no-map-token` item simulates a build without a Mapbox token. */
export const fakeMapView: MapViewComponent | null = localStorage.getItem('preview:no-map-token')
  ? null
  : MapLibreView;

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
