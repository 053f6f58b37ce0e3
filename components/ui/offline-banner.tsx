import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface OfflineBannerProps {
  title?: string;
  /** The formatted time of the cached content. */
  lastUpdated?: string;
  isRetrying?: boolean;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({
  title,
  lastUpdated,
  isRetrying = false,
  onRetry,
  style,
}: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="offline" size={20} color={colors.onInverse} />
      <AppText variant="caption" color="onInverse" style={styles.text}>
        <AppText variant="caption" weight="bold" color="onInverse">
          {title ?? t('common.offline')}
        </AppText>
        {lastUpdated !== undefined && ` · ${t('common.lastUpdated', { time: lastUpdated })}`}
      </AppText>
      {onRetry && isRetrying && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.onInverse}
          style={styles.spinner}
        />
      )}
      {onRetry && !isRetrying && (
        <IconButton
          icon="refresh"
          variant="plain"
          color="onInverse"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  banner: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
