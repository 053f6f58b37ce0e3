import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from './touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  variant?: 'outline' | 'tinted' | 'panel';
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({
  variant = 'outline',
  isPadded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isPadded && styles.padded, style];

  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.primaryTint },
  panel: { backgroundColor: colors.panel },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
