import type { Park, Poi } from '@/store/api/generated';

export interface RestaurantSection {
  /** A park, or the restaurants outside the parks. */
  area: Park | 'hotels' | 'elsewhere';
  data: Poi[];
}

/** Groups in the order of `parks`. Within a group, restaurants that take bookings come first. */
export function groupRestaurants(
  restaurants: readonly Poi[],
  parks: readonly Park[],
): RestaurantSection[] {
  const sorted = [
    ...restaurants.filter((poi) => poi.tableService),
    ...restaurants.filter((poi) => !poi.tableService),
  ];
  const sections: RestaurantSection[] = [
    ...parks.map((park) => ({ area: park, data: sorted.filter((poi) => poi.parkId === park.id) })),
    { area: 'hotels', data: sorted.filter((poi) => poi.hotelId) },
    { area: 'elsewhere', data: sorted.filter((poi) => !poi.parkId && !poi.hotelId) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
