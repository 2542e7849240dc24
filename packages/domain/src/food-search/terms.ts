import { foldText } from '../common/index.ts';

const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'n', 'of', 'on', 'or', 'the', 'with']);

const CANONICAL_SPELLINGS = new Map([
  ['yogurt', 'yoghurt'],
  ['chili', 'chilli'],
  ['tbsp', 'tablespoon'],
  ['tsp', 'teaspoon'],
  ['g', 'gram'],
  ['oz', 'ounce'],
]);

const AMOUNT_WORDS = `one two three four five six half quarter some x small medium large big gram kg
  gr kilo ml l litre liter fl ounce lb pound cup mug glass pint bottle can tin bowl plate pot bag
  pack packet slice piece portion serving handful scoop shot spoon spoonful tablespoon teaspoon
  square rasher`;

const PREPARATION_WORDS = `raw fresh frozen plain organic homemade ripe cooked boiled steamed grilled
  baked roast roasted fried sauteed toasted chopped sliced diced skinless boneless canned tinned`;

/** Maps the singular and the plural of `word` to one stem: `cookie` and `cookies` give `cooky`. */
function stemWord(word: string): string {
  return word
    .replace(/(o|ch|sh|ss|x)es$/, '$1')
    .replace(/([^su])s$/, '$1')
    .replace(/(..)ie$/, '$1y');
}

/** Splits `text` into search terms, ignoring case, accents, plurals and numbers other than `2%`. */
export function splitTerms(text: string): string[] {
  const words = foldText(text)
    .replace(/['’]/g, '')
    .match(/\d+%|[a-z]+/g);
  return (words ?? [])
    .filter((word) => !STOP_WORDS.has(word))
    .map(stemWord)
    .map((stem) => CANONICAL_SPELLINGS.get(stem) ?? stem);
}

const QUALIFIER_TERMS = new Set(splitTerms(`${AMOUNT_WORDS} ${PREPARATION_WORDS}`));

/** True for a term that describes the amount or the preparation of a food, not the food. */
export function isQualifierTerm(term: string): boolean {
  return QUALIFIER_TERMS.has(term);
}
