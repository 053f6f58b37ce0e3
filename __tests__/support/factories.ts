import type { Catalogue, Hotel, Park, Poi, PoiLive } from '@/store/api/generated';

export const TODAY = '2027-07-10';
export const TOMORROW = '2027-07-11';

export function createPark(fields: Partial<Park> = {}): Park {
  const { openTime = '10:00', closeTime = '23:00', dateOpen = [TODAY, TOMORROW] } = fields;
  return {
    id: 'marvento-park',
    name: 'Marvento Park',
    kind: 'theme',
    description: 'Five lands around a lake.',
    photos: [],
    openTime,
    closeTime,
    dateOpen,
    hours: dateOpen.map((date) => ({ date, openTime, closeTime })),
    centerLat: 41.1,
    centerLng: 1.1,
    entranceLat: 41.099,
    entranceLng: 1.1,
    ...fields,
  };
}

/** An attraction, unless `fields` gives another type. */
export function createPoi(fields: Partial<Poi> = {}): Poi {
  const isAttraction = (fields.type ?? 'attraction') === 'attraction';
  return {
    id: 'tramontana',
    parkId: 'marvento-park',
    hotelId: null,
    zoneId: 'cabo-norte',
    zone: 'Cabo Norte',
    type: 'attraction',
    name: 'Tramontana',
    description: 'Race the north wind.',
    lat: 41.1,
    lng: 1.1,
    photos: [],
    openTime: null,
    closeTime: null,
    isHeadline: false,
    isStepFree: false,
    isIndoor: false,
    isGoodWithChildren: false,
    hasFeed: isAttraction,
    intensity: isAttraction ? 'thrill' : null,
    minHeightCm: null,
    minHeightAloneCm: null,
    maxHeightCm: null,
    durationMinutes: isAttraction ? 3 : null,
    typicalWaitMinutes: isAttraction ? 20 : null,
    showCategory: null,
    showTimes: [],
    shopCategory: null,
    tableService: false,
    cuisine: null,
    serviceType: null,
    dietaryOptions: [],
    serviceKind: null,
    updatedAt: '2027-07-01T00:00:00Z',
    ...fields,
  };
}

export function createHotel(fields: Partial<Hotel> = {}): Hotel {
  return {
    id: 'hotel-laguna',
    name: 'Hotel Laguna',
    tagline: 'Private beach and slides',
    description: 'Rooms around a lagoon.',
    stars: 5,
    amenities: ['pool'],
    photos: [],
    lat: 41.098,
    lng: 1.103,
    walkMinutesToGates: 8,
    roomTypes: [],
    fromPriceCents: 23600,
    ...fields,
  };
}

export function createLive(fields: Partial<PoiLive> = {}): PoiLive {
  return {
    poiId: 'tramontana',
    status: 'open',
    waitMinutes: 15,
    nextShowTimes: [],
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

export function createCatalogue(fields: Partial<Catalogue> = {}): Catalogue {
  return {
    locale: 'en',
    resort: {
      name: 'Marvento Resort',
      phone: '+34 977 000 000',
      email: 'hello@marvento.example',
      address: 'Costa Daurada',
      lostChildPoiId: null,
      firstAidPoiId: null,
    },
    parks: [createPark()],
    zones: [{ id: 'cabo-norte', parkId: 'marvento-park', name: 'Cabo Norte' }],
    pois: [createPoi()],
    hotels: [],
    menus: [],
    promotions: [],
    notices: [],
    photoColors: {},
    ...fields,
  };
}
