import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WAIT_TONES } from '@/components/poi/status-appearance';
import { Pill } from '@/components/ui/pill';
import { roundExpectedWait } from '@/domain/forecast';
import type { ScheduledStop } from '@/domain/itinerary/types';
import { getWaitLevel } from '@/domain/poi/live-status';
import { useTheme } from '@/hooks/use-theme';

function getAppearance(stop: ScheduledStop, t: TFunction): ComponentProps<typeof Pill> {
  switch (stop.kind) {
    case 'table':
      return { icon: 'lock', tone: 'primary', label: t('itinerary.booked') };
    case 'show':
      return { icon: 'lock', tone: 'primary', label: t('poi.type.show') };
    case 'meal':
      return { label: t('poi.minutes', { minutes: stop.finishMinute - stop.startMinute }) };
    case 'ride': {
      const minutes = roundExpectedWait(stop.waitMinutes);
      return {
        icon: 'clock',
        tone: WAIT_TONES[getWaitLevel(minutes)],
        label: t('poi.minutes', { minutes }),
      };
    }
  }
}

interface StopPillProps {
  stop: ScheduledStop;
  isLate: boolean;
  /** Keeps the pill visible on a card of the primary tint. */
  isOnTint?: boolean;
}

/** The expected wait of a ride, or what fixes the time of another stop. */
export function StopPill({ stop, isLate, isOnTint = false }: StopPillProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (isLate) return <Pill icon="warning" tone="danger" label={t('itinerary.late')} />;

  const needsBackground = isOnTint && stop.kind !== 'ride';
  return (
    <Pill
      {...getAppearance(stop, t)}
      style={needsBackground && { backgroundColor: colors.surface }}
    />
  );
}
