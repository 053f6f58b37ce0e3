import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { PinnedBar } from '@/components/ui/pinned-bar';
import { Sheet } from '@/components/ui/sheet';
import { useTabBarClearance } from '@/components/ui/use-tab-bar-clearance';
import { getParkBounds } from '@/domain/map/ground';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useMapFocus, type MapRequest } from '@/hooks/use-map-focus';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MapViewComponent } from '@/services/map-view';
import type { Park, ResortMap } from '@/store/api/generated';
import { parkSelected } from '@/store/filters-slice';
import { selectParkingSpot } from '@/store/parking-slice';

import { FindOptions } from './find-options';
import { FocusCard } from './focus-card';
import { LocateButton } from './locate-button';
import { MapCanvas } from './map-canvas';
import { MapHeader } from './map-header';
import { ParkingForm } from './parking-form';
import { useMapCamera } from './use-map-camera';
import { useMapRequest } from './use-map-request';

interface ResortMapViewProps {
  MapView: MapViewComponent;
  resortMap: ResortMap;
  park: Park;
  params: MapRequest | undefined;
}

/** The full-bleed map with its floating controls, card and sheets. */
export function ResortMapView({
  MapView,
  resortMap,
  park,
  params,
}: ResortMapViewProps): ReactElement {
  useLiveUpdates();
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const clearance = useTabBarClearance();
  const hasParkingSpot = useAppSelector((state) => selectParkingSpot(state) !== null);
  const [request, setRequest] = useMapRequest(params, park.id);
  const [sheet, setSheet] = useState<'find' | 'parking' | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const focus = useMapFocus(request, park);
  const parkBounds = useMemo(() => getParkBounds(resortMap.ground, park), [resortMap, park]);
  const camera = useMapCamera(request, focus, park.id, parkBounds);
  const hasCard = focus.destination !== null || focus.stops.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (!hasCard) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setRequest({});
        return true;
      });
      return () => subscription.remove();
    }, [hasCard, setRequest]),
  );

  function showPark(nextPark: Park): void {
    setRequest({});
    dispatch(parkSelected(nextPark.id));
    // A different park moves the camera by itself.
    if (nextPark.id === park.id) camera.showBounds(parkBounds);
  }

  function closeSheetAndShow(nextRequest: MapRequest): void {
    setSheet(null);
    setRequest(nextRequest);
  }

  function showOrSaveParkingSpot(): void {
    if (hasParkingSpot) setRequest({ showParking: true, showRoute: true });
    else setSheet('parking');
  }

  // A stray tap on the map must not end a route.
  function handleMapPress(): void {
    if (focus.destination && !request.showRoute) setRequest({ routePoiIds: request.routePoiIds });
  }

  return (
    <View style={styles.screen}>
      <MapCanvas
        MapView={MapView}
        resortMap={resortMap}
        focus={focus}
        camera={camera}
        attributionInset={clearance + cardHeight}
        onRequest={setRequest}
        onPress={handleMapPress}
      />
      <MapHeader
        park={park}
        selectedPoiId={request.poiId}
        hasRoute={focus.route !== null}
        hasCard={hasCard}
        onParkChange={showPark}
      />
      <PinnedBar style={[styles.footer, { paddingBottom: clearance }]}>
        <View style={styles.buttons}>
          <Button
            variant="neutral"
            size="small"
            icon="toilets"
            label={t('map.find.open')}
            onPress={() => setSheet('find')}
            style={styles.findButton}
          />
          <IconButton
            icon="car"
            variant="floating"
            label={t('map.parking.button')}
            onPress={showOrSaveParkingSpot}
          />
          <LocateButton onLocate={camera.showPoint} />
        </View>
        <View
          onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
          style={hasCard && styles.card}
        >
          <FocusCard
            request={request}
            focus={focus}
            onRequest={setRequest}
            onEditParking={() => setSheet('parking')}
          />
        </View>
      </PinnedBar>
      <Sheet
        isOpen={sheet !== null}
        title={t(sheet === 'parking' ? 'map.parking.sheetTitle' : 'map.find.title')}
        onClose={() => setSheet(null)}
      >
        {sheet === 'parking' ? (
          <ParkingForm
            onSave={() => closeSheetAndShow({ showParking: true })}
            onRemove={() => closeSheetAndShow({})}
          />
        ) : (
          <FindOptions
            park={park}
            onRequest={closeSheetAndShow}
            onSaveParking={() => setSheet('parking')}
          />
        )}
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.page },
  footer: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  buttons: { alignSelf: 'flex-end', flexDirection: 'row', gap: spacing.sm },
  findButton: { borderWidth: 0, backgroundColor: colors.surface, boxShadow: shadows.raised },
  card: { paddingTop: spacing.md },
}));
