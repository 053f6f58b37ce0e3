import type { Allergen, MenuSection } from './attributes';

/** Removes the dishes that contain any of `allergens`, and the sections left empty. */
export function excludeAllergens(
  sections: readonly MenuSection[],
  allergens: readonly Allergen[],
): MenuSection[] {
  return sections
    .map((section) => ({
      ...section,
      items: section.items.filter(
        (item) => !item.allergens.some((allergen) => allergens.includes(allergen)),
      ),
    }))
    .filter((section) => section.items.length > 0);
}

export function countDishes(sections: readonly MenuSection[]): number {
  return sections.reduce((count, section) => count + section.items.length, 0);
}
