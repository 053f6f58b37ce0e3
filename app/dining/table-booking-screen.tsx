// PLACEHOLDER: the area's owner replaces this file.
export function TableBookingScreen(): null {
  return null;
}
