import type {
  Allergen,
  Cuisine,
  DietaryOption,
  Intensity,
  PoiStatus,
  PoiType,
  ServiceKind,
  ServiceType,
  ShopCategory,
  ShowCategory,
} from '@/store/api/generated';

export type {
  Allergen,
  Cuisine,
  DietaryOption,
  Intensity,
  MenuSection,
  PoiType,
  ServiceKind,
  ServiceType,
  ShopCategory,
  ShowCategory,
} from '@/store/api/generated';

// Each list is in display order.
export const POI_TYPES: readonly PoiType[] = [
  'attraction',
  'show',
  'restaurant',
  'shop',
  'service',
];
export const INTENSITIES: readonly Intensity[] = ['thrill', 'moderate', 'gentle', 'children'];
export const SHOW_CATEGORIES: readonly ShowCategory[] = [
  'acrobatics',
  'adventure',
  'dance',
  'parade',
  'musical',
];
export const SHOP_CATEGORIES: readonly ShopCategory[] = [
  'sweets',
  'games',
  'photo',
  'souvenirs',
  'fashion',
  'other',
];
export const CUISINES: readonly Cuisine[] = [
  'mediterranean',
  'catalan',
  'seafood',
  'grill',
  'italian',
  'mexican',
  'asian',
  'burgers',
  'cafe',
  'desserts',
];
export const SERVICE_TYPES: readonly ServiceType[] = ['table', 'buffet', 'counter', 'kiosk'];
export const SERVICE_KINDS: readonly ServiceKind[] = [
  'toilets',
  'first_aid',
  'lockers',
  'baby_care',
  'information',
  'lost_children',
  'atm',
  'water_fountain',
  'rental',
  'changing_rooms',
  'parking',
  'entrance',
];
export const POI_STATUSES: readonly PoiStatus[] = [
  'open',
  'closed',
  'temp_closed',
  'weather_closed',
];
export const DIETARY_OPTIONS: readonly DietaryOption[] = [
  'vegetarian',
  'vegan',
  'gluten_free',
  'halal',
];
export const ALLERGENS: readonly Allergen[] = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
];
