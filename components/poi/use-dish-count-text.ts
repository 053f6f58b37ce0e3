import { useTranslation } from 'react-i18next';

import { countDishes, excludeAllergens } from '@/domain/poi/menu';
import { useAppSelector } from '@/hooks/use-store';
import { selectMenus } from '@/store/catalogue-slice';
import { selectExcludedAllergens } from '@/store/filters-slice';

/** How many dishes of `restaurantId` pass the allergen filter; null without a filter or a menu. */
export function useDishCountText(restaurantId: string): string | null {
  const { t } = useTranslation();
  const menus = useAppSelector(selectMenus);
  const allergens = useAppSelector(selectExcludedAllergens);
  const menu = allergens.length > 0 && menus.find((other) => other.restaurantId === restaurantId);
  if (!menu) return null;

  return t('poi.menu.dishesWithout', {
    count: countDishes(excludeAllergens(menu.sections, allergens)),
    allergens: allergens.map((allergen) => t(`poi.allergen.${allergen}`).toLowerCase()).join(', '),
  });
}
