import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './base-query';

/** generated.ts injects the endpoints. Data needed offline is copied into persisted slices. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/**
 * `initiate` options for a request whose reply a slice stores. Without `retainFor`, the cache's
 * removal of the previous reply would abort the request.
 */
export const REFETCH = { subscribe: false, forceRefetch: true, retainFor: 1 };
