import { type APIRequestContext, expect } from '@playwright/test';

import { API_URL } from './environment';

interface Reading {
  poiId: string;
  status: string;
  waitMinutes?: number | null;
}

/** Reports `readings` as a ride system would. */
export async function sendReadings(request: APIRequestContext, readings: Reading[]) {
  const response = await request.put(`${API_URL}/poi-live`, {
    headers: { Authorization: 'Bearer dev-feed-token' },
    data: readings,
  });
  await expect(response).toBeOK();
}
