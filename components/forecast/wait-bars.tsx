import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { formatMinute } from '@/domain/resort-time';
import { type BestTime, type HourlyWait, isInBestTime } from '@/domain/wait-chart';
import { createThemedStyles } from '@/hooks/use-theme';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 6;
/** The top of the scale is at least this, so that short waits look short. */
const MIN_SCALE_MINUTES = 30;
const HOURS_PER_LABEL = 3;

interface WaitBarsProps {
  hours: readonly HourlyWait[];
  bestTime: BestTime | null;
}

/** One bar per hour. Screen readers get the hours that are still to come as one label. */
export function WaitBars({ hours, bestTime }: WaitBarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...hours.map((hour) => hour.waitMinutes));
  const description = hours
    .filter(({ phase }) => phase !== 'past')
    .map((hour) =>
      t('forecast.hour', { time: formatMinute(hour.startMinute), count: hour.waitMinutes }),
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={t('forecast.chart', { description })}>
      <View style={styles.bars}>
        {hours.map((hour) => (
          <View
            key={hour.startMinute}
            style={[
              styles.bar,
              styles[hour.phase],
              hour.phase === 'upcoming' && isInBestTime(hour, bestTime) && styles.best,
              {
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (MAX_BAR_HEIGHT * hour.waitMinutes) / scaleMinutes,
                ),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {hours.map(
          (hour, index) =>
            index % HOURS_PER_LABEL === 0 && (
              <View
                key={hour.startMinute}
                style={[styles.tick, { left: `${(100 * (index + 0.5)) / hours.length}%` }]}
              >
                <AppText
                  variant="small"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={1.3}
                >
                  {formatMinute(hour.startMinute)}
                </AppText>
              </View>
            ),
        )}
      </View>
    </View>
  );
}

const TICK_WIDTH = 48;

const useStyles = createThemedStyles(({ colors, spacing, tones }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: spacing.xxs, borderRadius: 6 },
  past: { backgroundColor: colors.border },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.primarySoft },
  best: { backgroundColor: tones.success.solid, opacity: 0.7 },
  axis: { height: spacing.xl, marginBottom: spacing.xs },
  tick: { position: 'absolute', top: spacing.xs, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
}));
