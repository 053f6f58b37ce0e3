// PLACEHOLDER: the area's owner replaces this file.
export function BookingsScreen(): null {
  return null;
}
