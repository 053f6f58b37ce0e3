// PLACEHOLDER: the area's owner replaces this file.
export function ExploreScreen(): null {
  return null;
}
