import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { getWaitLevel, type LiveStatus, type WaitLevel } from '@/domain/poi/live-status';
import { MINUTES_PER_DAY } from '@/domain/resort-time';

export const WAIT_TONES: Record<WaitLevel, Tone> = {
  short: 'success',
  medium: 'warning',
  long: 'danger',
};

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon?: IconName;
}

function getFreshAppearance(
  { status, waitMinutes, nextShowTime, openTime }: LiveStatus,
  t: TFunction,
): StatusAppearance {
  if (waitMinutes !== null) {
    return {
      label: t('poi.minutes', { minutes: waitMinutes }),
      tone: WAIT_TONES[getWaitLevel(waitMinutes)],
      icon: 'clock',
    };
  }
  if (nextShowTime !== null)
    return { label: t('poi.nextShow', { time: nextShowTime }), tone: 'primary' };
  if (openTime !== null) return { label: t('poi.opensAt', { time: openTime }), tone: 'neutral' };
  return { label: t(`poi.status.${status}`), tone: status === 'open' ? 'success' : 'neutral' };
}

export function getStatusAppearance(liveStatus: LiveStatus, t: TFunction): StatusAppearance {
  const appearance = getFreshAppearance(liveStatus, t);
  return liveStatus.isStale ? { ...appearance, tone: 'neutral' } : appearance;
}

export function getAgeLabel(ageMinutes: number, t: TFunction): string {
  if (ageMinutes < 120) return t('poi.updated.minutes', { minutes: ageMinutes });
  if (ageMinutes < 2 * MINUTES_PER_DAY)
    return t('poi.updated.hours', { hours: Math.floor(ageMinutes / 60) });
  return t('poi.updated.days', { days: Math.floor(ageMinutes / MINUTES_PER_DAY) });
}
