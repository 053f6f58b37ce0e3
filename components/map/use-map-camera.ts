import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarClearance } from '@/components/ui/use-tab-bar-clearance';
import {
  centerCamera,
  fitCamera,
  needsMarkerLayout,
  type MapCamera,
  type MapFrame,
} from '@/domain/map/camera';
import { getExpansionCamera, type Cluster } from '@/domain/map/clustering';
import { getBounds, toCoordinates, type Bounds, type Coordinates } from '@/domain/map/geometry';
import type { MapFocus, MapRequest } from '@/hooks/use-map-focus';
import type { MapViewHandle } from '@/services/map-view';

const ANIMATION_MS = 450;
/** The usual heights of the header with one banner, and of the card with the buttons above it. */
const HEADER_HEIGHT = 150;
const CARD_HEIGHT = 215;
const DETAIL_ZOOM = 16.5;
const ROUTE_FIT = { padding: 48, maxZoom: 17.5 };
/** The park spans the whole width; a tighter crop would cut off its outer pins. */
const PARK_FIT = { padding: -4, maxZoom: DETAIL_ZOOM };

export interface MapCameraControls {
  mapRef: RefObject<MapViewHandle | null>;
  frame: MapFrame;
  /** Follows the camera in coarse steps, so that markers are not laid out on every frame. */
  layoutCamera: MapCamera;
  handleCameraChange(camera: MapCamera): void;
  showBounds(bounds: Bounds): void;
  showPoint(point: Coordinates): void;
  expandCluster(cluster: Cluster<Coordinates>): void;
}

function getFocusCamera(focus: MapFocus, zoom: number, frame: MapFrame): MapCamera | null {
  const cardFrame = { ...frame, bottomInset: frame.bottomInset + CARD_HEIGHT };
  const point = focus.destination?.value ?? focus.stops[0];
  const isItineraryStop = focus.destination !== null && focus.stops.length > 0;
  if (focus.route && !isItineraryStop) {
    return fitCamera(getBounds(focus.route.line.map(toCoordinates)), cardFrame, ROUTE_FIT);
  }
  return point ? centerCamera(point, Math.max(zoom, DETAIL_ZOOM), cardFrame) : null;
}

/** Moves the camera to `focus` on each new `request`, and to the park when that changes. */
export function useMapCamera(
  request: MapRequest,
  focus: MapFocus,
  parkId: string,
  parkBounds: Bounds,
): MapCameraControls {
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + HEADER_HEIGHT;
  const bottomInset = useTabBarClearance();
  const frame = useMemo(
    () => ({ width, height, topInset, bottomInset }),
    [width, height, topInset, bottomInset],
  );
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const [layoutCamera, setLayoutCamera] = useState(
    () => getFocusCamera(focus, DETAIL_ZOOM, frame) ?? fitCamera(parkBounds, frame, PARK_FIT),
  );

  function moveCamera(camera: MapCamera | null): void {
    if (camera) mapRef.current?.moveCamera(camera, isMotionReduced ? 0 : ANIMATION_MS);
  }

  function showBounds(bounds: Bounds): void {
    moveCamera(fitCamera(bounds, frame, PARK_FIT));
  }

  const showFocus = useEffectEvent(() =>
    moveCamera(getFocusCamera(focus, layoutCamera.zoom, frame)),
  );
  const showPark = useEffectEvent(() => {
    if (!focus.destination && focus.stops.length === 0) showBounds(parkBounds);
  });
  // The first position moves the start of a route away from the entrance.
  const startsAtEntrance = focus.entrancePark !== null;
  useEffect(() => showFocus(), [request, startsAtEntrance]);
  useEffect(() => showPark(), [parkId]);

  const handleCameraChange = useCallback(
    (camera: MapCamera) =>
      setLayoutCamera((previous) =>
        needsMarkerLayout(previous, camera, frame) ? camera : previous,
      ),
    [frame],
  );

  return {
    mapRef,
    frame,
    layoutCamera,
    handleCameraChange,
    showBounds,
    showPoint: (point) =>
      moveCamera(centerCamera(point, Math.max(layoutCamera.zoom, DETAIL_ZOOM), frame)),
    expandCluster: (cluster) => moveCamera(getExpansionCamera(cluster, layoutCamera.zoom, frame)),
  };
}
