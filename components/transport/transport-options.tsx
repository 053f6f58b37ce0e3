import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import { useListTransportOptionsQuery } from '@/store/api/generated';
import { selectIsOffline } from '@/store/connectivity-slice';
import { selectTrip, type TripOrigin } from '@/store/transport-slice';

import { hasKnownMode, TransportOptionCard } from './transport-option-card';

export function TransportOptions({ origin }: { origin: TripOrigin }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const getErrorText = useErrorText();
  const isOffline = useAppSelector(selectIsOffline);
  const { partySize, hasCar, options } = useAppSelector(selectTrip);
  const { error, isFetching, refetch } = useListTransportOptionsQuery({
    locale,
    transportQuery: { lat: origin.lat, lng: origin.lng, partySize, hasCar },
  });

  if (!options && error) {
    return <ErrorState isOffline={isOffline} isRetrying={isFetching} onRetry={refetch} />;
  }
  if (!options) {
    return (
      <SkeletonGroup>
        <Skeleton height={180} />
        <Skeleton height={130} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone="warning"
          title={getErrorText(error)}
          message={t('transport.lastResults')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {options.filter(hasKnownMode).map((option) => (
        <TransportOptionCard key={option.mode} option={option} />
      ))}
      {options.length > 0 ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('transport.estimateNote')}
        </AppText>
      ) : (
        <EmptyState
          icon="route"
          accent="teal"
          title={t('transport.noOptionsTitle')}
          message={t('transport.noOptions')}
        />
      )}
    </>
  );
}
