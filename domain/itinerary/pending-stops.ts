import type { PlanningContext } from './planning-context';
import type { HistoryEntry, ItinerarySettings, ItineraryStop, PoiChoice } from './types';

const MEAL_STOP_ID = 'meal';

function getChoiceStopId(poiId: string, visitIndex: number): string {
  return `${poiId}#${visitIndex}`;
}

function listChoiceStops(choice: PoiChoice, context: PlanningContext): ItineraryStop[] {
  const poi = context.poisById.get(choice.poiId);
  if (!poi) return [];
  return Array.from({ length: choice.visitCount }, (_, visitIndex) => ({
    id: getChoiceStopId(poi.id, visitIndex),
    kind: poi.type === 'show' ? 'show' : 'ride',
    poiId: poi.id,
    isRequired: choice.isRequired && visitIndex === 0,
    isRepeat: visitIndex > 0,
  }));
}

/** Tables, the meal break, then rides and shows, without what is done, skipped or over. */
export function listPendingStops(
  settings: ItinerarySettings,
  history: readonly HistoryEntry[],
  context: PlanningContext,
): ItineraryStop[] {
  const firstMinute = context.live?.nowMinute ?? 0;
  const tables = context.reservations
    .filter(({ restaurantId }) => context.poisById.has(restaurantId))
    .filter(({ endMinute }) => endMinute > Math.max(firstMinute, settings.arrivalMinute))
    .map(({ id, restaurantId }): ItineraryStop => ({
      id,
      kind: 'table',
      poiId: restaurantId,
      isRequired: true,
      isRepeat: false,
    }));
  const meal: ItineraryStop = {
    id: MEAL_STOP_ID,
    kind: 'meal',
    poiId: null,
    isRequired: true,
    isRepeat: false,
  };

  return [
    ...tables,
    ...(settings.mealBreak ? [meal] : []),
    ...settings.choices.flatMap((choice) => listChoiceStops(choice, context)),
  ].filter((stop) => !history.some((entry) => entry.stop.id === stop.id));
}
