import { useMemo } from 'react';

import { getDistanceMetres, type Coordinates } from '@/domain/map/geometry';
import { getParkEntrance } from '@/domain/map/ground';
import { buildMultiStopRoute, type WalkRoute } from '@/domain/map/routing';
import type { Hotel, Park, Poi } from '@/store/api/generated';
import { selectHotelsById, selectParksById, selectPoisById } from '@/store/catalogue-slice';
import { selectResortPosition, selectWalkwayGraph } from '@/store/map-selectors';
import { selectParkingSpot, type ParkingSpot } from '@/store/parking-slice';

import { useAppSelector } from './use-store';

const ARRIVAL_METRES = 20;

/** What the map is asked to show, by a route's parameters or by a tap. */
export interface MapRequest {
  poiId?: string;
  hotelId?: string;
  showParking?: boolean;
  showRoute?: boolean;
  routePoiIds?: string[];
}

export type Destination =
  | { kind: 'poi'; value: Poi }
  | { kind: 'hotel'; value: Hotel }
  | { kind: 'parking'; value: ParkingSpot };

export interface MapFocus {
  destination: Destination | null;
  /** The ordered stops of an itinerary. */
  stops: Poi[];
  route: WalkRoute | null;
  /** The park at whose entrance `route` starts; null when it starts at the user's position. */
  entrancePark: Park | null;
  /** Measured in a straight line, since `route` detours by the nearest walkway. */
  hasArrived: boolean;
}

/** Resolves `request`, ignoring unknown ids. The route follows the user's position. */
export function useMapFocus(request: MapRequest, currentPark: Park): MapFocus {
  const poisById = useAppSelector(selectPoisById);
  const hotelsById = useAppSelector(selectHotelsById);
  const parksById = useAppSelector(selectParksById);
  const parkingSpot = useAppSelector(selectParkingSpot);
  const graph = useAppSelector(selectWalkwayGraph);
  const { poiId = '', hotelId = '', showParking, showRoute, routePoiIds } = request;

  const destination = useMemo((): Destination | null => {
    const poi = poisById.get(poiId);
    const hotel = hotelsById.get(hotelId);
    if (poi) return { kind: 'poi', value: poi };
    if (hotel) return { kind: 'hotel', value: hotel };
    return showParking && parkingSpot ? { kind: 'parking', value: parkingSpot } : null;
  }, [hotelId, hotelsById, parkingSpot, poiId, poisById, showParking]);

  const stops = useMemo(
    () => routePoiIds?.flatMap((stopId) => poisById.get(stopId) ?? []) ?? [],
    [poisById, routePoiIds],
  );
  const itineraryRoute = useMemo(() => graph && buildMultiStopRoute(graph, stops), [graph, stops]);

  const target: Coordinates | undefined = showRoute ? destination?.value : undefined;
  const position = useAppSelector((state) => (target ? selectResortPosition(state) : null));
  const targetPark = parksById.get(poisById.get(poiId)?.parkId ?? '') ?? currentPark;
  const directRoute = useMemo(() => {
    if (!graph || !target) return null;
    return buildMultiStopRoute(graph, [position ?? getParkEntrance(targetPark), target]);
  }, [graph, position, target, targetPark]);

  return {
    destination,
    stops,
    route: target ? directRoute : itineraryRoute,
    entrancePark: position ? null : targetPark,
    hasArrived: !!position && !!target && getDistanceMetres(position, target) < ARRIVAL_METRES,
  };
}
