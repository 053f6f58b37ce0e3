import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPoiSymbol, joinDetails } from '@/components/poi/poi-appearance';
import { AppText } from '@/components/ui/app-text';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { getParkEntrance } from '@/domain/map/ground';
import { findNearest } from '@/domain/map/nearest';
import { toWalkMinutes } from '@/domain/map/routing';
import type { MapRequest } from '@/hooks/use-map-focus';
import { useAppSelector } from '@/hooks/use-store';
import type { Park } from '@/store/api/generated';
import { selectPois } from '@/store/catalogue-slice';
import { selectResortPosition, selectWalkwayGraph } from '@/store/map-selectors';
import { selectParkingSpot } from '@/store/parking-slice';

import { useParkingDescription } from './use-parking-description';

const URGENT_SERVICE_KINDS = ['toilets', 'first_aid', 'baby_care'] as const;

interface FindOptionsProps {
  park: Park;
  onRequest: (request: MapRequest) => void;
  onSaveParking: () => void;
}

/** One tap from here to the route to an urgent service or to the car. */
export function FindOptions({ park, onRequest, onSaveParking }: FindOptionsProps): ReactElement {
  const { t } = useTranslation();
  const graph = useAppSelector(selectWalkwayGraph);
  const pois = useAppSelector(selectPois);
  const position = useAppSelector(selectResortPosition);
  const parkingSpot = useAppSelector(selectParkingSpot);
  const parkingDescription = useParkingDescription();

  const nearestServices = useMemo(
    () =>
      URGENT_SERVICE_KINDS.flatMap((kind) => {
        const candidates = pois.filter((poi) => poi.serviceKind === kind);
        const nearest = graph && findNearest(graph, position ?? getParkEntrance(park), candidates);
        return nearest ? { kind, poi: nearest.item, minutes: toWalkMinutes(nearest.metres) } : [];
      }),
    [graph, park, pois, position],
  );

  return (
    <>
      {!position && (
        <AppText variant="caption" color="textSecondary">
          {t('map.find.fromEntrance', { park: park.name })}
        </AppText>
      )}
      <ListGroup>
        {nearestServices.map(({ kind, poi, minutes }) => (
          <ListRow
            key={kind}
            {...getPoiSymbol(poi)}
            title={t(`map.find.${kind}`)}
            subtitle={joinDetails([poi.zone, t('map.walk', { minutes })])}
            onPress={() => onRequest({ poiId: poi.id, showRoute: true })}
          />
        ))}
        <ListRow
          icon="car"
          accent="orange"
          title={t(parkingSpot ? 'map.parking.title' : 'map.parking.save')}
          subtitle={parkingSpot ? parkingDescription : t('map.parking.privacy')}
          onPress={
            parkingSpot ? () => onRequest({ showParking: true, showRoute: true }) : onSaveParking
          }
        />
      </ListGroup>
    </>
  );
}
