import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/domain/map/geometry';
import { getParkBounds, getZoneLabelPositions } from '@/domain/map/ground';
import type { Destination, MapRequest } from '@/hooks/use-map-focus';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import type { MapMarker } from '@/services/map-view';
import type { Ground } from '@/store/api/generated';
import { selectHotels, selectParks, selectZones } from '@/store/catalogue-slice';
import { selectParkingSpot } from '@/store/parking-slice';

import { MapLabel } from './map-label';
import { MapPin, type MapPinProps } from './map-pin';

/** Below this zoom the map names parks; from it on, zones. */
const ZONE_ZOOM = 14.5;
const HOTEL_NAME_ZOOM = 15.25;

function createLabelMarker(id: string, text: string, coordinates: Coordinates): MapMarker {
  const element = <MapLabel text={text} variant="area" />;
  return { key: `label-${id}`, coordinates, anchor: 'center', role: 'label', element };
}

function createPinMarker(key: string, coordinates: Coordinates, props: MapPinProps): MapMarker {
  const role = props.isSelected ? 'selected' : 'pin';
  return { key, coordinates, anchor: 'bottom', role, element: <MapPin {...props} /> };
}

/** The markers that ignore the filters: area names, hotels and the parking spot. */
export function useLandmarkMarkers(
  ground: Ground,
  zoom: number,
  destination: Destination | null,
  onRequest: (request: MapRequest) => void,
): MapMarker[] {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const parks = useAppSelector(selectParks);
  const zones = useAppSelector(selectZones);
  const hotels = useAppSelector(selectHotels);
  const parkingSpot = useAppSelector(selectParkingSpot);
  const isOverview = zoom < ZONE_ZOOM;

  const labelMarkers = useMemo(() => {
    if (isOverview) {
      return parks.map((park) => {
        const { north } = getParkBounds(ground, park);
        return createLabelMarker(park.id, park.name, { lat: north, lng: park.centerLng });
      });
    }
    const positions = getZoneLabelPositions(ground);
    return zones.flatMap((zone) => {
      const position = positions.get(zone.id);
      return position ? createLabelMarker(zone.id, zone.name, position) : [];
    });
  }, [ground, isOverview, parks, zones]);

  const pinMarkers = hotels.map((hotel) =>
    createPinMarker(`hotel-${hotel.id}`, hotel, {
      label: hotel.name,
      color: accents.violet,
      icon: 'bed',
      caption: zoom >= HOTEL_NAME_ZOOM ? hotel.name : undefined,
      isSelected: destination?.value === hotel,
      onPress: () => onRequest({ hotelId: hotel.id }),
    }),
  );

  if (parkingSpot) {
    pinMarkers.push(
      createPinMarker('parking-spot', parkingSpot, {
        label: t('map.parking.title'),
        color: accents.orange,
        icon: 'car',
        isSelected: destination?.kind === 'parking',
        onPress: () => onRequest({ showParking: true }),
      }),
    );
  }

  return [...labelMarkers, ...pinMarkers];
}
