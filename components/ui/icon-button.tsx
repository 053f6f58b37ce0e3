import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName;
  label: string;
  variant?: 'outline' | 'floating' | 'primary' | 'plain';
  iconVariant?: 'linear' | 'bold';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  iconVariant,
  color = variant === 'primary' ? 'onPrimary' : 'text',
  badgeCount = 0,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant === 'primary' && styles.outline,
        style,
      ]}
    >
      <Icon name={icon} variant={iconVariant} color={colors[isDisabled ? 'textDisabled' : color]} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="small" weight="bold" color="onPrimary" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  primary: { backgroundColor: colors.primary },
  plain: {},
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
