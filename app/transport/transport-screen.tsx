// PLACEHOLDER: the area's owner replaces this file.
export function TransportScreen(): null {
  return null;
}
