import fc from 'fast-check';

import { buildSearchIndex, searchPois } from '@/domain/poi/search';

import { createPoi } from '../../support/factories';

const POIS = [
  createPoi({ id: 'viewpoint', name: 'Mirador', description: 'The best view of Tramontana.' }),
  createPoi({ id: 'tramontana', name: 'Tramontana' }),
  createPoi({ id: 'garden', name: 'Jardín de Bambú', zone: 'Selva Jade' }),
  createPoi({ id: 'collection', name: 'La Col·lecció' }),
  createPoi({ id: 'toilets', name: 'Aseos del Puerto', type: 'service', serviceKind: 'toilets' }),
  createPoi({ id: 'trattoria', name: 'Trattoria', type: 'restaurant' }),
];
const DISH = { name: 'Pizza margherita', description: '', priceCents: 1200, allergens: [] };
const MENUS = [{ restaurantId: 'trattoria', sections: [{ title: 'Mains', items: [DISH] }] }];
const INDEX = buildSearchIndex(POIS, MENUS, (poi) => poi.serviceKind ?? '');

function searchIds(query: string) {
  return searchPois(INDEX, POIS, query).map((poi) => poi.id);
}

describe('searchPois', () => {
  it.each([
    ['ignores accents and case', '  JARDIN bambu ', 'garden'],
    ['ignores the Catalan middle dot', 'colleccio', 'collection'],
    ['matches the start of a word', 'mira', 'viewpoint'],
    ['matches a zone', 'selva', 'garden'],
    ['matches a keyword', 'toilets', 'toilets'],
    ['matches a dish on the menu', 'pizza', 'trattoria'],
    ['tolerates a missing letter', 'piza', 'trattoria'],
    ['tolerates swapped letters', 'toilest', 'toilets'],
    ['tolerates two typos in a long word', 'tratorria', 'trattoria'],
  ])('%s', (_name, query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it('ranks a name above a mention in a description', () => {
    expect(searchIds('tramontana')).toEqual(['tramontana', 'viewpoint']);
  });

  it('requires every word to match', () => {
    expect(searchIds('pizza bambu')).toEqual([]);
  });

  it.each(['', '?!', '.*', 'zzz'])('finds nothing for %j', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('finds a name despite any one substituted letter', () => {
    const name = 'tramontana';
    fc.assert(
      fc.property(
        fc.nat(name.length - 1),
        fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
        (index, letter) => {
          expect(searchIds(name.slice(0, index) + letter + name.slice(index + 1))).toContain(
            'tramontana',
          );
        },
      ),
      { seed: 1 },
    );
  });
});
