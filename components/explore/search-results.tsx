import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { searchPois } from '@/domain/poi/search';
import { useAppSelector } from '@/hooks/use-store';
import { selectSearchCandidates } from '@/store/poi-selectors';

import { PoiList } from './poi-list';
import { selectSearchIndex } from './search-index';

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const { t } = useTranslation();
  const index = useAppSelector(selectSearchIndex);
  const candidates = useAppSelector(selectSearchCandidates);
  const results = useMemo(() => searchPois(index, candidates, query), [candidates, query, index]);

  return (
    <PoiList
      isParkShown
      items={results}
      scrollResetKey={query}
      ListHeaderComponent={
        results.length > 0 ? (
          <SectionHeader
            title={t('explore.search.results')}
            count={results.length}
            style={styles.header}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          accent="teal"
          title={t('explore.search.emptyTitle', { query })}
          message={t('explore.search.emptyMessage')}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
});
