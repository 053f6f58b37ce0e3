import type { Page } from '@playwright/test';

import type { Catalogue, PoiLive } from '@/store/api/generated';

import { API_URL } from './environment';
import { stubJson } from './stub-api';

async function fetchJson<Body>(page: Page, path: string): Promise<Body> {
  return (await page.request.get(`${API_URL}${path}`, { failOnStatusCode: true })).json();
}

/** Serves the sample catalogue with the fields that `getChanges` returns. */
export async function stubCatalogue(
  page: Page,
  getChanges: (catalogue: Catalogue) => Partial<Catalogue>,
) {
  const catalogue = await fetchJson<Catalogue>(page, '/catalogue?locale=en');
  await stubJson(page, '/catalogue', { ...catalogue, ...getChanges(catalogue) });
}

/** Serves every live entry with the fields that `getChanges` returns, and silences the stream. */
export async function stubLiveData(page: Page, getChanges: (entry: PoiLive) => Partial<PoiLive>) {
  const entries = await fetchJson<PoiLive[]>(page, '/poi-live');
  await page.routeWebSocket(/poi-live\/stream/, () => undefined);
  await stubJson(
    page,
    '/poi-live',
    entries.map((entry) => ({ ...entry, ...getChanges(entry) })),
  );
}
