// PLACEHOLDER: the area's owner replaces this file.
export function HomeScreen(): null {
  return null;
}
