import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { FavouriteButton } from '@/components/favourites/favourite-button';
import { WaitForecastCard } from '@/components/forecast/wait-forecast-card';
import { PartyEligibility } from '@/components/party/party-eligibility';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { PoiActions } from '@/components/poi/poi-actions';
import { getPoiSymbol } from '@/components/poi/poi-appearance';
import { PoiFacts } from '@/components/poi/poi-facts';
import { PoiFeatures } from '@/components/poi/poi-features';
import { PoiHeading } from '@/components/poi/poi-heading';
import { PoiLinks } from '@/components/poi/poi-links';
import { PoiUnavailable } from '@/components/poi/poi-unavailable';
import { ShowTimes } from '@/components/poi/show-times';
import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { PhotoScreen } from '@/components/ui/photo-screen';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useAppSelector } from '@/hooks/use-store';
import { useLocationTracking } from '@/hooks/use-user-location';
import { selectPoi } from '@/store/catalogue-slice';

export function PoiDetailScreen({ route }: StackScreenProps<'PoiDetail'>): ReactElement {
  const poi = useAppSelector((state) => selectPoi(state, route.params.poiId));
  useLiveUpdates();
  useLocationTracking();

  if (!poi) return <PoiUnavailable />;

  return (
    <PhotoScreen
      title={poi.name}
      photos={poi.photos}
      placeholder={<IconBadge {...getPoiSymbol(poi)} size={136} />}
      headerRight={<FavouriteButton poi={poi} variant="floating" />}
      footer={<PoiActions poi={poi} />}
    >
      <ConnectionBanner style={styles.banner} />
      <PoiHeading poi={poi} />
      <PoiFacts poi={poi} />
      <AppText>{poi.description}</AppText>
      <PoiFeatures poi={poi} />
      <WaitForecastCard poi={poi} />
      <PartyEligibility poi={poi} />
      <ShowTimes poi={poi} />
      <PoiLinks poi={poi} />
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  banner: { margin: 0 },
});
