// PLACEHOLDER: the area's owner replaces this file.
export function ArScreen(): null {
  return null;
}
