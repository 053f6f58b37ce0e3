import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useIsNarrow, useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

/** On a narrow screen, a longer message takes the full width and its action moves below it. */
const MAX_INLINE_MESSAGE_LENGTH = 40;

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  neutral: 'info',
  success: 'checkCircle',
  warning: 'warning',
  danger: 'error',
};

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactElement {
  const { text: color, background } = useTheme().tones[tone];
  const isNarrow = useIsNarrow();
  const isSingleColumn = useIsSingleColumn();
  const isActionBelow = isSingleColumn || (isNarrow && message.length > MAX_INLINE_MESSAGE_LENGTH);

  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
    >
      <AppText
        variant="caption"
        weight="bold"
        align={isActionBelow ? 'left' : 'right'}
        style={[styles.actionLabel, { color }]}
      >
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon name={icon} variant="bold" size={20} color={color} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="label" style={{ color }}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" weight="medium" style={{ color }}>
          {message}
        </AppText>
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionBeside: { maxWidth: '36%' },
  actionBelow: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
