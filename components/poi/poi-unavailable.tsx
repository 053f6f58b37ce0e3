import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useOpenTab } from '@/hooks/use-open-tab';

import { CatalogueGate } from './catalogue-gate';

/** The screen of a POI that is not loaded yet, or not in the catalogue. */
export function PoiUnavailable(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  return (
    <Screen title={t('common.tabs.Explore')}>
      <CatalogueGate
        skeleton={
          <SkeletonGroup>
            <Skeleton height={220} />
            <Skeleton width="60%" height={28} />
            <Skeleton width="40%" height={14} />
            <Skeleton height={120} />
          </SkeletonGroup>
        }
      >
        <EmptyState
          icon="pin"
          accent="orange"
          title={t('poi.notFound.title')}
          message={t('poi.notFound.message')}
          action={{ label: t('poi.notFound.action'), onPress: () => openTab('Explore') }}
        />
      </CatalogueGate>
    </Screen>
  );
}
