import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup, SwitchRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import {
  addPoi,
  findAddObstacle,
  hasChoice,
  isPlannable,
  removeChoices,
} from '@/domain/itinerary/choices';
import type { ItinerarySettings } from '@/domain/itinerary/types';
import { useFormat } from '@/hooks/use-format';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { Park, Poi } from '@/store/api/generated';
import { selectPark } from '@/store/catalogue-slice';
import { itinerarySaved, selectUpcomingItineraries } from '@/store/itinerary-slice';

interface DateSwitchProps {
  settings: ItinerarySettings;
  poi: Poi;
  park: Park;
}

function DateSwitch({ settings, poi, park }: DateSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const isChosen = hasChoice(settings.choices, poi.id);
  const obstacle = isChosen ? null : findAddObstacle(settings, park);
  const hint = obstacle ?? (settings.parkIds.includes(park.id) ? null : 'addsPark');

  function toggleChoice(): void {
    const choices = removeChoices(settings.choices, [poi.id]);
    dispatch(
      itinerarySaved(isChosen ? { ...settings, choices } : addPoi(settings, poi.id, park.id)),
    );
  }

  return (
    <SwitchRow
      title={formatDate(settings.date)}
      subtitle={hint ? t(`itinerary.add.${hint}`, { park: park.name }) : undefined}
      value={isChosen}
      isDisabled={obstacle !== null}
      onValueChange={toggleChoice}
    />
  );
}

interface AddToItineraryButtonProps {
  poi: Poi;
  style?: StyleProp<ViewStyle>;
}

/** Adds a ride or show to the only itinerary, starts the first one, or asks for the date. */
export function AddToItineraryButton({
  poi,
  style,
}: AddToItineraryButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const park = useAppSelector((state) =>
    isPlannable(poi) ? selectPark(state, poi.parkId) : undefined,
  );
  const allSettings = useAppSelector(selectUpcomingItineraries).map(({ settings }) => settings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!park) return null;
  const isChosen = allSettings.some(({ choices }) => hasChoice(choices, poi.id));

  const openEditor = (): void => {
    setIsSheetOpen(false);
    navigation.navigate('ItineraryEditor', { poiId: poi.id });
  };

  const handlePress = (): void => {
    const [settings, ...otherSettings] = allSettings;
    if (!settings) return openEditor();
    const isUnambiguous = otherSettings.length === 0 && settings.parkIds.includes(park.id);
    if (isChosen || !isUnambiguous || findAddObstacle(settings, park)) return setIsSheetOpen(true);
    dispatch(itinerarySaved(addPoi(settings, poi.id, park.id)));
    showToast({
      tone: 'success',
      message: t('itinerary.add.added', { date: formatDate(settings.date) }),
      action: {
        label: t('itinerary.seePlan'),
        onPress: () => openTab('Itinerary', { date: settings.date }),
      },
    });
  };

  return (
    <>
      <Button
        label={t(isChosen ? 'itinerary.add.chosen' : 'itinerary.add.action')}
        icon={isChosen ? 'checkCircle' : 'plus'}
        variant={isChosen ? 'tinted' : 'primary'}
        haptic="selection"
        onPress={handlePress}
        style={style}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('itinerary.add.chooseDay')}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
      >
        <ListGroup>
          {allSettings.map((settings) => (
            <DateSwitch key={settings.date} settings={settings} poi={poi} park={park} />
          ))}
        </ListGroup>
        <Button
          variant="tinted"
          icon="calendar"
          label={t('itinerary.planAnotherDay')}
          onPress={openEditor}
        />
      </Sheet>
    </>
  );
}
