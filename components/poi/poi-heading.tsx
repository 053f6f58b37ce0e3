import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { radius, spacing, type Tone } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useLiveStatus } from '@/hooks/use-live-status';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';
import { selectPark } from '@/store/catalogue-slice';

import { joinDetails } from './poi-appearance';
import { getAgeLabel, getStatusAppearance } from './status-appearance';

function WaitTile({ waitMinutes, tone }: { waitMinutes: number; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const { text: color, background } = useTheme().tones[tone];

  return (
    <View accessible testID="wait-tile" style={[styles.tile, { backgroundColor: background }]}>
      <AppText variant="display" style={{ color }}>
        {waitMinutes}
      </AppText>
      <AppText variant="small" weight="semibold" style={{ color }}>
        {t('poi.minutesWait')}
      </AppText>
    </View>
  );
}

/** The name, location and live status at the top of the detail screen. */
export function PoiHeading({ poi }: { poi: Poi }): ReactElement {
  const { t } = useTranslation();
  const parkName = useAppSelector((state) => selectPark(state, poi.parkId ?? '')?.name);
  const liveStatus = useLiveStatus(poi);
  const isSingleColumn = useIsSingleColumn();
  const appearance = liveStatus && getStatusAppearance(liveStatus, t);
  const { status, waitMinutes = null, ageMinutes = null } = liveStatus ?? {};
  const isSuspended = status === 'temp_closed' || status === 'weather_closed';

  return (
    <View style={styles.heading}>
      <View style={isSingleColumn ? styles.column : styles.row}>
        <View style={!isSingleColumn && styles.titles}>
          <AppText variant="display" role="heading">
            {poi.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([parkName, poi.zone])}
          </AppText>
        </View>
        {appearance && waitMinutes !== null && (
          <WaitTile waitMinutes={waitMinutes} tone={appearance.tone} />
        )}
        {appearance && waitMinutes === null && !isSuspended && (
          <Pill {...appearance} style={styles.pill} />
        )}
      </View>
      {isSuspended && (
        <Notice
          tone="warning"
          icon={status === 'weather_closed' ? 'rain' : 'warning'}
          title={t(`poi.status.${status}`)}
          message={t(`poi.statusHint.${status}`)}
          style={styles.notice}
        />
      )}
      {ageMinutes !== null && (
        <AppText variant="small" color="textSecondary" align={isSingleColumn ? 'left' : 'right'}>
          {getAgeLabel(ageMinutes, t)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  column: { alignItems: 'flex-start', gap: spacing.sm },
  titles: { flex: 1 },
  tile: {
    minWidth: 76,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderRadius: radius.card,
  },
  pill: { marginTop: spacing.xs },
  notice: { marginTop: spacing.sm },
});
