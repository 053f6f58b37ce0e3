import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/components/poi/poi-appearance';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import {
  addChoices,
  countVisits,
  hasChoice,
  MAX_VISIT_COUNT,
  removeChoices,
} from '@/domain/itinerary/choices';
import type { PoiChoice } from '@/domain/itinerary/types';
import type { Park, Poi } from '@/store/api/generated';

import { ChoiceRow } from './choice-row';
import { PresetChips } from './preset-chips';

const POI_TYPES = ['attraction', 'show'] as const;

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
  const sections = parks
    .flatMap((park) =>
      POI_TYPES.map((type) => ({
        title: joinDetails([t(`poi.types.${type}`), parks.length > 1 && park.name]),
        pois: pois.filter((poi) => poi.parkId === park.id && poi.type === type),
      })),
    )
    .filter((section) => section.pois.length > 0);

  return (
    <>
      <PresetChips
        pois={pois}
        choices={choices}
        onChange={(newChoices) => onUpdate(() => newChoices)}
      />
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <SectionHeader title={section.title} count={section.pois.length} />
          {section.pois.map((poi) => (
            <ChoiceRow
              key={poi.id}
              poi={poi}
              choice={choices.find((choice) => choice.poiId === poi.id)}
              isFull={isFull}
              onToggle={toggleChoice}
              onChange={replaceChoice}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
