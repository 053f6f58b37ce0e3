// PLACEHOLDER: the area's owner replaces this file.
export function AccountScreen(): null {
  return null;
}
