import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Pill } from '@/components/ui/pill';
import { useLiveStatus } from '@/hooks/use-live-status';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';

import { getAgeLabel, getStatusAppearance } from './status-appearance';

interface StatusPillProps {
  poi: Poi;
  /** Gives the age of a stale reading its own background. */
  isOnPhoto?: boolean;
  /** Shares the line of the pill, above the age. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The live wait, next show or status of `poi`. It subscribes by itself, so its parent does not render. */
export function StatusPill({
  poi,
  isOnPhoto = false,
  trailing,
  style,
}: StatusPillProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const liveStatus = useLiveStatus(poi);
  const ageMinutes = liveStatus?.ageMinutes ?? null;
  const ageLabel = ageMinutes === null ? null : getAgeLabel(ageMinutes, t);

  return (
    <View style={[styles.status, style]}>
      <View style={styles.line}>
        {liveStatus && <Pill {...getStatusAppearance(liveStatus, t)} />}
        {trailing}
      </View>
      {ageLabel !== null && (
        <AppText variant="small" color="textSecondary" style={isOnPhoto && styles.ageOnPhoto}>
          {ageLabel}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  ageOnPhoto: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  status: { flexShrink: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
}));
