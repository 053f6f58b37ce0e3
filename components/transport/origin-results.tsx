import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { type Origin, useSearchOriginsQuery } from '@/store/api/generated';

const SEARCH_DELAY_MS = 200;

interface OriginResultsProps {
  query: string;
  onSelect: (origin: Origin) => void;
}

export function OriginResults({ query, onSelect }: OriginResultsProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const getErrorText = useErrorText();
  const searchedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  const { data: origins, error, refetch } = useSearchOriginsQuery({ query: searchedQuery, locale });

  if (error) {
    const action = { label: t('common.retry'), onPress: refetch };
    return (
      <Notice
        tone="warning"
        title={t('transport.searchFailed')}
        message={getErrorText(error)}
        action={action}
      />
    );
  }
  if (!origins) {
    return (
      <SkeletonGroup>
        <Skeleton height={58} />
        <Skeleton height={58} />
      </SkeletonGroup>
    );
  }
  if (origins.length === 0) {
    return <Notice tone="neutral" message={t('transport.noTown', { query: searchedQuery })} />;
  }
  return (
    <ListGroup>
      {origins.map((origin) => (
        <ListRow
          key={`${origin.name}:${origin.lat}:${origin.lng}`}
          title={origin.name}
          subtitle={origin.country}
          onPress={() => onSelect(origin)}
        />
      ))}
    </ListGroup>
  );
}
