// PLACEHOLDER: the area's owner replaces this file.
export function HotelDetailScreen(): null {
  return null;
}
