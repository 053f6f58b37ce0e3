// PLACEHOLDER: the area's owner replaces this file.
export function DiningScreen(): null {
  return null;
}
