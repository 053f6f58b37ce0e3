import { baseApi } from './base-api';
import type { ApiMeta } from './base-query';
import type { Catalogue, Locale, ResortMap } from './generated';

export interface Versioned<Content> {
  content: Content;
  etag: string | null;
}

interface ConditionalArgs {
  /** The ETag of the stored content, if there is any. */
  etag: string | null;
}

const getConditionalHeaders = (etag: string | null) => (etag ? { 'If-None-Match': etag } : {});

/** Compares ETags and not the status, because a phone's HTTP cache may turn a 304 into a 200. */
function readChangedContent<Content>(
  content: Content,
  meta: ApiMeta | undefined,
  args: ConditionalArgs,
): Versioned<Content> | null {
  const etag = meta?.etag ?? null;
  return meta?.isNotModified || (etag !== null && etag === args.etag) ? null : { content, etag };
}

/** The slices hold these large replies, so the query cache neither compares nor keeps them. */
const UNCACHED = { structuralSharing: false, keepUnusedDataFor: 0 };

/** Each query resolves to null if the stored content is current. */
export const conditionalApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getChangedCatalogue: build.query<
      Versioned<Catalogue> | null,
      ConditionalArgs & { locale: Locale }
    >({
      ...UNCACHED,
      query: ({ locale, etag }) => ({
        url: '/catalogue',
        params: { locale },
        headers: getConditionalHeaders(etag),
      }),
      transformResponse: readChangedContent<Catalogue>,
    }),
    getChangedMap: build.query<Versioned<ResortMap> | null, ConditionalArgs>({
      ...UNCACHED,
      query: ({ etag }) => ({ url: '/map', headers: getConditionalHeaders(etag) }),
      transformResponse: readChangedContent<ResortMap>,
    }),
  }),
});
