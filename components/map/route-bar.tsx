import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconBadge } from '@/components/ui/icon-badge';
import { IconButton } from '@/components/ui/icon-button';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { createThemedStyles } from '@/hooks/use-theme';

interface RouteSummaryProps {
  title: string;
  subtitle?: string;
  onEnd: () => void;
}

export function RouteSummary({ title, subtitle, onEnd }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();

  return (
    <View style={styles.bar}>
      {!isSingleColumn && <IconBadge icon="walk" accent="blue" />}
      <View style={styles.main}>
        <AppText variant="label" weight="bold">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label={t('map.route.end')} onPress={onEnd} />
    </View>
  );
}

interface RouteActionsProps {
  onRoute: () => void;
  onClose: () => void;
}

export function RouteActions({ onRoute, onClose }: RouteActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <Button
        icon="route"
        size="small"
        label={t('map.route.show')}
        onPress={onRoute}
        style={styles.main}
      />
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  main: { flex: 1 },
}));
