import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { Accent } from '@/constants/theme';
import { SORT_ORDERS, type SortOrder } from '@/domain/poi/sorting';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useUserLocation } from '@/hooks/use-user-location';
import { selectSortOrder, sortOrderChanged } from '@/store/filters-slice';

const SORT_SYMBOLS: Record<SortOrder, { icon: IconName; accent: Accent }> = {
  featured: { icon: 'star', accent: 'orange' },
  name: { icon: 'sort', accent: 'violet' },
  wait: { icon: 'clock', accent: 'blue' },
  distance: { icon: 'walk', accent: 'green' },
};

export function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentOrder = useAppSelector(selectSortOrder);
  const location = useUserLocation();
  const hasPosition = location.status === 'in_resort';

  function chooseOrder(sortOrder: SortOrder): void {
    const needsAccess = location.status === 'requestable' || location.status === 'blocked';
    if (sortOrder === 'distance' && needsAccess) void location.requestAccess();
    dispatch(sortOrderChanged(sortOrder));
    onClose();
  }

  return (
    <Sheet isOpen title={t('explore.sort.title')} onClose={onClose}>
      <ListGroup>
        {SORT_ORDERS.map((sortOrder) => (
          <ListRow
            key={sortOrder}
            {...SORT_SYMBOLS[sortOrder]}
            title={t(`explore.sort.${sortOrder}`)}
            subtitle={
              sortOrder === 'distance' && !hasPosition ? t('explore.sort.needsPosition') : undefined
            }
            isSelected={sortOrder === currentOrder}
            onPress={() => chooseOrder(sortOrder)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
