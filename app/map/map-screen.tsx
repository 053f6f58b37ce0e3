// PLACEHOLDER: the area's owner replaces this file.
export function MapScreen(): null {
  return null;
}
