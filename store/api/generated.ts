import { baseApi as api } from './base-api';
export const addTagTypes = ['auth', 'account', 'map', 'health'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['account'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/account`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({
          url: `/account`,
          method: 'PATCH',
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ['account'],
      }),
      getDeletionPreview: build.query<GetDeletionPreviewApiResponse, GetDeletionPreviewApiArg>({
        query: () => ({ url: `/account/deletion-preview` }),
        providesTags: ['account'],
      }),
      getMap: build.query<GetMapApiResponse, GetMapApiArg>({
        query: () => ({ url: `/map` }),
        providesTags: ['map'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 Successful Response */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = /** status 200 Successful Response */ UserProfile;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ UserProfile;
export type UpdateAccountApiArg = {
  profileUpdate: ProfileUpdate;
};
export type GetDeletionPreviewApiResponse =
  /** status 200 Successful Response */ DeletionPreviewItem[];
export type GetDeletionPreviewApiArg = void;
export type GetMapApiResponse = /** status 200 Successful Response */ ResortMap;
export type GetMapApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type ErrorResponse = {
  /** Stable identifier; clients choose their text by it. */
  code: string;
  /** Technical English, for developers. */
  message: string;
  /** Error code by field path, such as `lines.0.qty`. */
  fieldErrors?: {
    [key: string]: string;
  } | null;
};
export type Locale = 'es' | 'en' | 'ca' | 'fr';
export type CodeRequest = {
  email: string;
  /** The language of the mail. */
  locale?: Locale;
};
export type UserProfile = {
  id: string;
  authSubject: string;
  email: string;
  displayName: string;
  phone: string | null;
  locale: Locale;
  createdAt: string;
};
export type SignInResult = {
  token: string;
  user: UserProfile;
};
export type CodeVerification = {
  email: string;
  code: string;
  /** Becomes the user's locale. */
  locale?: Locale | null;
};
export type ProfileUpdate = {
  displayName?: string | null;
  phone?: string | null;
  locale?: Locale | null;
};
export type DeletionPreviewItem = {
  kind: 'tickets' | 'hotel' | 'table';
  reference: string;
  name: string;
  startsOn: string;
  outcome: 'refunded' | 'cancelled' | 'kept';
  refundCents: number;
};
export type MapBounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};
export type GroundKind =
  | 'park'
  | 'zone'
  | 'hotel'
  | 'sand'
  | 'water'
  | 'paving'
  | 'car_park'
  | 'building'
  | 'roof_shade'
  | 'roof_stripe'
  | 'walkway'
  | 'bridge'
  | 'road'
  | 'raceway'
  | 'channel'
  | 'track'
  | 'marking'
  | 'tree'
  | 'shrub'
  | 'zone_label';
export type GroundTone =
  'blue' | 'jade' | 'lime' | 'pink' | 'red' | 'slate' | 'terracotta' | 'violet' | 'wood' | 'yellow';
export type GroundProperties = {
  kind: GroundKind;
  tone: GroundTone | null;
  /** The park, zone or hotel that is drawn. */
  id: string | null;
};
export type LineStringGeometry = {
  type: 'LineString';
  coordinates: number[][];
};
export type MultiLineStringGeometry = {
  type: 'MultiLineString';
  coordinates: number[][][];
};
export type MultiPointGeometry = {
  type: 'MultiPoint';
  coordinates: number[][];
};
export type MultiPolygonGeometry = {
  type: 'MultiPolygon';
  coordinates: number[][][][];
};
export type PointGeometry = {
  type: 'Point';
  coordinates: number[];
};
export type PolygonGeometry = {
  type: 'Polygon';
  coordinates: number[][][];
};
export type GroundFeature = {
  type: 'Feature';
  properties: GroundProperties;
  geometry:
    | ({
        type: 'LineString';
      } & LineStringGeometry)
    | ({
        type: 'MultiLineString';
      } & MultiLineStringGeometry)
    | ({
        type: 'MultiPoint';
      } & MultiPointGeometry)
    | ({
        type: 'MultiPolygon';
      } & MultiPolygonGeometry)
    | ({
        type: 'Point';
      } & PointGeometry)
    | ({
        type: 'Polygon';
      } & PolygonGeometry);
};
export type Ground = {
  type: 'FeatureCollection';
  features: GroundFeature[];
};
export type Walkways = {
  nodes: number[][];
  /** Pairs of node indexes, walkable both ways. */
  edges: number[][];
};
export type ResortMap = {
  bounds: MapBounds;
  ground: Ground;
  walkways: Walkways;
};
export type Health = {
  status: 'ok';
};
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useGetDeletionPreviewQuery,
  useGetMapQuery,
  useGetHealthQuery,
} = injectedRtkApi;
