import type { CircleLayerStyle, FillLayerStyle, LineLayerStyle } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { MapCamera } from '@/domain/map/camera';
import type { Bounds, Coordinates } from '@/domain/map/geometry';

/** A style layer, with its paint and layout properties merged and in camel case. */
export type MapLayer = {
  id: string;
  /** The values of the `kind` property that the layer draws. */
  kinds: string[];
} & (
  | { type: 'fill'; style: FillLayerStyle }
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'circle'; style: CircleLayerStyle }
);

export interface MapSource {
  id: string;
  data: FeatureCollection;
  /** Bottom first. */
  layers: MapLayer[];
}

/** Text is drawn with markers: a symbol layer disappears when its glyphs cannot be loaded. */
export interface MapMarker {
  key: string;
  coordinates: Coordinates;
  anchor: 'center' | 'bottom';
  /** `selected` and `position` lie above the others. `label` and `position` have no action. */
  role: 'label' | 'pin' | 'selected' | 'position';
  element: ReactElement;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  accessibilityLabel: string;
  backgroundColor: string;
  /** Bottom first. The ids and their order must not change. */
  sources: MapSource[];
  markers: MapMarker[];
  initialCamera: MapCamera;
  /** Limits the camera's centre. */
  bounds: Bounds;
  /** The distance of the attribution from the bottom edge, in points. */
  attributionInset: number;
  /** Called on every frame of a camera movement. */
  onCameraChange(camera: MapCamera): void;
  onPress(): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
