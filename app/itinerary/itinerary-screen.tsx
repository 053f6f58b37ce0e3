// PLACEHOLDER: the area's owner replaces this file.
export function ItineraryScreen(): null {
  return null;
}
