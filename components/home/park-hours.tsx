import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/theme';
import type { ParkSchedule } from '@/domain/poi/park-hours';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useParkSchedule } from '@/hooks/use-park-schedule';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Park } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

const PHASE_COLORS: Record<ParkSchedule['phase'], ColorName> = {
  open: 'success',
  before_opening: 'warning',
  after_closing: 'textSecondary',
  closed_all_day: 'textSecondary',
};

function getPhaseLabel(phase: Exclude<ParkSchedule['phase'], 'open'>, t: TFunction): string {
  return phase === 'closed_all_day' ? t('poi.closedToday') : t(`home.parkPhase.${phase}`);
}

function ParkHoursCell({ park }: { park: Park }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();
  const { phase, hours } = useParkSchedule(park);

  return (
    <Touchable onPress={() => openTab('Explore', { parkId: park.id })} style={styles.cell}>
      <AppText variant="caption" weight="bold" align="center">
        {park.name}
      </AppText>
      {hours && (
        <AppText variant="caption" weight="medium" align="center" color={PHASE_COLORS[phase]}>
          {t('poi.timeRange', hours)}
        </AppText>
      )}
      {phase !== 'open' && (
        <AppText variant="small" align="center" color={PHASE_COLORS[phase]}>
          {getPhaseLabel(phase, t)}
        </AppText>
      )}
    </Touchable>
  );
}

export function ParkHours(): ReactElement {
  const styles = useStyles();
  const parks = useAppSelector(selectParks);
  const isSingleColumn = useIsSingleColumn();
  const divider = isSingleColumn ? styles.rowDivider : styles.divider;

  return (
    <Card isPadded={false} style={!isSingleColumn && styles.card}>
      {parks.map((park, index) => (
        <View key={park.id} style={[styles.column, index > 0 && divider]}>
          <ParkHoursCell park={park} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  rowDivider: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: {
    minHeight: sizes.touchTarget,
    gap: 1,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
}));
