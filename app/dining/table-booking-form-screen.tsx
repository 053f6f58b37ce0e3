// PLACEHOLDER: the area's owner replaces this file.
export function TableBookingFormScreen(): null {
  return null;
}
