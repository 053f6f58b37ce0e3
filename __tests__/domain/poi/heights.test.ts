import { getRideEligibility } from '@/domain/poi/heights';

const LIMITS = { minHeightCm: 100, minHeightAloneCm: 130, maxHeightCm: 195 };

describe('getRideEligibility', () => {
  it.each([
    [99, 'too_short'],
    [100, 'accompanied'],
    [129, 'accompanied'],
    [130, 'alone'],
    [195, 'alone'],
    [196, 'too_tall'],
  ])('classifies %i cm as %s', (heightCm, expected) => {
    expect(getRideEligibility(LIMITS, heightCm)).toBe(expected);
  });

  it('admits any height to a ride without limits', () => {
    const limits = { minHeightCm: null, minHeightAloneCm: null, maxHeightCm: null };

    expect(getRideEligibility(limits, 60)).toBe('alone');
  });
});
