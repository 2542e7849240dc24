import { applyRules, buildPattern, type RewriteRule } from './patterns.ts';

const ONES = 'one|two|three|four|five|six|seven|eight|nine';
const TEENS = 'ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen';
const TENS = 'twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety';

/** The index of a word is its value. */
const SMALL_NUMBER_WORDS = `zero|${ONES}|${TEENS}`.split('|');
const TENS_WORDS = TENS.split('|');

/** A lookahead for the words before which `to` and `for` can only be numbers. */
const BEFORE_QUANTITY_WORD = '(?= (reps|kg|lb|at|x|by|point|hundred|and a half)\\b)';

const HOMOPHONE_RULES: RewriteRule[] = [
  [buildPattern('(?<!\\b(i|just) )ate'), 'eight'],
  [buildPattern('fourty'), 'forty'],
  [buildPattern(`won${BEFORE_QUANTITY_WORD}`, `won(?= (${TENS}))`, '(?<=for )won$'), 'one'],
  [
    buildPattern(`too?${BEFORE_QUANTITY_WORD}`, '(?<=for )too?$', `(?<=at )too?(?= (${TENS}))`),
    'two',
  ],
  [buildPattern(`(tree|free)${BEFORE_QUANTITY_WORD}`), 'three'],
  [buildPattern(`fore?${BEFORE_QUANTITY_WORD}`, '(?<=rpe )for$'), 'four'],
  [buildPattern(`(sex|sicks|sick)${BEFORE_QUANTITY_WORD}`), 'six'],
  [buildPattern(`(nein|nigh)${BEFORE_QUANTITY_WORD}`), 'nine'],
  [buildPattern(`(tin|tan)${BEFORE_QUANTITY_WORD}`), 'ten'],
];

const IDIOM_RULES: RewriteRule[] = [
  // "One thirty five" is 135, but "two twenty kilo dumbbells" is not 220.
  [
    buildPattern(
      `(?<!(?:${TENS}|hundred|hundred and|point|rpe) )(one|two|three|four) (${TEENS}|${TENS})(?!.* dumbbell)`,
    ),
    '$1 hundred $2',
  ],
  [buildPattern(`(${ONES}) (?:oh|o|zero) (${ONES})`), '$1 hundred $2'],
  // "Sixty eight reps" is as likely to be 60 kg for 8, so it must not become a number.
  [buildPattern(`(fifty|sixty|seventy|eighty|ninety) (${ONES}) reps`), 'ambiguous reps'],
  [buildPattern('(this|that|next|last|previous|another) one(?! (reps|hundred))'), '$1 set'],
  [buildPattern('one set'), 'set'],
  [buildPattern('a single( reps)?'), 'one reps'],
  [buildPattern('a double'), 'two reps'],
  [buildPattern('a triple'), 'three reps'],
  [buildPattern('(?<!half )a dozen'), 'twelve'],
  [buildPattern('(?<!half )a (minute|mile|kilometre|kilometer)'), 'one $1'],
];

const FRACTION_RULES: RewriteRule[] = [
  [/(point [27]) (5)\b(?! reps)/g, '$1$2'],
  [/(\d) point (\d)/g, '$1.$2'],
  [/(\d)( kg| lb| minutes?| miles?)? and (?:a |1 )?half\b/g, '$1.5$2'],
];

const TENS_PATTERN = buildPattern(`(${TENS})(?: (${ONES})\\b(?! hundred))?`);
const SMALL_NUMBER_PATTERN = buildPattern(...SMALL_NUMBER_WORDS);
const HUNDREDS_PATTERN = buildPattern('(?:(\\d) |a )?hundred(?: (?:and )?(\\d\\d?))?');

/** Replaces the number words in `text` with numerals: `sixty two and a half` becomes `62.5`. */
export function convertNumberWords(text: string): string {
  const integers = applyRules(text, [...HOMOPHONE_RULES, ...IDIOM_RULES])
    .replace(TENS_PATTERN, (_, tens: string, ones: string = 'zero') =>
      String((TENS_WORDS.indexOf(tens) + 2) * 10 + SMALL_NUMBER_WORDS.indexOf(ones)),
    )
    .replace(SMALL_NUMBER_PATTERN, (word) => String(SMALL_NUMBER_WORDS.indexOf(word)))
    .replace(HUNDREDS_PATTERN, (_, hundreds: string = '1', remainder: string = '0') =>
      String(Number(hundreds) * 100 + Number(remainder)),
    );
  return applyRules(integers, FRACTION_RULES);
}
