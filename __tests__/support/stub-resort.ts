import type { Catalogue, PoiLive } from '@/store/api/generated';

import { createCatalogue, createLive } from './factories';
import { stubRoute } from './fake-api';

/** Serves a catalogue with `fields`. Every POI is open, unless `liveEntries` says otherwise. */
export function stubResort(fields: Partial<Catalogue> = {}, liveEntries: PoiLive[] = []) {
  const catalogue = createCatalogue(fields);
  stubRoute('GET /health', { status: 'ok' });
  stubRoute('GET /catalogue', catalogue);
  stubRoute('GET /poi-live', () =>
    catalogue.pois.map(
      (poi) =>
        liveEntries.find((entry) => entry.poiId === poi.id) ??
        createLive({ poiId: poi.id, waitMinutes: poi.hasFeed ? 15 : null }),
    ),
  );
}
