import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/components/poi/poi-appearance';
import { AppText } from '@/components/ui/app-text';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { getParkWindow } from '@/domain/itinerary/opening-hours';
import { getOpeningWindow, type SettingsContext } from '@/domain/itinerary/settings';
import type { ItinerarySettings } from '@/domain/itinerary/types';
import { toggleValue } from '@/domain/poi/filters';
import { formatMinute } from '@/domain/resort-time';

interface ParkChipsProps {
  settings: ItinerarySettings;
  context: SettingsContext;
  onChange: (parkIds: string[]) => void;
}

export function ParkChips({ settings, context, onChange }: ParkChipsProps): ReactElement {
  const { t } = useTranslation();
  const { date, parkIds } = settings;
  const hours = getOpeningWindow(settings, context.parks);
  const ticketParkIds = context.ticketParkIdsByDate.get(date) ?? [];

  return (
    <View>
      <ChipGroup title={t('itinerary.editor.parks')}>
        {context.parks.map((park) => {
          const isClosed = getParkWindow(park, date) === null;
          const isSelected = parkIds.includes(park.id);
          return (
            <Chip
              key={park.id}
              label={joinDetails([park.name, isClosed && t('poi.status.closed')])}
              icon={ticketParkIds.includes(park.id) ? 'ticket' : undefined}
              isSelected={isSelected}
              isDisabled={isClosed && !isSelected}
              onPress={() => onChange(toggleValue(parkIds, park.id))}
            />
          );
        })}
      </ChipGroup>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          hours &&
            t('itinerary.editor.openHours', {
              from: formatMinute(hours.startMinute),
              to: formatMinute(hours.endMinute),
            }),
          ticketParkIds.length > 0 && t('itinerary.editor.hasTickets'),
        ])}
      </AppText>
    </View>
  );
}
