import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { AllergenFilter } from '@/components/poi/allergen-filter';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { MenuSectionCard } from '@/components/poi/menu-section-card';
import { BookTableButton } from '@/components/poi/poi-actions';
import { PoiUnavailable } from '@/components/poi/poi-unavailable';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { excludeAllergens } from '@/domain/poi/menu';
import { useAppSelector } from '@/hooks/use-store';
import { selectMenus, selectPoi } from '@/store/catalogue-slice';
import { selectExcludedAllergens } from '@/store/filters-slice';

export function MenuScreen({ navigation, route }: StackScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  const { restaurantId } = route.params;
  const restaurant = useAppSelector((state) => selectPoi(state, restaurantId));
  const sections =
    useAppSelector(selectMenus).find((menu) => menu.restaurantId === restaurantId)?.sections ?? [];
  const excludedAllergens = useAppSelector(selectExcludedAllergens);
  const visibleSections = excludeAllergens(sections, excludedAllergens);

  if (!restaurant) return <PoiUnavailable />;

  const diningAction = {
    label: t('poi.menu.otherRestaurants'),
    variant: 'secondary',
    onPress: () => navigation.navigate('Dining', undefined, { pop: true }),
  } as const;

  // Someone who filters has an allergy, and must read about traces before choosing a dish.
  const isFiltered = excludedAllergens.length > 0;
  const disclaimer = <Notice tone="warning" message={t('poi.menu.disclaimer')} />;

  return (
    <Screen
      title={t('poi.menu.title')}
      subtitle={restaurant.name}
      banner={<ConnectionBanner />}
      footer={restaurant.tableService && <BookTableButton restaurantId={restaurantId} />}
    >
      {sections.length === 0 ? (
        <EmptyState
          icon="menu"
          accent="green"
          title={t('poi.menu.missingTitle')}
          message={t('poi.menu.missingMessage')}
          action={diningAction}
        />
      ) : (
        <>
          <AllergenFilter sections={sections} />
          {isFiltered && disclaimer}
          {visibleSections.map((section, index) => (
            <MenuSectionCard key={index} section={section} />
          ))}
          {visibleSections.length === 0 && (
            <EmptyState
              icon="dining"
              accent="green"
              title={t('poi.menu.allHiddenTitle')}
              message={t('poi.menu.allHiddenMessage')}
              action={diningAction}
            />
          )}
          {!isFiltered && disclaimer}
        </>
      )}
    </Screen>
  );
}
