import { type BaseQueryFn, type FetchArgs, fetchBaseQuery } from '@reduxjs/toolkit/query';

import type { AppServices } from '@/services/app-services';

import { serverTimeReceived } from '../clock-slice';
import { serverReachabilityChanged } from '../connectivity-slice';
import { sessionExpired, type SessionState } from '../session-slice';
import type { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiMeta {
  etag: string | null;
  isNotModified: boolean;
}

type BaseQuery = BaseQueryFn<FetchArgs, unknown, ApiError, object, ApiMeta>;

/** Serialises an array as a repeated parameter, which is the form that FastAPI reads. */
function serializeParams(params: Record<string, unknown>): string {
  const entries = Object.entries(params).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, String(item)]),
  );
  return new URLSearchParams(entries).toString();
}

export const baseQuery: BaseQuery = async (request, api) => {
  const getToken = () => (api.getState() as { session: SessionState }).session.token;
  const token = getToken();
  const { data, error, meta } = await fetchBaseQuery({
    baseUrl: (api.extra as AppServices).apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: serializeParams,
    prepareHeaders: (headers) => {
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  })(request, api, {});

  if (api.signal.aborted) return { error: { code: 'unknown' } };
  // expo/fetch drops the abort reason, so on a phone a timeout has the status FETCH_ERROR.
  if (error && meta?.request.signal.aborted) return { error: { code: 'timeout' } };

  // A reply without this header came from a captive portal or a proxy, not from the API.
  const serverTime = Date.parse(meta?.response?.headers.get('X-Server-Time') ?? '');
  const isServerReachable = !Number.isNaN(serverTime);
  api.dispatch(serverReachabilityChanged(isServerReachable));
  if (!isServerReachable) return { error: { code: 'offline' } };

  // Only public data has an ETag. The phone's HTTP cache may return it with its first headers.
  const etag = meta?.response?.headers.get('ETag') ?? null;
  if (etag === null) {
    api.dispatch(serverTimeReceived({ serverTime, deviceTime: Date.now() }));
    // A late reply for one account must not reach the next.
    if (token && token !== getToken()) return { error: { code: 'session_changed' } };
  }
  const isNotModified = error?.status === 304;
  if (!error || isNotModified) return { data: data ?? null, meta: { etag, isNotModified } };
  if (typeof error.status !== 'number') return { error: { code: 'unknown' } };

  if (error.status === 401 && token) api.dispatch(sessionExpired());
  const body = (error.data ?? {}) as Record<string, unknown>;
  const retryAfterSeconds = Number(meta?.response?.headers.get('Retry-After')) || undefined;
  const code = String(body.code ?? 'unknown');
  return { error: { code, status: error.status, retryAfterSeconds, body } };
};
