import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectSearchIndex } from '@/components/explore/search-index';
import { joinDetails } from '@/components/poi/poi-appearance';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import {
  addChoices,
  countVisits,
  hasChoice,
  MAX_VISIT_COUNT,
  removeChoices,
} from '@/domain/itinerary/choices';
import type { PoiChoice } from '@/domain/itinerary/types';
import { searchPois } from '@/domain/poi/search';
import { useAppSelector } from '@/hooks/use-store';
import type { Park, Poi } from '@/store/api/generated';

import { ChoiceRow } from './choice-row';
import { PresetChips } from './preset-chips';

const POI_TYPES = ['attraction', 'show'] as const;

interface SectionStart {
  id: string;
  type: (typeof POI_TYPES)[number];
  parkName: string;
  poiCount: number;
}

function listItems(parks: readonly Park[], pois: readonly Poi[]): (SectionStart | Poi)[] {
  return parks.flatMap((park) =>
    POI_TYPES.flatMap((type) => {
      const sectionPois = pois.filter((poi) => poi.parkId === park.id && poi.type === type);
      const start = {
        id: `${park.id}:${type}`,
        type,
        parkName: park.name,
        poiCount: sectionPois.length,
      };
      return sectionPois.length > 0 ? [start, ...sectionPois] : [];
    }),
  );
}

interface ChoicesFormProps {
  parks: readonly Park[];
  /** The rides and shows of `parks`. */
  pois: readonly Poi[];
  choices: readonly PoiChoice[];
  /** Must keep its identity, so that only the changed row renders. */
  onUpdate: (update: (choices: readonly PoiChoice[]) => PoiChoice[]) => void;
}

export function ChoicesForm({ parks, pois, choices, onUpdate }: ChoicesFormProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchIndex = useAppSelector((state) => (query.trim() ? selectSearchIndex(state) : null));
  const matchingPois = useMemo(
    () => (searchIndex ? searchPois(searchIndex, pois, query) : pois),
    [pois, query, searchIndex],
  );
  const isFull = countVisits(choices) >= MAX_VISIT_COUNT;
  const toggleChoice = useCallback(
    (poiId: string) =>
      onUpdate((current) =>
        (hasChoice(current, poiId) ? removeChoices : addChoices)(current, [poiId]),
      ),
    [onUpdate],
  );
  const replaceChoice = useCallback(
    (choice: PoiChoice) =>
      onUpdate((current) =>
        current.map((other) => (other.poiId === choice.poiId ? choice : other)),
      ),
    [onUpdate],
  );

  function renderItem({ item }: { item: SectionStart | Poi }): ReactElement {
    return (
      <View style={styles.item}>
        {'poiCount' in item ? (
          <SectionHeader
            title={joinDetails([t(`poi.types.${item.type}`), parks.length > 1 && item.parkName])}
            count={item.poiCount}
          />
        ) : (
          <ChoiceRow
            poi={item}
            choice={choices.find((choice) => choice.poiId === item.id)}
            isFull={isFull}
            onToggle={toggleChoice}
            onChange={replaceChoice}
          />
        )}
      </View>
    );
  }

  return (
    <VirtualList
      data={listItems(parks, matchingPois)}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('poiCount' in item ? 'section' : 'poi')}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            label={t('itinerary.editor.search')}
            placeholder={t('itinerary.editor.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
          {!searchIndex && (
            <PresetChips
              pois={pois}
              choices={choices}
              onChange={(newChoices) => onUpdate(() => newChoices)}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        searchIndex && <Notice tone="neutral" message={t('itinerary.editor.noMatch')} />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
