import { canEveryoneRide, groupByEligibility, parseHeightCm } from '@/domain/party';

const LIMITS = { minHeightCm: 100, minHeightAloneCm: 130, maxHeightCm: 195 };

const createParty = (...heightsCm: number[]) =>
  heightsCm.map((heightCm) => ({ id: String(heightCm), name: 'Ana', heightCm }));

test('everyone can ride when the shortest member may ride with an adult', () => {
  expect(canEveryoneRide(LIMITS, createParty(100, 180))).toBe(true);
});

test.each([99, 196])('one member of %i cm rules the ride out', (heightCm) => {
  expect(canEveryoneRide(LIMITS, createParty(180, heightCm))).toBe(false);
});

test('an empty party rules nothing out', () => {
  expect(canEveryoneRide(LIMITS, [])).toBe(true);
});

test('members are grouped by how they may ride', () => {
  expect(groupByEligibility(LIMITS, createParty(99, 100, 129, 130, 196))).toEqual({
    alone: createParty(130),
    accompanied: createParty(100, 129),
    too_short: createParty(99),
    too_tall: createParty(196),
  });
});

test.each(['120', ' 120 cm ', '120CM', '1,20', '1.2 m', '119,6'])('"%s" is 120 cm', (text) => {
  expect(parseHeightCm(text)).toBe(120);
});

test.each(['', 'tall', '12', '49', '231', '-120', '1e2', '1,2,0'])('"%s" is no height', (text) => {
  expect(parseHeightCm(text)).toBeNull();
});
