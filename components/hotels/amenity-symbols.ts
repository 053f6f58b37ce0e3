import type { PoiSymbol } from '@/components/poi/poi-appearance';
import type { Amenity } from '@/store/api/generated';

const AMENITY_SYMBOLS: Record<Amenity, PoiSymbol> = {
  pool: { icon: 'swim', accent: 'teal' },
  spa: { icon: 'spa', accent: 'violet' },
  gym: { icon: 'gym', accent: 'orange' },
  restaurant: { icon: 'dining', accent: 'green' },
  kids_club: { icon: 'balloon', accent: 'pink' },
  shuttle: { icon: 'bus', accent: 'orange' },
  parking: { icon: 'parking', accent: 'blue' },
  wifi: { icon: 'wifi', accent: 'violet' },
  beach: { icon: 'beach', accent: 'orange' },
  water_slides: { icon: 'waves', accent: 'blue' },
  pets: { icon: 'pets', accent: 'pink' },
  accessible: { icon: 'accessible', accent: 'blue' },
};

/** Leaves out any amenity that the server knows and this version of the app does not. */
export function listAmenitySymbols(amenities: Amenity[]): (PoiSymbol & { amenity: Amenity })[] {
  return amenities
    .filter((amenity) => amenity in AMENITY_SYMBOLS)
    .map((amenity) => ({ amenity, ...AMENITY_SYMBOLS[amenity] }));
}
