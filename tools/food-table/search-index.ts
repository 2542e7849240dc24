import type { FoodIndexTable } from '../../packages/domain/src/food-search/food.ts';
import { splitTerms } from '../../packages/domain/src/nutrition/food-terms.ts';
import { isFoodTerm, splitSegments } from '../../packages/domain/src/food-search/phrases.ts';

/** In a USDA name that starts with one of these, the next segment has a noun too. */
const CATEGORY_TERMS = new Set(
  splitTerms(`agents beverages candies cereals cheese crustaceans desserts eat fast fish meat
    melons mollusks novelties nuts restaurant sauce seeds snacks spices squash`),
);

/** Returns `bread` for `Banana bread`, and both `spice` and `pepper` for `Spices, pepper, black`. */
function listNouns(segments: string[][]): string[] {
  const nouns = segments.flatMap((segment) => segment.findLast(isFoodTerm) ?? []);
  return nouns.slice(0, CATEGORY_TERMS.has(nouns[0] ?? '') ? 2 : 1);
}

function addPostings(postings: Map<string, number[]>, terms: Set<string>, nameIndex: number): void {
  for (const term of terms) postings.set(term, [...(postings.get(term) ?? []), nameIndex]);
}

/** Each argument has one element per food, in table order, with the everyday foods first. */
export function buildSearchIndex(everydayNames: string[][], usdaNames: string[]): FoodIndexTable {
  const names: FoodIndexTable['names'] = [];
  const postings = new Map<string, number[]>();
  const nounPostings = new Map<string, number[]>();
  const exactNames = new Map<string, number>();

  function addName(name: string, foodIndex: number): void {
    const segments = splitSegments(name);
    const terms = new Set(segments.flat());
    addPostings(postings, terms, names.length);
    addPostings(nounPostings, new Set(listNouns(segments)), names.length);
    names.push([foodIndex, terms.size]);
  }

  for (const [foodIndex, foodNames] of everydayNames.entries()) {
    for (const name of foodNames) {
      const key = splitTerms(name).join('');
      if ((exactNames.get(key) ?? foodIndex) !== foodIndex) {
        throw new Error(`Two everyday foods have the name "${name}"`);
      }
      exactNames.set(key, foodIndex);
      addName(name, foodIndex);
    }
  }
  for (const [offset, name] of usdaNames.entries()) addName(name, everydayNames.length + offset);

  return {
    everydayFoodCount: everydayNames.length,
    exactNames: [...exactNames],
    names,
    postings: [...postings],
    nounPostings: [...nounPostings],
  };
}
