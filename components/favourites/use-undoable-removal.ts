import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAppDispatch } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { changeFavourite } from '@/store/favourites-sync';

/** Returns a function that removes the favourite `poi` and offers to restore it. */
export function useUndoableRemoval(poi: Pick<Poi, 'id' | 'name'>): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setFavourite = (isFavourite: boolean) =>
    dispatch(changeFavourite({ poiId: poi.id, isFavourite }));

  return () => {
    setFavourite(false);
    showToast({
      icon: 'heart',
      position: 'bottom',
      message: t('favourites.removed', { name: poi.name }),
      action: { label: t('common.undo'), onPress: () => setFavourite(true) },
    });
  };
}
