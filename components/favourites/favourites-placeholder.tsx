import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PoiListSkeleton } from '@/components/poi/poi-list-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectAreFavouritesLoaded, selectFavouritesErrorCode } from '@/store/favourites-slice';
import { syncFavourites } from '@/store/favourites-sync';
import { selectIsSessionExpired } from '@/store/session-slice';

/** Shown in place of an empty list: loading, failed, or really empty. */
export function FavouritesPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const isLoaded = useAppSelector(selectAreFavouritesLoaded);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const isOffline = useAppSelector(selectIsOffline);
  const errorCode = useAppSelector(selectFavouritesErrorCode);

  if (isLoaded || isExpired) {
    return (
      <EmptyState
        icon="heart"
        accent="pink"
        title={t('favourites.empty.title')}
        message={t('favourites.empty.message')}
        action={{ label: t('favourites.empty.action'), onPress: () => openTab('Explore') }}
      />
    );
  }
  if (!isOffline && errorCode === null) return <PoiListSkeleton rowCount={3} />;
  return <ErrorState isOffline={isOffline} onRetry={() => void dispatch(syncFavourites())} />;
}
