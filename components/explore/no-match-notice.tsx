import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { EMPTY_FILTERS } from '@/domain/poi/filters';
import { useAppDispatch } from '@/hooks/use-store';
import { filtersChanged } from '@/store/filters-slice';

/** Floats over the map or the camera when the filters hide every POI, and resets them. */
export function NoMatchNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const resetFilters = () => dispatch(filtersChanged(EMPTY_FILTERS));

  return (
    <Notice
      message={message}
      action={{ label: t('explore.empty.action'), onPress: resetFilters }}
    />
  );
}
