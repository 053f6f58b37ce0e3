import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/components/poi/poi-appearance';
import { StatusPill } from '@/components/poi/status-pill';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { getSetOffMinute, getStopMinute } from '@/domain/itinerary/stop-times';
import type { HistoryEntry, ScheduledStop } from '@/domain/itinerary/types';
import { formatMinute } from '@/domain/resort-time';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectServiceMinute } from '@/store/itinerary-selectors';
import { stopResolved, stopRestored } from '@/store/itinerary-slice';
import { selectWalkMinutes } from '@/store/map-selectors';

import { StopPhoto } from './stop-photo';
import { StopPill } from './stop-pill';
import { useStopDetails } from './use-stop-details';

const PHOTO_SIZE = 96;

interface NextCardProps {
  stop: ScheduledStop;
  date: string;
}

function NextStopSummary({ stop, date }: NextCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const { name, poi, reservation, openDetails } = useStopDetails(stop, date);
  const measuredWalkMinutes = useAppSelector((state) => poi && selectWalkMinutes(state, poi.id));
  const isEarly = useAppSelector((state) => selectServiceMinute(state) < getSetOffMinute(stop));
  const walkMinutes = measuredWalkMinutes ?? stop.walkMinutes;
  const minute = reservation?.startMinute ?? getStopMinute(stop);
  const isLate = getStopMinute(stop) > minute;
  const isRideNow = stop.kind === 'ride' && !isEarly;

  const content = (
    <>
      {!isSingleColumn && <StopPhoto poi={poi} size={PHOTO_SIZE} />}
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold" color="link">
          {joinDetails([
            isRideNow
              ? t('itinerary.next.title')
              : t('itinerary.next.titleAt', { time: formatMinute(minute) }),
            walkMinutes > 0 && t('map.walk', { minutes: walkMinutes }),
          ])}
        </AppText>
        <AppText variant="title" testID="next-stop-name">
          {name}
        </AppText>
        {poi && isRideNow ? (
          <StatusPill poi={poi} />
        ) : (
          <StopPill isOnTint stop={stop} isLate={isLate} />
        )}
        {isEarly && !isLate && stop.walkMinutes > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('itinerary.next.setOff', { time: formatMinute(getSetOffMinute(stop)) })}
          </AppText>
        )}
      </View>
    </>
  );
  if (!openDetails) return <View style={styles.summary}>{content}</View>;
  return (
    <Touchable onPress={openDetails} style={styles.summary}>
      {content}
    </Touchable>
  );
}

export function NextCard({ stop, date }: NextCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { name, poi } = useStopDetails(stop, date);

  function resolveStop(outcome: HistoryEntry['outcome']): void {
    dispatch(stopResolved({ date, stopId: stop.id, outcome }));
    showToast({
      tone: outcome === 'done' ? 'success' : 'neutral',
      message: t(`itinerary.resolved.${outcome}`, { name }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(stopRestored({ date, stopId: stop.id })),
      },
    });
  }

  const buttonProps = { size: 'small', variant: 'neutral', style: styles.action } as const;
  return (
    <View role="group" aria-label={t('itinerary.next.label')} style={styles.card}>
      <NextStopSummary stop={stop} date={date} />
      <View style={styles.actions}>
        <Button
          {...buttonProps}
          variant="primary"
          icon="checkCircle"
          haptic="success"
          label={t('itinerary.next.done')}
          onPress={() => resolveStop('done')}
        />
        {poi && (
          <Button
            {...buttonProps}
            icon="route"
            label={t('itinerary.next.route')}
            onPress={() => openTab('Map', { poiId: poi.id, showRoute: true })}
          />
        )}
        <Button
          {...buttonProps}
          icon="skip"
          label={t('itinerary.next.skip')}
          onPress={() => resolveStop('skipped')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.primaryTint,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
}));
