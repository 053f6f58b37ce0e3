import fc from 'fast-check';

import { INTENSITIES, POI_TYPES, SHOP_CATEGORIES } from '@/domain/poi/attributes';
import {
  clearFilters,
  countActiveFilters,
  EMPTY_FILTERS,
  filterPois,
  setFilterTypes,
  updateFilters,
  type PoiFilters,
} from '@/domain/poi/filters';
import type { Poi } from '@/store/api/generated';

import { createLive, createPoi } from '../../support/factories';

const POIS = [
  createPoi({ id: 'coaster', intensity: 'thrill', minHeightCm: 140 }),
  createPoi({ id: 'carousel', intensity: 'gentle', isStepFree: true }),
  createPoi({ id: 'mini-cars', intensity: 'children', maxHeightCm: 130, isIndoor: true }),
  createPoi({
    id: 'circus',
    type: 'show',
    showCategory: 'acrobatics',
    isGoodWithChildren: true,
    isIndoor: true,
    isStepFree: true,
  }),
  createPoi({ id: 'cabaret', type: 'show', showCategory: 'dance' }),
  createPoi({
    id: 'trattoria',
    type: 'restaurant',
    cuisine: 'italian',
    serviceType: 'table',
    dietaryOptions: ['vegan'],
  }),
  createPoi({ id: 'pizza-kiosk', type: 'restaurant', cuisine: 'italian', serviceType: 'kiosk' }),
  createPoi({ id: 'photo-shop', type: 'shop', shopCategory: 'photo' }),
];

function listMatchingIds(changes: Partial<PoiFilters>, pois: Poi[] = POIS, liveByPoiId = {}) {
  return filterPois(pois, updateFilters(EMPTY_FILTERS, changes), liveByPoiId).map((poi) => poi.id);
}

describe('filterPois', () => {
  it.each<[string, Partial<PoiFilters>, string[]]>([
    ['lists only thrill rides for Thrill alone', { intensities: ['thrill'] }, ['coaster']],
    [
      'combines one group with OR',
      { intensities: ['gentle', 'children'] },
      ['carousel', 'mini-cars'],
    ],
    ['combines groups with AND', { cuisines: ['italian'], serviceTypes: ['table'] }, ['trattoria']],
    [
      'lists gentle rides together with family shows',
      { intensities: ['gentle'], isGoodWithChildren: true },
      ['carousel', 'circus'],
    ],
    ['narrows shows by category', { showCategories: ['dance'] }, ['cabaret']],
    ['narrows restaurants by diet', { dietaryOptions: ['vegan', 'halal'] }, ['trattoria']],
    ['applies step-free to every type', { isStepFree: true }, ['carousel', 'circus']],
    ['applies indoor to every type', { isIndoor: true }, ['mini-cars', 'circus']],
    ['hides rides that the rider is too short for', { heightCm: 110 }, ['carousel', 'mini-cars']],
    ['hides rides that the rider is too tall for', { heightCm: 140 }, ['coaster', 'carousel']],
  ])('%s', (_name, changes, expectedIds) => {
    expect(listMatchingIds(changes)).toEqual(expectedIds);
  });

  it('counts only the status "open" as open now', () => {
    const liveByPoiId = {
      coaster: createLive({ status: 'temp_closed' }),
      carousel: createLive({ status: 'open' }),
    };

    expect(listMatchingIds({ isOpenNow: true }, POIS, liveByPoiId)).toEqual(['carousel']);
  });
});

describe('editing filters', () => {
  it("adds a filter's own type to the selected types", () => {
    const filters = updateFilters(
      { ...EMPTY_FILTERS, types: ['show'] },
      { intensities: ['thrill'] },
    );

    expect(filters.types).toEqual(['attraction', 'show']);
  });

  it("resets a type's own filters when the type is deselected", () => {
    const filters = updateFilters(EMPTY_FILTERS, {
      intensities: ['thrill'],
      shopCategories: ['photo'],
    });

    expect(setFilterTypes(filters, ['shop'])).toMatchObject({
      intensities: [],
      shopCategories: ['photo'],
    });
  });

  it('keeps the selected types when clearing', () => {
    const filters = updateFilters(EMPTY_FILTERS, { shopCategories: ['photo'], isIndoor: true });

    expect(clearFilters(filters)).toEqual({ ...EMPTY_FILTERS, types: ['shop'] });
  });

  it('counts each selected value except types', () => {
    const filters = updateFilters(EMPTY_FILTERS, {
      intensities: ['gentle', 'children'],
      heightCm: 110,
      isOpenNow: true,
    });

    expect(countActiveFilters(filters)).toBe(4);
  });
});

describe('filter properties', () => {
  const options = { seed: 1 };
  const poisArbitrary = fc
    .array(
      fc.record({
        type: fc.constantFrom(...POI_TYPES),
        intensity: fc.constantFrom(...INTENSITIES),
        shopCategory: fc.constantFrom(...SHOP_CATEGORIES),
        isIndoor: fc.boolean(),
      }),
      { minLength: 10, maxLength: 40 },
    )
    .map((records) => records.map((fields, index) => createPoi({ ...fields, id: `poi-${index}` })));
  const intensitiesArbitrary = fc.subarray([...INTENSITIES], { minLength: 1 });

  it('gives the union of the results of its values for a group', () => {
    fc.assert(
      fc.property(poisArbitrary, intensitiesArbitrary, (pois, intensities) => {
        const union = intensities.flatMap((intensity) =>
          listMatchingIds({ intensities: [intensity] }, pois),
        );

        expect(listMatchingIds({ intensities }, pois).sort()).toEqual(union.sort());
      }),
      options,
    );
  });

  it('gives the intersection of the results of two groups', () => {
    fc.assert(
      fc.property(poisArbitrary, intensitiesArbitrary, (pois, intensities) => {
        const indoorIds = listMatchingIds({ isIndoor: true }, pois);
        const intersection = listMatchingIds({ intensities }, pois).filter((id) =>
          indoorIds.includes(id),
        );

        expect(listMatchingIds({ intensities, isIndoor: true }, pois)).toEqual(intersection);
      }),
      options,
    );
  });

  it("never narrows one type by another type's filter", () => {
    fc.assert(
      fc.property(poisArbitrary, intensitiesArbitrary, (pois, intensities) => {
        const shops = pois.filter((poi) => poi.type === 'shop');

        expect(listMatchingIds({ shopCategories: ['photo'], intensities }, shops)).toEqual(
          listMatchingIds({ shopCategories: ['photo'] }, shops),
        );
      }),
      options,
    );
  });
});
