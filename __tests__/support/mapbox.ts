// Plays the native side of the real Mapbox components.
import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, View } from 'react-native';

import { toCoordinates, toLngLat, type Coordinates } from '@/domain/map/geometry';

import { advanceTime, renderApp } from './render-app';

/** `MapView` mounts its children only after its first layout. */
export async function layOutMap() {
  const container = screen.UNSAFE_getByType(MapView).findByType(View);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  await advanceTime(100);
}

export async function renderMap(query = '') {
  await renderApp(`map${query}`);
  await layOutMap();
}

export async function moveCamera({ center, zoom }: { center: Coordinates; zoom: number }) {
  const properties = { center: toLngLat(center), zoom };
  await act(async () => screen.UNSAFE_getByType(MapView).props.onCameraChanged({ properties }));
}

export async function pressMap() {
  await act(async () => screen.UNSAFE_getByType(MapView).props.onPress());
}

/** The camera that the app last asked the native view to move to. */
export function getRequestedCamera() {
  const [, stop] = NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall;
  const center = toCoordinates(JSON.parse(stop.centerCoordinate).geometry.coordinates);
  return { center, zoom: stop.zoom };
}

export function getRouteLine() {
  const source = screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === 'route');
  return source.props.shape.features[0]?.geometry.coordinates ?? null;
}
