import { applyRules, buildPattern, isCoveredBy, type RewriteRule } from './patterns.ts';

/** A number with the words around it: `at 60 kg`. */
export interface Quantity {
  value: number;
  /** `at`, `for` or `x`. */
  connector: string | undefined;
  /** `reps`, `seconds`, `kg`, `lb`, `weight` or `rpe`. */
  label: string | undefined;
}

const EXERCISE_PLURALS =
  '(?:push|pull|sit|chin|press|step) ?ups|squats|lunges|curls|rows|dips|deadlifts|presses|raises|swings';

/** Rewrites each quantity to the form `[correction] [connector] number [label]`. */
const QUANTITY_RULES: RewriteRule[] = [
  [/\bset (number )?[1-6] (?=\d+ reps|done|was)/, 'set '],
  [/(\d) set\b(?! done)/, '$1 sets'],
  [/(\d) k\b/, '$1 kg'],
  [/(\d) (?:times|by|ex) (?=\d)/g, '$1 x '],
  [buildPattern(`(\\d+) (?:times|w?rap|${EXERCISE_PLURALS})`), '$1 reps'],
  [/\breps (on )?(each|per|a) (side|leg|arm)\b/, 'reps'],
  [/(\d) (?:secs?|second)\b/, '$1 seconds'],
  [buildPattern('with|using'), 'at'],
  [buildPattern('(at )?(the )?same (weight|load)'), ''],
  [buildPattern('body ?weight|no (added |extra )?weights?|unweighted'), '0 weight'],
  [/\b(?:weight|load) (?:of |was |is )?([\d.]+)/, '$1 weight'],
  [/\bweight (kg|lb)\b/, '$1'],
  [/\bfelt like (?=an? \d)/, 'rpe '],
  [/\brpe (?:(?:of|was|is|at|an?|about|around|level|rating) )*([\d.]+)( out of 10)?/g, '$1 rpe'],
  [/((?:reps|\d .*\d) (?:.* )?\d+) out of 10$/, '$1 rpe'],
  [/(?<!\d )\breps ([12]?\d)(?= |$)/, '$1 reps'],
  [
    buildPattern('no|sorry|wait|actually|i meant?|make (that|it)|scratch that|(or )?rather'),
    'correction',
  ],
  [/^(correction )+(?=log\b)/, ''],
];

const MINUTES_PATTERN = /([\d.]+) min(?:ute)?s?\b(?: (?:and )?(\d+)(?: sec(?:ond)?s?\b|$))?/;

const QUANTITY_PATTERN = buildPattern(
  '(correction )*(?:(at|for|x) )?(\\d+(?:\\.\\d+)?)(?: (reps|seconds|kg|lb|weight|rpe))?',
);

/** Any other word could change what the numbers mean: `add`, `should`, `yesterday`, `more`. */
const SET_REPORT_PATTERN = buildPattern(
  'log( (my |the |that )?last)?|save|note|mark|put|write|enter|track|down|add( a)? set',
  '(have )?(done|finished|completed)|complete|did|got|hit|managed|lifted|held|only',
  'that is|was|set is|set|first|second|third|fourth|final|another',
  'i|me|my|it|that|this|a|an|the|of|on|in|as|and|(at|for)(?= [a-z])|(each|per) hand|each',
  'felt|pretty|really|very|easy|hard|heavy|light|good|great|tough|solid',
  EXERCISE_PLURALS,
  'squat(ted)?|bench(ed)?|press(ed)?|deadlift(ed)?|row|curl|plank|hold',
  'back|front|goblet|overhead|romanian|barbell|dumbbells?|kettlebell|on the bar',
);

function isWithinFactorOfTwo(left: Quantity, right: Quantity): boolean {
  return left.value <= right.value * 2 && right.value <= left.value * 2;
}

/** Returns the one quantity that `correction` can replace: by its label, else by its magnitude. */
function findCorrectedQuantity(quantities: Quantity[], correction: Quantity): Quantity | undefined {
  const { label } = correction;
  const sameLabel = quantities.find((quantity) => label && quantity.label === label);
  if (sameLabel) return sameLabel;
  const candidates = quantities.filter(
    (quantity) => !(label && quantity.label) && isWithinFactorOfTwo(quantity, correction),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}

function convertMinutes(text: string): string {
  return text.replace(
    MINUTES_PATTERN,
    (_, minutes: string, seconds: string = '0') =>
      `${Number(minutes) * 60 + Number(seconds)} seconds`,
  );
}

/** Returns the quantities with corrections applied, or `null` if the text does not report a set. */
export function parseQuantities(normalizedText: string): Quantity[] | null {
  const text = applyRules(convertMinutes(normalizedText), QUANTITY_RULES);
  if (!isCoveredBy(text, QUANTITY_PATTERN, SET_REPORT_PATTERN)) return null;

  const quantities: Quantity[] = [];
  for (const [, correction, connector, numeral, label] of text.matchAll(QUANTITY_PATTERN)) {
    const quantity = { value: Number(numeral), connector, label };
    if (correction === undefined) {
      quantities.push(quantity);
      continue;
    }
    const corrected = findCorrectedQuantity(quantities, quantity);
    if (!corrected) return null;
    corrected.value = quantity.value;
    corrected.label ??= label;
  }
  return quantities;
}
