// PLACEHOLDER: the area's owner replaces this file.
export function PartyScreen(): null {
  return null;
}
