import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from '@/components/explore/option-chips';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { ALLERGENS } from '@/domain/poi/attributes';
import { countDishes, excludeAllergens } from '@/domain/poi/menu';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { MenuSection } from '@/store/api/generated';
import { excludedAllergensChanged, selectExcludedAllergens } from '@/store/filters-slice';

interface AllergenFilterProps {
  /** The complete menu. */
  sections: MenuSection[];
}

function AllergenSheet({
  sections,
  onClose,
}: AllergenFilterProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [allergens, setAllergens] = useState(useAppSelector(selectExcludedAllergens));

  function applyDraft(): void {
    dispatch(excludedAllergensChanged(allergens));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('poi.menu.allergenFilter')}
      onClose={onClose}
      footer={
        <Button
          label={t('poi.menu.showDishes', {
            count: countDishes(excludeAllergens(sections, allergens)),
          })}
          onPress={applyDraft}
        />
      }
    >
      <AppText color="textSecondary">{t('poi.menu.sheetHint')}</AppText>
      <OptionChips
        options={ALLERGENS}
        selection={allergens}
        getLabel={(allergen) => t(`poi.allergen.${allergen}`)}
        getIcon={(allergen) => allergen}
        onChange={setAllergens}
      />
    </Sheet>
  );
}

export function AllergenFilter({ sections }: AllergenFilterProps): ReactElement {
  const { t } = useTranslation();
  const allergens = useAppSelector(selectExcludedAllergens);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hiddenCount = countDishes(sections) - countDishes(excludeAllergens(sections, allergens));
  const allergenNames = allergens.map((allergen) => t(`poi.allergen.${allergen}`)).join(', ');

  return (
    <>
      <Card variant="tinted" isPadded={false}>
        <ListRow
          icon="filters"
          title={t('poi.menu.allergenFilter')}
          subtitle={
            allergens.length > 0
              ? t('poi.menu.hiddenCount', { count: hiddenCount, allergens: allergenNames })
              : t('poi.menu.allergenFilterHint')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && <AllergenSheet sections={sections} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
