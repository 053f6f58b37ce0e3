import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { PromotionCard } from '@/components/promotions/promotion-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useAppSelector } from '@/hooks/use-store';
import { selectActivePromotions } from '@/store/poi-selectors';

export function PromotionsScreen({
  navigation,
  route,
}: StackScreenProps<'Promotions'>): ReactElement {
  const { t } = useTranslation();
  const promotions = useAppSelector(selectActivePromotions);
  const firstId = route.params?.promotionId;
  const orderedPromotions = [
    ...promotions.filter(({ id }) => id === firstId),
    ...promotions.filter(({ id }) => id !== firstId),
  ];

  return (
    <Screen title={t('home.promotions.title')} banner={<ConnectionBanner />}>
      <CatalogueGate
        skeleton={
          <SkeletonGroup>
            <Skeleton height={340} />
            <Skeleton height={340} />
          </SkeletonGroup>
        }
      >
        {orderedPromotions.map((promotion) => (
          <PromotionCard key={promotion.id} promotion={promotion} />
        ))}
        {promotions.length === 0 && (
          <EmptyState
            icon="tag"
            accent="pink"
            title={t('home.promotions.emptyTitle')}
            message={t('home.promotions.emptyMessage')}
            action={{
              label: t('home.promotions.viewPrices'),
              onPress: () => navigation.navigate('Tickets'),
            }}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
