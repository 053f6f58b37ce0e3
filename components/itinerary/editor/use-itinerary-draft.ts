import { useCallback, useMemo, useState } from 'react';

import { isPlannable } from '@/domain/itinerary/choices';
import { createSettings, listOpenParks, type SettingsContext } from '@/domain/itinerary/settings';
import type { ItinerarySettings, PoiChoice } from '@/domain/itinerary/types';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectPois } from '@/store/catalogue-slice';
import { selectSettingsContext } from '@/store/itinerary-selectors';
import { selectItinerary } from '@/store/itinerary-slice';

interface ItineraryDraft {
  settings: ItinerarySettings;
  context: SettingsContext;
  /** The rides and shows of the chosen parks. */
  pois: Poi[];
  /** The choices among `pois`; `settings` may still hold those of a deselected park. */
  choices: PoiChoice[];
  /** The date of the itinerary that is being edited; undefined for a new one. */
  savedDate: string | undefined;
  isDirty: boolean;
  setSettings: (settings: ItinerarySettings) => void;
  updateChoices: (update: (choices: readonly PoiChoice[]) => PoiChoice[]) => void;
}

function filterChoices(choices: readonly PoiChoice[], pois: readonly Poi[]): PoiChoice[] {
  return choices.filter((choice) => pois.some((poi) => poi.id === choice.poiId));
}

/** A draft of the itinerary of `date`, or of a new one that starts with `poiId`. */
export function useItineraryDraft(
  date: string | undefined,
  poiId: string | undefined,
): ItineraryDraft {
  const allPois = useAppSelector(selectPois);
  const context = useAppSelector(selectSettingsContext);
  const saved = useAppSelector((state) =>
    date ? selectItinerary(state, date)?.settings : undefined,
  );
  const openDate =
    date && date >= context.today && listOpenParks(context.parks, date).length > 0
      ? date
      : undefined;
  const [savedDate] = useState(saved?.date);
  const [initialSettings] = useState(
    () =>
      saved ??
      createSettings(
        context,
        allPois.filter(isPlannable).find((poi) => poi.id === poiId),
        openDate,
      ),
  );
  const [settings, setSettings] = useState(initialSettings);

  const pois = useMemo(
    () =>
      allPois
        .filter((poi) => isPlannable(poi) && settings.parkIds.includes(poi.parkId))
        .sort((first, second) => Number(second.isHeadline) - Number(first.isHeadline)),
    [allPois, settings.parkIds],
  );
  const updateChoices = useCallback<ItineraryDraft['updateChoices']>(
    (update) =>
      setSettings((current) => ({
        ...current,
        choices: update(filterChoices(current.choices, pois)),
      })),
    [pois],
  );

  return {
    settings,
    context: {
      ...context,
      plannedDates: context.plannedDates.filter((other) => other !== savedDate),
    },
    pois,
    choices: filterChoices(settings.choices, pois),
    savedDate,
    isDirty: settings !== initialSettings,
    setSettings,
    updateChoices,
  };
}
