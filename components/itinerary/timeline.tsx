import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/components/poi/poi-appearance';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { getFreeMinutes, getStopMinute } from '@/domain/itinerary/stop-times';
import type { ScheduledStop } from '@/domain/itinerary/types';
import { formatMinute } from '@/domain/resort-time';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormat } from '@/hooks/use-format';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { StopCard } from './stop-card';
import { StopPill } from './stop-pill';
import { useStopDetails } from './use-stop-details';

const TIME_COLUMN_WIDTH = 54;
const DOT_KEYS = [0, 1, 2, 3, 4];

/** Zero when the time stands above its stop. */
function useTimeColumnWidth(): number {
  const fontScale = useFontScale();
  return useIsSingleColumn() ? 0 : TIME_COLUMN_WIDTH * Math.max(1, fontScale);
}

/** The walk and any free time before `stop`. */
function Leg({ stop }: { stop: ScheduledStop }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const freeMinutes = getFreeMinutes(stop);
  const text = joinDetails([
    stop.walkMinutes > 0 && t('map.walk', { minutes: stop.walkMinutes }),
    freeMinutes > 0 && t('itinerary.freeTime', { duration: formatDuration(freeMinutes) }),
  ]);

  return (
    <View style={[styles.leg, { marginLeft: useTimeColumnWidth() }]}>
      <View style={styles.dots}>
        {DOT_KEYS.map((key) => (
          <View key={key} style={styles.dot} />
        ))}
      </View>
      {text !== '' && (
        <Icon
          name={stop.walkMinutes > 0 ? 'walk' : 'hourglass'}
          size={14}
          color={colors.textSecondary}
        />
      )}
      <AppText variant="small" color="textSecondary" style={styles.legText}>
        {text}
      </AppText>
    </View>
  );
}

function TimelineRow({ stop, date }: { stop: ScheduledStop; date: string }): ReactElement {
  const styles = useStyles();
  const { reservation } = useStopDetails(stop, date);
  const timeColumnWidth = useTimeColumnWidth();
  const minute = reservation?.startMinute ?? getStopMinute(stop);

  return (
    <View style={timeColumnWidth > 0 && styles.row}>
      <AppText variant="label" style={{ minWidth: timeColumnWidth }}>
        {formatMinute(minute)}
      </AppText>
      <StopCard
        stop={stop}
        date={date}
        trailing={<StopPill stop={stop} isLate={getStopMinute(stop) > minute} />}
      />
    </View>
  );
}

export function Timeline({
  stops,
  date,
}: {
  stops: readonly ScheduledStop[];
  date: string;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="list" aria-label={t('itinerary.timeline')}>
      {stops.map((stop) => (
        <View key={stop.id} role="listitem" testID="timeline-stop">
          <Leg stop={stop} />
          <TimelineRow stop={stop} date={date} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  leg: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xxl,
  },
  dots: { alignSelf: 'stretch', justifyContent: 'space-evenly', marginRight: spacing.sm },
  dot: { width: 2, height: 2, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  legText: { flexShrink: 1 },
}));
