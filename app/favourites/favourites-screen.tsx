// PLACEHOLDER: the area's owner replaces this file.
export function FavouritesScreen(): null {
  return null;
}
