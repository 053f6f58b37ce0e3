import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import type { Accent } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { createThemedStyles } from '@/hooks/use-theme';
import type { TransportMode, TransportOption } from '@/store/api/generated';

const ACCENTS: Record<TransportMode, Accent> = {
  car: 'orange',
  train: 'green',
  bus: 'teal',
  plane: 'violet',
};

/** False for a mode from a newer server, which has no label or icon here. */
export function hasKnownMode(option: TransportOption): boolean {
  return option.mode in ACCENTS;
}

export function TransportOptionCard({ option }: { option: TransportOption }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const align = isSingleColumn ? 'left' : 'right';

  return (
    <Card style={option.recommended && styles.recommended}>
      {option.reason && (
        <View style={styles.recommendation}>
          <Pill tone="success" icon="checkCircle" label={t('transport.recommended')} />
          <AppText variant="caption" color="textSecondary">
            {t(`transport.reason.${option.reason}`, '')}
          </AppText>
        </View>
      )}
      <View style={styles.header}>
        <IconBadge icon={option.mode} accent={ACCENTS[option.mode]} size={44} />
        <View style={styles.title}>
          <AppText variant="heading" role="heading">
            {t(`transport.mode.${option.mode}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`transport.hub.${option.mode}`, { hub: option.hubName })}
          </AppText>
        </View>
        <View style={isSingleColumn ? styles.fullWidthFigures : styles.figures}>
          <AppText variant="heading" align={align}>
            {formatDuration(option.durationMin)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align={align}>
            {t('transport.estimate', { distance: formatDistance(option.distanceKm * 1000) })}
          </AppText>
        </View>
      </View>
      <AppText>{option.notes}</AppText>
      {option.parkingNotes && (
        <Notice tone="neutral" icon="parking" message={option.parkingNotes} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  recommended: { borderWidth: 2, borderColor: colors.link },
  recommendation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  fullWidthFigures: { width: '100%' },
  figures: { maxWidth: '45%' },
}));
