import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip, ChipGroup } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { showToast } from '@/components/ui/toast';
import { addChoices, hasChoice, removeChoices } from '@/domain/itinerary/choices';
import { listPresetPoiIds, PRESETS, type Preset } from '@/domain/itinerary/presets';
import type { PoiChoice } from '@/domain/itinerary/types';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectFavouriteIds } from '@/store/favourites-slice';
import { selectParty } from '@/store/party-slice';

const PRESET_ICONS: Record<Preset, IconName> = {
  favourites: 'heart',
  highlights: 'sparkles',
  thrills: 'fire',
  children: 'balloon',
};

interface PresetChipsProps {
  pois: readonly Poi[];
  choices: readonly PoiChoice[];
  onChange: (choices: PoiChoice[]) => void;
}

export function PresetChips({ pois, choices, onChange }: PresetChipsProps): ReactElement {
  const { t } = useTranslation();
  const favouriteIds = useAppSelector(selectFavouriteIds);
  const heightsCm = useAppSelector(selectParty).map((member) => member.heightCm);

  function renderChip(preset: Preset): ReactElement {
    const poiIds = listPresetPoiIds(preset, pois, heightsCm, favouriteIds);
    const isSelected = poiIds.length > 0 && poiIds.every((poiId) => hasChoice(choices, poiId));

    function togglePreset(): void {
      if (poiIds.length > 0)
        return onChange((isSelected ? removeChoices : addChoices)(choices, poiIds));
      showToast({
        message: t(
          preset === 'favourites'
            ? 'itinerary.editor.noFavourites'
            : 'itinerary.editor.emptyPreset',
        ),
      });
    }

    return (
      <Chip
        key={preset}
        icon={PRESET_ICONS[preset]}
        label={t(`itinerary.preset.${preset}`)}
        isSelected={isSelected}
        onPress={togglePreset}
      />
    );
  }

  return (
    <View>
      <ChipGroup title={t('itinerary.editor.presets')}>{PRESETS.map(renderChip)}</ChipGroup>
      {heightsCm.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('itinerary.editor.presetsHint')}
        </AppText>
      )}
    </View>
  );
}
