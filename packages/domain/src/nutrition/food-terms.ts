import { foldText } from '../common/index.ts';

const STOP_WORDS = new Set('a an and as by for from in n of on or the to w with'.split(' '));

const CANONICAL_SPELLINGS = new Map([
  ['yogurt', 'yoghurt'],
  ['chili', 'chilli'],
  ['mayo', 'mayonnaise'],
  ['tbsp', 'tablespoon'],
  ['tsp', 'teaspoon'],
  ['g', 'gram'],
  ['oz', 'ounce'],
]);

const SIZE_WORDS = 'one two three four five six half quarter some x small medium large big';

const MEASURE_WORDS = `gram kg gr kilo ml l litre liter fl ounce lb pound cup mug glass pint bottle
  can tin bowl plate pot bag pack packet slice piece portion serving handful scoop shot spoon
  spoonful tablespoon teaspoon square rasher`;

const PREPARATION_WORDS = `raw fresh frozen plain organic homemade ripe cooked boiled steamed grilled
  baked roast roasted fried sauteed toasted chopped sliced diced skinless boneless canned tinned
  ground drained dry uncooked`;

const LABEL_WORDS = `original classic premium real regular style type flavor flavour brand food
  includes enriched`;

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
    .match(/\d+%|\p{L}+/gu);
  return (words ?? [])
    .filter((word) => !STOP_WORDS.has(word))
    .map(stemWord)
    .map((stem) => CANONICAL_SPELLINGS.get(stem) ?? stem);
}

const MEASURE_TERMS = new Set(splitTerms(MEASURE_WORDS));
const QUALIFIER_TERMS = new Set(
  splitTerms(`${SIZE_WORDS} ${MEASURE_WORDS} ${PREPARATION_WORDS} ${LABEL_WORDS}`),
);

/** True for a unit or a container, such as `gram` or `cup`. */
export function isMeasureTerm(term: string): boolean {
  return MEASURE_TERMS.has(term);
}

/** True for a term that describes the amount, preparation or branding of a food, not the food. */
export function isQualifierTerm(term: string): boolean {
  return QUALIFIER_TERMS.has(term);
}

/** Returns the `items` whose name has every food word of `query`, or a word that starts with it. */
export function filterByFoodName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const terms = splitTerms(query);
  if (terms.length === 0) return items.filter(({ name }) => name.includes(query.trim()));

  const foodTerms = terms.filter((term) => !isQualifierTerm(term));
  const requiredTerms = foodTerms.length > 0 ? foodTerms : terms;
  return items.filter(({ name }) => {
    // The words are included unstemmed, because `berri` is not a prefix of the stem `berry`.
    const words = [...splitTerms(name), ...foldText(name).split(' ')];
    return requiredTerms.every((term) => words.some((word) => word.startsWith(term)));
  });
}
