import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { MAX_VISITS_PER_RIDE } from '@/domain/itinerary/choices';
import type { PoiChoice } from '@/domain/itinerary/types';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';
import { selectParty } from '@/store/party-slice';

import { StopPhoto } from '../stop-photo';
import { describePoi } from '../stop-texts';

interface ChoiceRowProps {
  poi: Poi;
  choice: PoiChoice | undefined;
  /** The itinerary cannot take another visit. */
  isFull: boolean;
  onToggle: (poiId: string) => void;
  onChange: (choice: PoiChoice) => void;
}

function ChoiceOptions({
  poi,
  choice,
  isFull,
  onChange,
}: Omit<ChoiceRowProps, 'onToggle'> & { choice: PoiChoice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visitCount, isRequired } = choice;
  const label = t('itinerary.editor.rideCount', { name: poi.name });

  return (
    <View style={styles.options}>
      <Chip
        icon="star"
        label={t('itinerary.mustDo')}
        aria-label={t('itinerary.editor.mustDoLabel', { name: poi.name })}
        isSelected={isRequired}
        onPress={() => onChange({ ...choice, isRequired: !isRequired })}
      />
      {poi.type === 'attraction' && (
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            variant="plain"
            color="link"
            label={t('common.decrease', { label })}
            isDisabled={visitCount === 1}
            onPress={() => onChange({ ...choice, visitCount: visitCount - 1 })}
          />
          <AppText variant="label" aria-live="polite">
            {t('itinerary.editor.times', { count: visitCount })}
          </AppText>
          <IconButton
            icon="plus"
            variant="plain"
            color="link"
            label={t('common.increase', { label })}
            isDisabled={isFull || visitCount >= MAX_VISITS_PER_RIDE}
            onPress={() => onChange({ ...choice, visitCount: visitCount + 1 })}
          />
        </View>
      )}
    </View>
  );
}

export const ChoiceRow = memo(function ChoiceRow({
  poi,
  choice,
  isFull,
  onToggle,
  onChange,
}: ChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const party = useAppSelector(selectParty);
  const isSingleColumn = useIsSingleColumn();
  const isChosen = choice !== undefined;

  return (
    <Card isPadded={false} style={isChosen && styles.chosenCard}>
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        disabled={isFull && !isChosen}
        haptic="selection"
        onPress={() => onToggle(poi.id)}
        style={styles.row}
      >
        {!isSingleColumn && <StopPhoto poi={poi} />}
        <View style={styles.texts}>
          <AppText variant="label">{poi.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describePoi(poi, party, t)}
          </AppText>
        </View>
        <View style={[styles.box, isChosen && styles.checkedBox]}>
          {isChosen && <Icon name="check" size={18} color={colors.onPrimary} />}
        </View>
      </Touchable>
      {choice && <ChoiceOptions poi={poi} choice={choice} isFull={isFull} onChange={onChange} />}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  chosenCard: { borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  texts: { flex: 1 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.primaryTint,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
}));
