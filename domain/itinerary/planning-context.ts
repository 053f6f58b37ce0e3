import type { Coordinates } from '@/domain/map/geometry';
import type { WalkwayGraph } from '@/domain/map/walkway-graph';
import type { AttractionForecast, Park, Poi, PoiLive } from '@/store/api/generated';

import type { TableReservation } from './types';

/** What is known of the resort right now. Only today's itinerary has it. */
export interface LiveContext {
  /** Minutes from midnight of the itinerary's date. */
  nowMinute: number;
  byPoiId: Record<string, PoiLive>;
  /** Server time of the latest complete refresh of `byPoiId`. */
  receivedAt: number | null;
  position: Coordinates | null;
}

/** Everything besides the itinerary itself that its schedule depends on. */
export interface PlanningContext {
  date: string;
  parks: readonly Park[];
  poisById: ReadonlyMap<string, Poi>;
  graph: WalkwayGraph | null;
  reservations: readonly TableReservation[];
  /** Returns undefined when no forecast is cached. */
  findForecast: (poiId: string) => AttractionForecast | undefined;
  live: LiveContext | null;
}
