import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'link',
  neutral: 'text',
  tinted: 'link',
  text: 'link',
  danger: 'onPrimary',
  dangerOutline: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...touchableProps}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={colors[labelColor]} />}
      <AppText variant="label" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing, tones }) => {
  const outline = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      maxWidth: '100%',
      // Fully round on one line; a taller button keeps its corners clear of the label.
      borderRadius: sizes.button / 2,
    },
    regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
    small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.primary },
    secondary: outline,
    neutral: outline,
    dangerOutline: outline,
    tinted: { backgroundColor: colors.primaryTint },
    text: { paddingHorizontal: spacing.xs, minWidth: sizes.touchTarget },
    danger: { backgroundColor: tones.danger.solid },
    disabled: { backgroundColor: colors.panel, borderColor: colors.panel },
    label: { flexShrink: 1 },
  };
});
