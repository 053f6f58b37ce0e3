import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isDisabled = false,
  role = 'checkbox',
  'aria-label': accessibleLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const restingColor = isDisabled ? 'textDisabled' : 'text';
  const color = isSelected ? 'onPrimary' : restingColor;

  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isDisabled && styles.disabled, isSelected && styles.selected]}>
        {icon && (
          <Icon
            name={icon}
            size={18}
            variant={isSelected ? 'bold' : 'linear'}
            color={colors[color]}
          />
        )}
        <AppText weight="medium" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips, with its own gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines, under an optional title. */
export function ChipGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {title !== undefined && (
        <AppText variant="label" role="heading">
          {title}
        </AppText>
      )}
      <View style={styles.groupChips}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { borderColor: colors.panel, backgroundColor: colors.panel },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  group: { gap: spacing.xs },
  groupChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
