import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import { useLiveStatus } from '@/hooks/use-live-status';
import type { Poi } from '@/store/api/generated';

import { getAgeLabel, getStatusAppearance } from './status-appearance';

interface StatusPillProps {
  poi: Poi;
  /** Gives the age of a stale reading its own background. */
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The live wait, next show or status of `poi`. It subscribes by itself, so its parent does not render. */
export function StatusPill({
  poi,
  isOnPhoto = false,
  style,
}: StatusPillProps): ReactElement | null {
  const { t } = useTranslation();
  const liveStatus = useLiveStatus(poi);
  if (!liveStatus) return null;

  const ageLabel = liveStatus.ageMinutes === null ? null : getAgeLabel(liveStatus.ageMinutes, t);
  return (
    <View style={[styles.status, style]}>
      <Pill {...getStatusAppearance(liveStatus, t)} />
      {ageLabel !== null &&
        (isOnPhoto ? (
          <Pill label={ageLabel} />
        ) : (
          <AppText variant="small" color="textSecondary">
            {ageLabel}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, gap: spacing.xxs },
});
