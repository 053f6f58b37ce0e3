// PLACEHOLDER: the area's owner replaces this file.
export function OrderScreen(): null {
  return null;
}
