import type { Menu, Poi } from '@/store/api/generated';

const FIELD_WEIGHTS = { name: 8, keywords: 6, zone: 3, dishes: 2, description: 1 };
const WHOLE_WORD_BONUS = 1;
const MAX_TERM_COUNT = 6;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

type ScoreByPoi = Map<Poi, number>;

/** An inverted index: each word, with its weight in every POI that contains it. */
export type SearchIndex = { word: string; weights: ScoreByPoi }[];

/** Lower case without diacritics, so "Col·lecció" equals "colleccio". */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f·]/g, '')
    .replace(/œ/g, 'oe');
}

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}

function listDishNames(menu: Menu): string {
  return menu.sections.flatMap((section) => section.items.map((item) => item.name)).join(' ');
}

/** `getKeywords` supplies the translated names of a POI's type and categories. */
export function buildSearchIndex(
  pois: readonly Poi[],
  menus: readonly Menu[],
  getKeywords: (poi: Poi) => string,
): SearchIndex {
  const dishNamesByPoiId = new Map(menus.map((menu) => [menu.restaurantId, listDishNames(menu)]));
  const weightsByWord = new Map<string, ScoreByPoi>();

  function addText(poi: Poi, text: string, weight: number): void {
    for (const word of splitWords(text)) {
      const weights = weightsByWord.get(word) ?? new Map<Poi, number>();
      weightsByWord.set(word, weights.set(poi, Math.max(weight, weights.get(poi) ?? 0)));
    }
  }

  for (const poi of pois) {
    addText(poi, poi.name, FIELD_WEIGHTS.name);
    addText(poi, getKeywords(poi), FIELD_WEIGHTS.keywords);
    addText(poi, poi.zone, FIELD_WEIGHTS.zone);
    addText(poi, dishNamesByPoiId.get(poi.id) ?? '', FIELD_WEIGHTS.dishes);
    addText(poi, poi.description, FIELD_WEIGHTS.description);
  }
  return Array.from(weightsByWord, ([word, weights]) => ({ word, weights }));
}

/** True if at most `typoCount` edits turn `term` into a prefix of `word`, from the given offsets. */
function isFuzzyPrefix(
  term: string,
  word: string,
  typoCount: number,
  termStart = 0,
  wordStart = 0,
): boolean {
  let termIndex = termStart;
  let wordIndex = wordStart;
  while (termIndex < term.length && term[termIndex] === word[wordIndex]) {
    termIndex += 1;
    wordIndex += 1;
  }
  if (termIndex === term.length) return true;
  if (typoCount === 0) return false;

  const isTransposition =
    term[termIndex] === word[wordIndex + 1] && term[termIndex + 1] === word[wordIndex];
  return (
    isFuzzyPrefix(term, word, typoCount - 1, termIndex + 1, wordIndex + 1) ||
    isFuzzyPrefix(term, word, typoCount - 1, termIndex + 1, wordIndex) ||
    isFuzzyPrefix(term, word, typoCount - 1, termIndex, wordIndex + 1) ||
    (isTransposition && isFuzzyPrefix(term, word, typoCount - 1, termIndex + 2, wordIndex + 2))
  );
}

/** Tolerates a typo only when nothing matches without it, and a second only after a correct first letter. */
function findEntries(index: SearchIndex, term: string): SearchIndex {
  const exactEntries = index.filter(({ word }) => word.startsWith(term));
  if (exactEntries.length > 0 || term.length < MIN_LENGTH_FOR_ONE_TYPO) return exactEntries;

  const oneTypoEntries = index.filter(
    ({ word }) => word.length >= term.length - 1 && isFuzzyPrefix(term, word, 1),
  );
  if (oneTypoEntries.length > 0 || term.length < MIN_LENGTH_FOR_TWO_TYPOS) return oneTypoEntries;

  return index.filter(({ word }) => word[0] === term[0] && isFuzzyPrefix(term, word, 2));
}

function scoreTerm(index: SearchIndex, term: string): ScoreByPoi {
  const scores: ScoreByPoi = new Map();
  for (const { word, weights } of findEntries(index, term)) {
    const bonus = word === term ? WHOLE_WORD_BONUS : 0;
    weights.forEach((weight, poi) => {
      if (weight + bonus > (scores.get(poi) ?? 0)) scores.set(poi, weight + bonus);
    });
  }
  return scores;
}

/** Returns the `pois` that match every word of `query`, best first; ties keep their order. */
export function searchPois(index: SearchIndex, pois: readonly Poi[], query: string): Poi[] {
  const terms = splitWords(query).slice(0, MAX_TERM_COUNT);
  let matches = terms.length > 0 ? pois.map((poi) => ({ poi, score: 0 })) : [];

  for (const term of terms) {
    if (matches.length === 0) break;
    const scores = scoreTerm(index, term);
    matches = matches.filter(({ poi }) => scores.has(poi));
    for (const match of matches) match.score += scores.get(match.poi) ?? 0;
  }
  return matches.sort((left, right) => right.score - left.score).map(({ poi }) => poi);
}
