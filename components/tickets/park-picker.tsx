import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Park } from '@/store/api/generated';

interface ParkPickerProps {
  parks: Park[];
  selectedIds: string[];
  onToggle: (parkId: string) => void;
}

export function ParkPicker({ parks, selectedIds, onToggle }: ParkPickerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderPark(park: Park): ReactElement {
    const isSelected = selectedIds.includes(park.id);
    return (
      <Touchable
        key={park.id}
        role="checkbox"
        aria-checked={isSelected}
        haptic="selection"
        onPress={() => onToggle(park.id)}
        style={styles.option}
      >
        <Photo path={park.photos[0]} size="small" hasScrim style={styles.photo}>
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" size={16} color={colors.onPrimary} />}
          </View>
          <AppText variant="caption" weight="semibold" color="white" maxFontSizeMultiplier={1.3}>
            {park.name}
          </AppText>
        </Photo>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      </Touchable>
    );
  }

  return <View style={styles.row}>{parks.map(renderPark)}</View>;
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1 },
  photo: {
    flexGrow: 1,
    minHeight: 100,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  outline: { borderWidth: 3, borderColor: colors.primary, borderRadius: radius.card },
  checkbox: {
    alignSelf: 'flex-end',
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.full,
    backgroundColor: colors.backdrop,
  },
  checked: { backgroundColor: colors.primary },
}));
