import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Answers the API's `path` with `json`, for a state that the real server cannot show on demand. */
export async function stubJson(page: Page, path: string, json: unknown, status = 200) {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': '*',
    'X-Server-Time': (await page.request.get(`${API_URL}/health`)).headers()['x-server-time']!,
  };
  await page.route(
    (url) => url.origin === API_URL && url.pathname === path,
    (route) => route.fulfill({ status, headers, json }),
  );
}

export async function stubError(page: Page, path: string, status: number, code: string) {
  await stubJson(page, path, { code, message: code }, status);
}
