import {
  canRide,
  getRideEligibility,
  type HeightLimits,
  type RideEligibility,
} from './poi/heights';

export interface PartyMember {
  id: string;
  name: string;
  heightCm: number;
}

export const MAX_PARTY_SIZE = 12;
export const MAX_NAME_LENGTH = 30;
export const MIN_HEIGHT_CM = 50;
export const MAX_HEIGHT_CM = 230;

/** Riding with an adult counts. An empty `party` can ride everything. */
export function canEveryoneRide(limits: HeightLimits, party: readonly PartyMember[]): boolean {
  return party.every((member) => canRide(limits, member.heightCm));
}

export function groupByEligibility(
  limits: HeightLimits,
  party: readonly PartyMember[],
): Record<RideEligibility, PartyMember[]> {
  const filterMembers = (eligibility: RideEligibility) =>
    party.filter((member) => getRideEligibility(limits, member.heightCm) === eligibility);
  return {
    alone: filterMembers('alone'),
    accompanied: filterMembers('accompanied'),
    too_short: filterMembers('too_short'),
    too_tall: filterMembers('too_tall'),
  };
}

/** Reads centimetres ("120", "120 cm") or metres ("1,20"); null outside the accepted range. */
export function parseHeightCm(text: string): number | null {
  const match = /^(\d+(?:[.,]\d+)?)\s*(?:cm|m)?$/i.exec(text.trim());
  if (!match?.[1]) return null;
  const value = Number(match[1].replace(',', '.'));
  const heightCm = Math.round(value <= MAX_HEIGHT_CM / 100 ? value * 100 : value);
  return heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM ? heightCm : null;
}
