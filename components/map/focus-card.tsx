import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiRow } from '@/components/poi/poi-row';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import type { MapFocus, MapRequest } from '@/hooks/use-map-focus';
import { createThemedStyles } from '@/hooks/use-theme';

import { RouteActions, RouteSummary } from './route-bar';
import { useParkingDescription } from './use-parking-description';

interface FocusCardProps {
  request: MapRequest;
  focus: MapFocus;
  onRequest: (request: MapRequest) => void;
  onEditParking: () => void;
}

function DestinationFooter({
  request,
  focus: { route, entrancePark, hasArrived },
  onRequest,
}: Omit<FocusCardProps, 'onEditParking'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { routePoiIds, ...selection } = request;
  const clearSelection = () => onRequest({ routePoiIds });

  if (!request.showRoute || !route) {
    const showRoute = () => onRequest({ ...selection, showRoute: true });
    return <RouteActions onRoute={showRoute} onClose={clearSelection} />;
  }
  if (hasArrived) {
    return <RouteSummary title={t('map.route.arrived')} onEnd={clearSelection} />;
  }
  const distance = formatDistance(route.metres);
  return (
    <RouteSummary
      title={t('map.walk', { minutes: route.minutes })}
      subtitle={
        entrancePark
          ? t('map.route.fromEntrance', { distance, park: entrancePark.name })
          : t('map.route.fromUser', { distance })
      }
      onEnd={clearSelection}
    />
  );
}

/** The card of the selected POI, hotel or parking spot, or the summary of an itinerary. */
export function FocusCard({ onEditParking, ...props }: FocusCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDistance, formatDuration } = useFormat();
  const parkingDescription = useParkingDescription();
  const { destination, route, stops } = props.focus;
  const footer = <DestinationFooter {...props} />;

  switch (destination?.kind) {
    case 'poi':
      return <PoiRow poi={destination.value} footer={footer} style={styles.card} />;
    case 'hotel':
      return (
        <Card isPadded={false} style={styles.card}>
          <ListRow
            icon="bed"
            accent="violet"
            title={destination.value.name}
            subtitle={destination.value.tagline}
            onPress={() => navigation.navigate('HotelDetail', { hotelId: destination.value.id })}
          />
          {footer}
        </Card>
      );
    case 'parking':
      return (
        <Card isPadded={false} style={styles.card}>
          <ListRow
            icon="car"
            accent="orange"
            title={t('map.parking.title')}
            subtitle={parkingDescription}
            trailing={
              <IconButton icon="edit" label={t('map.parking.edit')} onPress={onEditParking} />
            }
          />
          {footer}
        </Card>
      );
  }

  if (stops.length === 0) return null;
  const total = route && {
    distance: formatDistance(route.metres),
    duration: formatDuration(route.minutes),
  };
  return (
    <Card isPadded={false} style={styles.card}>
      <RouteSummary
        title={t('map.route.stops', { count: stops.length })}
        subtitle={total ? t('map.route.total', total) : undefined}
        onEnd={() => props.onRequest({})}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { boxShadow: shadows.floating },
}));
