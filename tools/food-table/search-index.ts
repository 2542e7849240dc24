import type { FoodIndexTable } from '../../packages/domain/src/food-search/food.ts';
import { splitTerms } from '../../packages/domain/src/food-search/terms.ts';

/** Each argument has one element per food, in table order, with the everyday foods first. */
export function buildSearchIndex(everydayNames: string[][], usdaNames: string[]): FoodIndexTable {
  const names: FoodIndexTable['names'] = [];
  const postings = new Map<string, number[]>();
  const exactNames = new Map<string, number>();

  function addName(name: string, foodIndex: number): void {
    const terms = new Set(splitTerms(name));
    for (const term of terms) postings.set(term, [...(postings.get(term) ?? []), names.length]);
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
  };
}
