import { createRuler } from '@/domain/map/geometry';
import type { UserPosition } from '@/domain/map/location';
import { buildMultiStopRoute, type WalkRoute } from '@/domain/map/routing';
import { buildWalkwayGraph } from '@/domain/map/walkway-graph';
import type { LocationService } from '@/services/location';
import type { ResortMap } from '@/store/api/generated';

import { CABO_NORTE, MAIN_STREET, SELVA_JADE, SIERRA_ROJA } from './sample-positions';

const STOPS = [MAIN_STREET, SIERRA_ROJA, CABO_NORTE, SELVA_JADE, MAIN_STREET];
const METRES_PER_SECOND = 1.5;
const UPDATE_INTERVAL_MS = 2000;

async function fetchRoute(apiUrl: string): Promise<WalkRoute> {
  const response = await fetch(`${apiUrl}/map`);
  const { walkways }: ResortMap = await response.json();
  const graph = buildWalkwayGraph(walkways);
  const route = graph && buildMultiStopRoute(graph, STOPS);
  if (!route) throw new Error('The map has no walkway through the simulated stops.');
  return route;
}

/** Keeps the permissions of `location`, and replaces its positions with laps of the main park. */
export function withSimulatedWalk(location: LocationService, apiUrl: string): LocationService {
  const startedAt = Date.now();

  function getPosition({ line, metres }: WalkRoute): UserPosition {
    const walkedMetres = ((Date.now() - startedAt) / 1000) * METRES_PER_SECOND;
    const [lng, lat] = createRuler(MAIN_STREET.lat).along(line, walkedMetres % metres);
    return { lat, lng, accuracyMetres: 5 };
  }

  return {
    ...location,
    getCurrentPosition: async () => getPosition(await fetchRoute(apiUrl)),
    async watchPosition(listener) {
      const route = await fetchRoute(apiUrl);
      const timer = setInterval(() => listener(getPosition(route)), UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
