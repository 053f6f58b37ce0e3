import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';

import { PoiList } from './poi-list';
import { usePoiSearch } from './use-poi-search';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const deferredQuery = useDeferredValue(query);
  const results = usePoiSearch(deferredQuery);

  return (
    <PoiList
      isParkShown
      items={results}
      scrollResetKey={deferredQuery}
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
          title={t('explore.search.emptyTitle', { query: deferredQuery })}
          message={t('explore.search.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
});
