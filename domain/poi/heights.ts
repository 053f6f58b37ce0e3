import type { Poi } from '@/store/api/generated';

export type HeightLimits = Pick<Poi, 'minHeightCm' | 'minHeightAloneCm' | 'maxHeightCm'>;
export type RideEligibility = 'alone' | 'accompanied' | 'too_short' | 'too_tall';

/** Every limit is inclusive. */
export function getRideEligibility(limits: HeightLimits, heightCm: number): RideEligibility {
  if (heightCm < (limits.minHeightCm ?? 0)) return 'too_short';
  if (heightCm > (limits.maxHeightCm ?? Infinity)) return 'too_tall';
  return heightCm < (limits.minHeightAloneCm ?? 0) ? 'accompanied' : 'alone';
}

export function canRide(limits: HeightLimits, heightCm: number): boolean {
  const eligibility = getRideEligibility(limits, heightCm);
  return eligibility === 'alone' || eligibility === 'accompanied';
}
