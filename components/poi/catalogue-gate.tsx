import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { useErrorText } from '@/hooks/use-error-text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectCatalogue, selectCatalogueErrorCode } from '@/store/catalogue-slice';
import { selectIsOffline } from '@/store/connectivity-slice';
import { syncWithServer } from '@/store/sync';

import { PoiListSkeleton } from './poi-list-skeleton';

interface CatalogueGateProps {
  skeleton?: ReactNode;
  children?: ReactNode;
}

/** Renders `children` once a catalogue exists, and until then a skeleton or the reason it is missing. */
export function CatalogueGate({
  skeleton = <PoiListSkeleton />,
  children,
}: CatalogueGateProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const hasCatalogue = useAppSelector((state) => selectCatalogue(state) !== null);
  const errorCode = useAppSelector(selectCatalogueErrorCode);
  const isOffline = useAppSelector(selectIsOffline);

  if (hasCatalogue) return <>{children}</>;
  if (!isOffline && errorCode === null) return <>{skeleton}</>;

  return (
    <ErrorState
      isOffline={isOffline}
      message={isOffline ? t('poi.firstStartOffline') : getErrorText({ code: errorCode })}
      onRetry={() => dispatch(syncWithServer())}
    />
  );
}
