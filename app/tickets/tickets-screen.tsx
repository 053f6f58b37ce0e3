// PLACEHOLDER: the area's owner replaces this file.
export function TicketsScreen(): null {
  return null;
}
