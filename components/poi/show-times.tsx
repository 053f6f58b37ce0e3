import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Poi } from '@/store/api/generated';
import { selectRemainingShowTimes } from '@/store/poi-selectors';

/** The daily schedule; performances that are past or cancelled are struck through. */
export function ShowTimes({ poi }: { poi: Poi }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingTimes =
    useAppSelector((state) => selectRemainingShowTimes(state, poi.id), shallowEqual) ??
    poi.showTimes;
  if (poi.showTimes.length === 0) return null;

  return (
    <Card>
      <AppText variant="label" role="heading">
        {t('poi.showTimes')}
      </AppText>
      <View style={styles.times}>
        {poi.showTimes.map((time) =>
          remainingTimes.includes(time) ? (
            <AppText key={time} variant="label" color="link" style={styles.time}>
              {time}
            </AppText>
          ) : (
            <AppText
              key={time}
              aria-label={t('poi.showTimeUnavailable', { time })}
              color="textSecondary"
              style={[styles.time, styles.unavailable]}
            >
              {time}
            </AppText>
          ),
        )}
      </View>
      {remainingTimes.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('poi.noMoreShows')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  time: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  unavailable: { textDecorationLine: 'line-through', backgroundColor: colors.panel },
}));
