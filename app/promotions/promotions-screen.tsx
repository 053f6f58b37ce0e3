// PLACEHOLDER: the area's owner replaces this file.
export function PromotionsScreen(): null {
  return null;
}
