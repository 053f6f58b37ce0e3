import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-row';
import { Pill, type PillProps } from '@/components/ui/pill';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { ALLERGENS, type Allergen } from '@/domain/poi/attributes';
import { useFormat } from '@/hooks/use-format';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import type { MenuItem, MenuSection } from '@/store/api/generated';

/** A newer server may send an allergen that is not in `ALLERGENS`. */
function getAllergenAppearance(allergen: Allergen, t: TFunction): PillProps {
  return ALLERGENS.includes(allergen)
    ? { icon: allergen, label: t(`poi.allergen.${allergen}`) }
    : { icon: 'warning', label: t('poi.menu.otherAllergen') };
}

function Dish({ dish }: { dish: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isSingleColumn = useIsSingleColumn();
  const allergenNames = dish.allergens
    .map((allergen) => getAllergenAppearance(allergen, t).label)
    .join(', ');

  return (
    <View style={styles.dish}>
      <View accessible style={!isSingleColumn && styles.titleRow}>
        <AppText variant="label" style={!isSingleColumn && styles.name}>
          {dish.name}
        </AppText>
        <AppText variant="label" color="link">
          {formatPrice(dish.priceCents)}
        </AppText>
      </View>
      {dish.description !== '' && (
        <AppText variant="caption" color="textSecondary">
          {dish.description}
        </AppText>
      )}
      {dish.allergens.length > 0 && (
        <View
          accessible
          role="group"
          aria-label={t('poi.menu.contains', { allergens: allergenNames })}
          style={styles.allergens}
        >
          {dish.allergens.map((allergen) => (
            <Pill key={allergen} {...getAllergenAppearance(allergen, t)} />
          ))}
        </View>
      )}
    </View>
  );
}

export function MenuSectionCard({ section }: { section: MenuSection }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={section.title} />
      <ListGroup>
        {section.items.map((dish, index) => (
          <Dish key={index} dish={dish} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  dish: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  allergens: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 6 },
});
