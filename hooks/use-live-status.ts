import { shallowEqual } from 'react-redux';

import type { LiveStatus } from '@/domain/poi/live-status';
import type { Poi } from '@/store/api/generated';
import { selectLiveStatus } from '@/store/poi-selectors';

import { useAppSelector } from './use-store';

/** Renders the caller only when the visible status of `poi` changes; null without live data. */
export function useLiveStatus(poi: Poi): LiveStatus | null {
  return useAppSelector((state) => selectLiveStatus(state, poi), shallowEqual);
}
