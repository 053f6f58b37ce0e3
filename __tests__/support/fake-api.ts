import { device } from './native-modules/device';

export const API_URL = 'https://api.test';

export interface FakeRequest {
  /** For example `GET /catalogue`. */
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
  signal: AbortSignal;
}

const handlersByRoute = new Map<string, (request: FakeRequest) => unknown>();
let requests: FakeRequest[] = [];
let serverClockOffsetMs = 0;

/** Puts the server's clock ahead of the phone's by `offsetMs`. */
export function setServerClockOffset(offsetMs: number) {
  serverClockOffsetMs = offsetMs;
}

export function createJsonResponse(
  body: unknown,
  status = 200,
  serverTime = new Date(Date.now() + serverClockOffsetMs),
) {
  return new Response(status === 204 ? null : JSON.stringify(body ?? null), {
    status,
    headers: { 'Content-Type': 'application/json', 'X-Server-Time': serverTime.toISOString() },
  });
}

export function createErrorResponse(status: number, code: string, fields = {}) {
  return createJsonResponse({ code, message: code, ...fields }, status);
}

/** Answers `route` with a JSON value, or with what a handler returns: a value or a Response. */
export function stubRoute(route: string, reply: unknown) {
  handlersByRoute.set(route, typeof reply === 'function' ? reply : () => reply);
}

/** Makes `route` hang until the app gives up on it. */
export function stubHangingRoute(route: string) {
  stubRoute(
    route,
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        // Like expo/fetch, which rejects with its own error and not with `signal.reason`.
        signal.addEventListener('abort', () => reject(new Error('fetch failed: cancelled')));
      }),
  );
}

export function getRequests(route: string) {
  return requests.filter((request) => request.route === route);
}

export function installFakeApi() {
  handlersByRoute.clear();
  serverClockOffsetMs = 0;
  requests = [];
  globalThis.fetch = async (input: Request) => {
    if (!device.isConnected) throw new TypeError('Network request failed');
    const url = new URL(input.url);
    const bodyText = await input.text();
    const request = {
      route: `${input.method} ${url.pathname}`,
      query: url.searchParams,
      headers: input.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
      signal: input.signal,
    };
    requests.push(request);
    const handler = handlersByRoute.get(request.route);
    if (!handler) return createErrorResponse(404, 'not_found');
    const reply = await handler(request);
    return reply instanceof Response ? reply : createJsonResponse(reply);
  };
}
