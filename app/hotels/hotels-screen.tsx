// PLACEHOLDER: the area's owner replaces this file.
export function HotelsScreen(): null {
  return null;
}
