import { baseApi as api } from './base-api';
export const addTagTypes = [
  'poi-live',
  'catalogue',
  'forecasts',
  'tickets',
  'hotels',
  'dining',
  'auth',
  'account',
  'favourites',
  'map',
  'transport',
  'health',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listPoiLive: build.query<ListPoiLiveApiResponse, ListPoiLiveApiArg>({
        query: () => ({ url: `/poi-live` }),
        providesTags: ['poi-live'],
      }),
      updatePoiLive: build.mutation<UpdatePoiLiveApiResponse, UpdatePoiLiveApiArg>({
        query: (queryArg) => ({ url: `/poi-live`, method: 'PUT', body: queryArg.batch }),
        invalidatesTags: ['poi-live'],
      }),
      getCatalogue: build.query<GetCatalogueApiResponse, GetCatalogueApiArg>({
        query: (queryArg) => ({
          url: `/catalogue`,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: ['catalogue'],
      }),
      getWaitForecast: build.query<GetWaitForecastApiResponse, GetWaitForecastApiArg>({
        query: (queryArg) => ({
          url: `/wait-forecasts`,
          params: {
            parkId: queryArg.parkId,
            date: queryArg.date,
          },
        }),
        providesTags: ['forecasts'],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: 'POST',
          body: queryArg.orderRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['tickets'],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: () => ({ url: `/orders` }),
        providesTags: ['tickets'],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['tickets'],
      }),
      retryOrderPayment: build.mutation<RetryOrderPaymentApiResponse, RetryOrderPaymentApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/payment-attempts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['tickets'],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['tickets'],
      }),
      listTicketAvailability: build.query<
        ListTicketAvailabilityApiResponse,
        ListTicketAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/ticket-availability`,
          params: {
            parkIds: queryArg.parkIds,
          },
        }),
        providesTags: ['tickets'],
      }),
      listRoomOffers: build.query<ListRoomOffersApiResponse, ListRoomOffersApiArg>({
        query: (queryArg) => ({
          url: `/room-offers`,
          params: {
            checkIn: queryArg.checkIn,
            checkOut: queryArg.checkOut,
            adults: queryArg.adults,
            children: queryArg.children,
            hotelId: queryArg.hotelId,
          },
        }),
        providesTags: ['hotels'],
      }),
      listAlternativeRoomOffers: build.query<
        ListAlternativeRoomOffersApiResponse,
        ListAlternativeRoomOffersApiArg
      >({
        query: (queryArg) => ({
          url: `/room-offers/alternatives`,
          params: {
            checkIn: queryArg.checkIn,
            checkOut: queryArg.checkOut,
            adults: queryArg.adults,
            children: queryArg.children,
            hotelId: queryArg.hotelId,
          },
        }),
        providesTags: ['hotels'],
      }),
      createHotelBooking: build.mutation<CreateHotelBookingApiResponse, CreateHotelBookingApiArg>({
        query: (queryArg) => ({
          url: `/hotel-bookings`,
          method: 'POST',
          body: queryArg.hotelBookingRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['hotels'],
      }),
      listHotelBookings: build.query<ListHotelBookingsApiResponse, ListHotelBookingsApiArg>({
        query: () => ({ url: `/hotel-bookings` }),
        providesTags: ['hotels'],
      }),
      getHotelBooking: build.query<GetHotelBookingApiResponse, GetHotelBookingApiArg>({
        query: (queryArg) => ({
          url: `/hotel-bookings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['hotels'],
      }),
      retryHotelBookingPayment: build.mutation<
        RetryHotelBookingPaymentApiResponse,
        RetryHotelBookingPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/hotel-bookings/${encodeURIComponent(String(queryArg.id))}/payment-attempts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['hotels'],
      }),
      cancelHotelBooking: build.mutation<CancelHotelBookingApiResponse, CancelHotelBookingApiArg>({
        query: (queryArg) => ({
          url: `/hotel-bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['hotels'],
      }),
      listTableSlots: build.query<ListTableSlotsApiResponse, ListTableSlotsApiArg>({
        query: (queryArg) => ({
          url: `/table-slots`,
          params: {
            restaurantId: queryArg.restaurantId,
            date: queryArg.date,
            partySize: queryArg.partySize,
          },
        }),
        providesTags: ['dining'],
      }),
      createTableBooking: build.mutation<CreateTableBookingApiResponse, CreateTableBookingApiArg>({
        query: (queryArg) => ({
          url: `/table-bookings`,
          method: 'POST',
          body: queryArg.tableBookingRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['dining'],
      }),
      listTableBookings: build.query<ListTableBookingsApiResponse, ListTableBookingsApiArg>({
        query: () => ({ url: `/table-bookings` }),
        providesTags: ['dining'],
      }),
      cancelTableBooking: build.mutation<CancelTableBookingApiResponse, CancelTableBookingApiArg>({
        query: (queryArg) => ({
          url: `/table-bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['dining'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({ url: `/auth/code`, method: 'POST', body: queryArg.codeRequest }),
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
        query: (queryArg) => ({ url: `/account`, method: 'PATCH', body: queryArg.profileUpdate }),
        invalidatesTags: ['account'],
      }),
      getDeletionPreview: build.query<GetDeletionPreviewApiResponse, GetDeletionPreviewApiArg>({
        query: () => ({ url: `/account/deletion-preview` }),
        providesTags: ['account'],
      }),
      listFavourites: build.query<ListFavouritesApiResponse, ListFavouritesApiArg>({
        query: () => ({ url: `/favourites` }),
        providesTags: ['favourites'],
      }),
      addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>({
        query: (queryArg) => ({
          url: `/favourites/${encodeURIComponent(String(queryArg.poiId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['favourites'],
      }),
      removeFavourite: build.mutation<RemoveFavouriteApiResponse, RemoveFavouriteApiArg>({
        query: (queryArg) => ({
          url: `/favourites/${encodeURIComponent(String(queryArg.poiId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['favourites'],
      }),
      getMap: build.query<GetMapApiResponse, GetMapApiArg>({
        query: () => ({ url: `/map` }),
        providesTags: ['map'],
      }),
      searchOrigins: build.query<SearchOriginsApiResponse, SearchOriginsApiArg>({
        query: (queryArg) => ({
          url: `/origins`,
          params: {
            query: queryArg.query,
            locale: queryArg.locale,
          },
        }),
        providesTags: ['transport'],
      }),
      listTransportOptions: build.query<
        ListTransportOptionsApiResponse,
        ListTransportOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/transport-options`,
          method: 'POST',
          body: queryArg.transportQuery,
          params: {
            locale: queryArg.locale,
          },
        }),
        providesTags: ['transport'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListPoiLiveApiResponse = /** status 200 Successful Response */ PoiLive[];
export type ListPoiLiveApiArg = void;
export type UpdatePoiLiveApiResponse = /** status 200 Successful Response */ FeedResult;
export type UpdatePoiLiveApiArg = {
  batch: {
    poiId: string;
    status: PoiStatus;
    waitMinutes?: number | null;
  }[];
};
export type GetCatalogueApiResponse = /** status 200 Successful Response */ Catalogue;
export type GetCatalogueApiArg = {
  locale?: Locale;
};
export type GetWaitForecastApiResponse = /** status 200 Successful Response */ WaitForecast;
export type GetWaitForecastApiArg = {
  parkId: string;
  date: string;
};
export type CreateOrderApiResponse = /** status 201 Successful Response */ TicketOrder;
export type CreateOrderApiArg = {
  'Idempotency-Key': string;
  orderRequest: OrderRequest;
};
export type ListOrdersApiResponse = /** status 200 Successful Response */ TicketOrder[];
export type ListOrdersApiArg = void;
export type GetOrderApiResponse = /** status 200 Successful Response */ TicketOrder;
export type GetOrderApiArg = {
  id: string;
};
export type RetryOrderPaymentApiResponse = /** status 200 Successful Response */ TicketOrder;
export type RetryOrderPaymentApiArg = {
  id: string;
  body: PurchaseRequest | null;
};
export type CancelOrderApiResponse = /** status 200 Successful Response */ TicketOrder;
export type CancelOrderApiArg = {
  id: string;
};
export type ListTicketAvailabilityApiResponse = /** status 200 Successful Response */ TicketDay[];
export type ListTicketAvailabilityApiArg = {
  /** Repeated or comma-separated. */
  parkIds: string[];
};
export type ListRoomOffersApiResponse = /** status 200 Successful Response */ RoomOffer[];
export type ListRoomOffersApiArg = {
  checkIn: string;
  checkOut: string;
  adults: number;
  children?: number;
  hotelId: string;
};
export type ListAlternativeRoomOffersApiResponse =
  /** status 200 Successful Response */ RoomOffer[];
export type ListAlternativeRoomOffersApiArg = {
  checkIn: string;
  checkOut: string;
  adults: number;
  children?: number;
  hotelId: string;
};
export type CreateHotelBookingApiResponse = /** status 201 Successful Response */ HotelBooking;
export type CreateHotelBookingApiArg = {
  'Idempotency-Key': string;
  hotelBookingRequest: HotelBookingRequest;
};
export type ListHotelBookingsApiResponse = /** status 200 Successful Response */ HotelBooking[];
export type ListHotelBookingsApiArg = void;
export type GetHotelBookingApiResponse = /** status 200 Successful Response */ HotelBooking;
export type GetHotelBookingApiArg = {
  id: string;
};
export type RetryHotelBookingPaymentApiResponse =
  /** status 200 Successful Response */ HotelBooking;
export type RetryHotelBookingPaymentApiArg = {
  id: string;
  body: PurchaseRequest | null;
};
export type CancelHotelBookingApiResponse = /** status 200 Successful Response */ HotelBooking;
export type CancelHotelBookingApiArg = {
  id: string;
};
export type ListTableSlotsApiResponse = /** status 200 Successful Response */ TableSlot[];
export type ListTableSlotsApiArg = {
  restaurantId: string;
  date: string;
  partySize: number;
};
export type CreateTableBookingApiResponse = /** status 201 Successful Response */ TableBooking;
export type CreateTableBookingApiArg = {
  'Idempotency-Key': string;
  tableBookingRequest: TableBookingRequest;
};
export type ListTableBookingsApiResponse = /** status 200 Successful Response */ TableBooking[];
export type ListTableBookingsApiArg = void;
export type CancelTableBookingApiResponse = /** status 200 Successful Response */ TableBooking;
export type CancelTableBookingApiArg = {
  id: string;
};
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
export type ListFavouritesApiResponse = /** status 200 Successful Response */ FavouriteEntry[];
export type ListFavouritesApiArg = void;
export type AddFavouriteApiResponse = unknown;
export type AddFavouriteApiArg = {
  poiId: string;
};
export type RemoveFavouriteApiResponse = unknown;
export type RemoveFavouriteApiArg = {
  poiId: string;
};
export type GetMapApiResponse = /** status 200 Successful Response */ ResortMap;
export type GetMapApiArg = void;
export type SearchOriginsApiResponse = /** status 200 Successful Response */ Origin[];
export type SearchOriginsApiArg = {
  query: string;
  locale?: Locale;
};
export type ListTransportOptionsApiResponse =
  /** status 200 Successful Response */ TransportOption[];
export type ListTransportOptionsApiArg = {
  locale?: Locale;
  transportQuery: TransportQuery;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type PoiStatus = 'open' | 'closed' | 'temp_closed' | 'weather_closed';
export type PoiLive = {
  poiId: string;
  status: PoiStatus;
  /** Null unless open; an open ride may have none. */
  waitMinutes: number | null;
  /** The service day's remaining starts. */
  nextShowTimes: string[];
  /** When this state was last confirmed. */
  updatedAt: string;
};
export type ErrorResponse = {
  /** Stable identifier; clients choose their text by it. */
  code: string;
  /** Technical English, for developers. */
  message: string;
  /** Error code by field path, such as `lines.0.qty`. */
  fieldErrors?: {
    [key: string]: string;
  } | null;
  /** The current total, with the code `price_changed`. */
  totalCents?: number | null;
  /** The existing booking, with the code `table_already_booked`. */
  bookingId?: string | null;
};
export type RejectionCode = 'invalid_reading' | 'unknown_poi' | 'poi_has_no_feed';
export type RejectedReading = {
  /** The reading's position in the batch, from 0. */
  index: number;
  poiId: string | null;
  code: RejectionCode;
  message: string;
};
export type FeedResult = {
  appliedCount: number;
  rejected: RejectedReading[];
};
export type Locale = 'es' | 'en' | 'ca' | 'fr';
export type Resort = {
  name: string;
  phone: string;
  email: string;
  address: string;
  lostChildPoiId: string | null;
  firstAidPoiId: string | null;
};
export type ParkKind = 'theme' | 'motor' | 'water';
export type ParkHours = {
  date: string;
  openTime: string;
  closeTime: string;
};
export type Park = {
  id: string;
  name: string;
  kind: ParkKind;
  description: string;
  photos: string[];
  /** The usual time; `hours` has each date's. */
  openTime: string;
  closeTime: string;
  dateOpen: string[];
  /** Open dates from the current service day on. */
  hours: ParkHours[];
  centerLat: number;
  centerLng: number;
  entranceLat: number;
  entranceLng: number;
};
export type Zone = {
  id: string;
  parkId: string;
  name: string;
};
export type PoiType = 'attraction' | 'show' | 'restaurant' | 'shop' | 'service';
export type Intensity = 'thrill' | 'moderate' | 'gentle' | 'children';
export type ShowCategory = 'acrobatics' | 'adventure' | 'dance' | 'parade' | 'musical';
export type ShopCategory = 'sweets' | 'games' | 'photo' | 'souvenirs' | 'fashion' | 'other';
export type Cuisine =
  | 'mediterranean'
  | 'catalan'
  | 'seafood'
  | 'grill'
  | 'italian'
  | 'mexican'
  | 'asian'
  | 'burgers'
  | 'cafe'
  | 'desserts';
export type ServiceType = 'table' | 'buffet' | 'counter' | 'kiosk';
export type DietaryOption = 'vegetarian' | 'vegan' | 'gluten_free' | 'halal';
export type ServiceKind =
  | 'toilets'
  | 'first_aid'
  | 'lockers'
  | 'baby_care'
  | 'information'
  | 'lost_children'
  | 'atm'
  | 'water_fountain'
  | 'rental'
  | 'changing_rooms'
  | 'parking'
  | 'entrance';
export type Poi = {
  id: string;
  parkId: string | null;
  hotelId: string | null;
  zoneId: string | null;
  /** The name of the zone or hotel; empty outside both. */
  zone: string;
  type: PoiType;
  name: string;
  description: string;
  lat: number;
  lng: number;
  photos: string[];
  /** Null follows the park, or is always open. */
  openTime: string | null;
  closeTime: string | null;
  isHeadline: boolean;
  isStepFree: boolean;
  isIndoor: boolean;
  isGoodWithChildren: boolean;
  hasFeed: boolean;
  intensity: Intensity | null;
  /** The lowest permitted height, with an adult. */
  minHeightCm: number | null;
  minHeightAloneCm: number | null;
  maxHeightCm: number | null;
  durationMinutes: number | null;
  typicalWaitMinutes: number | null;
  showCategory: ShowCategory | null;
  showTimes: string[];
  shopCategory: ShopCategory | null;
  tableService: boolean;
  cuisine: Cuisine | null;
  serviceType: ServiceType | null;
  dietaryOptions: DietaryOption[];
  serviceKind: ServiceKind | null;
  updatedAt: string;
};
export type Amenity =
  | 'pool'
  | 'spa'
  | 'gym'
  | 'restaurant'
  | 'kids_club'
  | 'shuttle'
  | 'parking'
  | 'wifi'
  | 'beach'
  | 'water_slides'
  | 'pets'
  | 'accessible';
export type RoomType = {
  id: string;
  name: string;
  description: string;
  photos: string[];
  maxAdults: number;
  maxChildren: number;
  maxGuests: number;
  sizeSquareMetres: number;
};
export type Hotel = {
  id: string;
  name: string;
  tagline: string;
  description: string;
  stars: number;
  amenities: Amenity[];
  photos: string[];
  lat: number;
  lng: number;
  walkMinutesToGates: number;
  roomTypes: RoomType[];
  /** The cheapest night on sale. */
  fromPriceCents: number | null;
};
export type Allergen =
  | 'gluten'
  | 'crustaceans'
  | 'eggs'
  | 'fish'
  | 'peanuts'
  | 'soy'
  | 'milk'
  | 'nuts'
  | 'celery'
  | 'mustard'
  | 'sesame'
  | 'sulphites'
  | 'lupin'
  | 'molluscs';
export type MenuItem = {
  name: string;
  description: string;
  priceCents: number;
  allergens: Allergen[];
};
export type MenuSection = {
  title: string;
  items: MenuItem[];
};
export type Menu = {
  restaurantId: string;
  sections: MenuSection[];
};
export type PromotionTargetType = 'ticket' | 'hotel' | 'restaurant' | 'none';
export type Promotion = {
  id: string;
  title: string;
  body: string;
  imageUrl: string;
  validFrom: string;
  validTo: string;
  targetType: PromotionTargetType;
  targetId: string | null;
};
export type Notice = {
  id: string;
  parkId: string | null;
  text: string;
  expiresAt: string;
};
export type Catalogue = {
  locale: Locale;
  resort: Resort;
  parks: Park[];
  zones: Zone[];
  pois: Poi[];
  hotels: Hotel[];
  menus: Menu[];
  promotions: Promotion[];
  notices: Notice[];
  /** Dominant colour (#rrggbb) by photo path. */
  photoColors: {
    [key: string]: string;
  };
};
export type AttractionForecast = {
  poiId: string;
  /** Start of the first 15-minute interval, in minutes from midnight of `date`. */
  startMinute: number;
  /** The expected wait of each 15-minute interval until the attraction closes. */
  waitMinutes: number[];
};
export type WaitForecast = {
  parkId: string;
  date: string;
  /** Empty when the park is closed on `date`. */
  attractions: AttractionForecast[];
};
export type FailureReason =
  | 'declined'
  | 'expired'
  | 'unconfirmed'
  | 'wrong_amount'
  | 'cancelled'
  | 'cancelled_by_resort'
  | 'sold_out'
  | 'date_unavailable'
  | 'account_deleted';
export type OrderStatus = 'pending' | 'paid' | 'failed' | 'refunded' | 'used';
export type TicketType = 'adult' | 'child' | 'senior';
export type OrderLine = {
  parkIds: string[];
  ticketType: TicketType;
  qty: number;
  unitCents: number;
};
export type Ticket = {
  /** The content of the QR code. */
  code: string;
  holderType: TicketType;
  parkIds: string[];
  admittedParkIds: string[];
};
export type TicketOrder = {
  id: string;
  userId: string;
  reference: string;
  totalCents: number;
  currency: 'EUR';
  /** All refunds, including those of duplicate charges. */
  refundedCents: number;
  paymentRef: string;
  /** The payment page, while pending. */
  paymentUrl: string | null;
  /** When a pending reservation ends. */
  paymentDeadline: string | null;
  failureReason: FailureReason | null;
  /** Whether it failed in a way that allows a new attempt. */
  canRetry: boolean;
  /** The last instant to cancel for a refund, while pending or paid and unused. */
  cancellableUntil: string | null;
  createdAt: string;
  status: OrderStatus;
  visitDate: string;
  lines: OrderLine[];
  /** Empty unless the order is paid or used. */
  tickets: Ticket[];
};
export type OrderLineRequest = {
  parkIds: string[];
  ticketType: TicketType;
  qty: number;
};
export type OrderRequest = {
  /** The total that the visitor saw. A different total answers 409 `price_changed` with `totalCents`, and reserves nothing. */
  expectedTotalCents?: number | null;
  visitDate: string;
  lines: OrderLineRequest[];
};
export type PurchaseRequest = {
  /** The total that the visitor saw. A different total answers 409 `price_changed` with `totalCents`, and reserves nothing. */
  expectedTotalCents?: number | null;
};
export type TicketDayStatus = 'available' | 'sold_out' | 'closed' | 'sales_ended' | 'not_on_sale';
export type TicketPrices = {
  adultCents: number;
  childCents: number;
  seniorCents: number;
};
export type TicketDay = {
  date: string;
  status: TicketDayStatus;
  /** If available or sold out. */
  prices: TicketPrices | null;
  /** The tickets left, capped at the limit of one order. */
  maxTicketCount: number;
};
export type NightPrice = {
  date: string;
  priceCents: number;
};
export type RoomOffer = {
  hotelId: string;
  /** The id of a room type in the catalogue. */
  roomType: string;
  totalCents: number;
  nights: NightPrice[];
  /** The rooms free on every night, capped at 10. */
  remainingCount: number;
  /** The end of free cancellation; null if that has passed. */
  cancellableUntil: string | null;
};
export type HotelBookingStatus = 'pending' | 'confirmed' | 'failed' | 'cancelled';
export type HotelBooking = {
  id: string;
  userId: string;
  reference: string;
  totalCents: number;
  currency: 'EUR';
  /** All refunds, including those of duplicate charges. */
  refundedCents: number;
  paymentRef: string;
  /** The payment page, while pending. */
  paymentUrl: string | null;
  /** When a pending reservation ends. */
  paymentDeadline: string | null;
  failureReason: FailureReason | null;
  /** Whether it failed in a way that allows a new attempt. */
  canRetry: boolean;
  /** The last instant to cancel for a refund, while pending or paid and unused. */
  cancellableUntil: string | null;
  createdAt: string;
  status: HotelBookingStatus;
  hotelId: string;
  /** In the user's locale; outlives the catalogue entry. */
  hotelName: string;
  roomType: string;
  roomName: string;
  checkIn: string;
  checkOut: string;
  checkInAt: string;
  checkOutAt: string;
  adults: number;
  children: number;
  guestName: string;
  nights: NightPrice[];
};
export type HotelBookingRequest = {
  /** The total that the visitor saw. A different total answers 409 `price_changed` with `totalCents`, and reserves nothing. */
  expectedTotalCents?: number | null;
  checkIn: string;
  checkOut: string;
  adults: number;
  children?: number;
  hotelId: string;
  roomType: string;
  guestName: string;
};
export type Meal = 'lunch' | 'dinner';
export type TableSlot = {
  slotStart: string;
  /** The end of the sitting. */
  slotEnd: string;
  meal: Meal;
  isAvailable: boolean;
};
export type TableBookingStatus = 'confirmed' | 'cancelled' | 'no_show' | 'completed';
export type TableBooking = {
  id: string;
  reference: string;
  userId: string;
  restaurantId: string;
  restaurantName: string;
  /** A slot after midnight belongs to the previous date. */
  serviceDate: string;
  slotStart: string;
  slotEnd: string;
  partySize: number;
  guestName: string;
  notes: string;
  status: TableBookingStatus;
  isCancelledByResort: boolean;
  cancellableUntil: string;
  createdAt: string;
};
export type TableBookingRequest = {
  restaurantId: string;
  slotStart: string;
  partySize: number;
  notes?: string;
  guestName: string;
};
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
export type FavouriteEntry = {
  userId: string;
  poiId: string;
  addedAt: string;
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
export type Origin = {
  name: string;
  /** The country's name in the requested locale. */
  country: string;
  lat: number;
  lng: number;
};
export type TransportMode = 'car' | 'train' | 'bus' | 'plane';
export type RecommendationReason = 'only_option' | 'fastest' | 'best_value' | 'best_without_car';
export type TransportOption = {
  mode: TransportMode;
  hubName: string;
  distanceKm: number;
  /** An estimate, door to door. */
  durationMin: number;
  notes: string;
  parkingNotes: string | null;
  recommended: boolean;
  /** Set on the recommended option. */
  reason: RecommendationReason | null;
};
export type TransportQuery = {
  lat: number;
  lng: number;
  partySize?: number;
  hasCar?: boolean;
};
export type Health = {
  status: 'ok';
};
export const {
  useListPoiLiveQuery,
  useUpdatePoiLiveMutation,
  useGetCatalogueQuery,
  useGetWaitForecastQuery,
  useCreateOrderMutation,
  useListOrdersQuery,
  useGetOrderQuery,
  useRetryOrderPaymentMutation,
  useCancelOrderMutation,
  useListTicketAvailabilityQuery,
  useListRoomOffersQuery,
  useListAlternativeRoomOffersQuery,
  useCreateHotelBookingMutation,
  useListHotelBookingsQuery,
  useGetHotelBookingQuery,
  useRetryHotelBookingPaymentMutation,
  useCancelHotelBookingMutation,
  useListTableSlotsQuery,
  useCreateTableBookingMutation,
  useListTableBookingsQuery,
  useCancelTableBookingMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useGetDeletionPreviewQuery,
  useListFavouritesQuery,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useGetMapQuery,
  useSearchOriginsQuery,
  useListTransportOptionsQuery,
  useGetHealthQuery,
} = injectedRtkApi;
