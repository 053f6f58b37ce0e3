// PLACEHOLDER: the area's owner replaces this file.
export function PoiDetailScreen(): null {
  return null;
}
