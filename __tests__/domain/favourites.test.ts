import { applyChanges, groupByPark } from '@/domain/favourites';

test('pending changes add and remove ids without duplicating any', () => {
  const changes = { kept: true, removed: false, added: true, absent: false };

  expect(applyChanges(['kept', 'removed'], changes)).toEqual(['kept', 'added']);
});

test('groups follow the order of the parks, skip empty parks and end with the rest', () => {
  const parks = [{ id: 'theme' }, { id: 'motor' }, { id: 'water' }];
  const pois = [{ parkId: null }, { parkId: 'water' }, { parkId: 'theme' }];

  expect(groupByPark(pois, parks).map(({ park }) => park?.id)).toEqual([
    'theme',
    'water',
    undefined,
  ]);
});
