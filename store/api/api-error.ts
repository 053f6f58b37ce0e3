/**
 * A failed request. `code` is the server's error code, or one of the app's own:
 * `offline`, `timeout`, `session_changed` and `unknown`.
 */
export interface ApiError {
  code: string;
  /** The HTTP status; absent when the server did not answer. */
  status?: number;
  /** The `Retry-After` header of a 429 or 503. */
  retryAfterSeconds?: number;
  /** The server's error body, with `fieldErrors` and any fields particular to `code`. */
  body?: Record<string, unknown>;
}

export function getErrorCode(error: unknown): string {
  const code = (error as Partial<ApiError> | null | undefined)?.code;
  return typeof code === 'string' ? code : 'unknown';
}
