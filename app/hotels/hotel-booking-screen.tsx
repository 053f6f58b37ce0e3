// PLACEHOLDER: the area's owner replaces this file.
export function HotelBookingScreen(): null {
  return null;
}
