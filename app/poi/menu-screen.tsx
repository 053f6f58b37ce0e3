// PLACEHOLDER: the area's owner replaces this file.
export function MenuScreen(): null {
  return null;
}
