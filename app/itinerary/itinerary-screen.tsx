import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routes';
import { ItinerarySkeleton } from '@/components/itinerary/itinerary-skeleton';
import { ItineraryView } from '@/components/itinerary/itinerary-view';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { joinDetails } from '@/components/poi/poi-appearance';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useAppSelector } from '@/hooks/use-store';
import { useLocationTracking } from '@/hooks/use-user-location';
import { selectParksById } from '@/store/catalogue-slice';
import { selectUpcomingItineraries } from '@/store/itinerary-slice';
import { selectParty } from '@/store/party-slice';

export function ItineraryScreen({ navigation, route }: TabScreenProps<'Itinerary'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const itineraries = useAppSelector(selectUpcomingItineraries);
  const parksById = useAppSelector(selectParksById);
  const partySize = useAppSelector(selectParty).length;
  useLiveUpdates();
  useLocationTracking();

  const itinerary =
    itineraries.find(({ settings }) => settings.date === route.params?.date) ?? itineraries[0];
  // A link may name a date that has no itinerary yet; the next new one is then for that date.
  const unplannedDate =
    itinerary?.settings.date === route.params?.date ? undefined : route.params?.date;
  const createItinerary = () => navigation.navigate('ItineraryEditor', { date: unplannedDate });

  if (!itinerary) {
    return (
      <Screen title={t('itinerary.title')} headerVariant="large" banner={<ConnectionBanner />}>
        <CatalogueGate skeleton={<ItinerarySkeleton />}>
          <EmptyState
            icon="route"
            title={t('itinerary.empty.title')}
            message={t('itinerary.empty.message')}
            action={{ label: t('itinerary.empty.action'), onPress: createItinerary }}
          />
        </CatalogueGate>
      </Screen>
    );
  }

  const { date, parkIds } = itinerary.settings;
  const subtitle = joinDetails([
    formatDate(date),
    parkIds.flatMap((parkId) => parksById.get(parkId)?.name ?? []).join(' + '),
    partySize > 1 && t('itinerary.partyOf', { partySize }),
  ]);
  const dateChips = itineraries.length > 1 && (
    <ChipRow>
      {itineraries.map(({ settings }) => (
        <Chip
          key={settings.date}
          role="radio"
          label={formatDate(settings.date)}
          isSelected={settings.date === date}
          onPress={() => navigation.setParams({ date: settings.date })}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen
      title={t('itinerary.title')}
      subtitle={subtitle}
      headerVariant="large"
      headerRight={
        <IconButton
          icon="edit"
          label={t('itinerary.edit')}
          onPress={() => navigation.navigate('ItineraryEditor', { date })}
        />
      }
      banner={
        <>
          <ConnectionBanner />
          {dateChips}
        </>
      }
    >
      <CatalogueGate skeleton={<ItinerarySkeleton />}>
        <ItineraryView itinerary={itinerary} />
        <Button
          variant="text"
          icon="calendar"
          label={t('itinerary.planAnotherDay')}
          onPress={createItinerary}
        />
      </CatalogueGate>
    </Screen>
  );
}
