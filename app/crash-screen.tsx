import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { createThemedStyles } from '@/hooks/use-theme';

/** Renders outside the navigator, so it cannot use `Screen`. */
export function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="warning"
        accent="orange"
        title={t('errors.crash.title')}
        message={t('errors.crash.body')}
        action={{ label: t('errors.crash.action'), onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  page: { flex: 1, padding: spacing.gutter, backgroundColor: colors.page },
}));
