import { applyRules, buildPattern, isCoveredBy, LOG_VERBS, type RewriteRule } from './patterns.ts';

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

const EXERCISE_NOUNS =
  '(?:press|squat|deadlift|row|curl|lunge|raise|pull ?down|extension|thrust|plank|bench)(?:e?s)?';

/** Rewrites each quantity to the form `[correction] [connector] number [label]`. */
const QUANTITY_RULES: RewriteRule[] = [
  [/\bset (number )?[1-6] (?=\d+ reps|done|was)/, 'set '],
  [/^put (in )?(?=\d+ reps)/, 'log '],
  [/(\d) set\b(?! done)/, '$1 sets'],
  [/((?:reps|at) [\d.]+) k\b/, '$1 kg'],
  [/\b(about|around|roughly|the) (?=(an? )?\d)|\b(clean|good|solid|full) (?=reps)/g, ''],
  [/(\blog .*\d.*) not [\d.]+( reps| kg| lb)?/, '$1'],
  [/\b(times|by|ex) (?=\d)/g, 'x '],
  [buildPattern(`(\\d+) (?:times|w?rap|${EXERCISE_PLURALS})`), '$1 reps'],
  [buildPattern(`(on|of|for)( the)?( (?!not?\\b)[a-z]+){0,2} ${EXERCISE_NOUNS}`), ''],
  [/\breps (on )?(each|per|a) (side|leg|arm)\b/, 'reps'],
  [/(\d) (?:secs?|second)\b/, '$1 seconds'],
  [buildPattern('with|using'), 'at'],
  [buildPattern('(at )?(the )?same (weight|load)'), ''],
  [buildPattern('body ?weight|no (added |extra )?weights?|unweighted'), '0 weight'],
  [/\b(?:weight|load) (?:of |was |is )?([\d.]+)/, '$1 weight'],
  [/\bweight (kg|lb)\b/, '$1'],
  [/\bfelt like (?=an? \d)|(?<=\d.*\d.* )(that|it) was (?=an? \d+$)/, 'rpe '],
  [/\brpe (?:(?:of|was|is|at|an?|level|rating) )*([\d.]+)( out of 10)?/g, '$1 rpe'],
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
  `${LOG_VERBS}( in)?|chalk up|count (that|it)`,
  'was able to do|managed to (do|get)|ended up doing|went',
  'down|track|^add|let us|(knocked|banged|cranked|pumped) out|(i am )?done|(this|that) time',
  '(have )?(done|finished|completed)|complete|did|got|hit|managed|lifted|held|only',
  'that is|was|set is|(last )?set|first|second|third|fourth|final|another',
  'i|me|my|it|that|this|a|an|the|of|on|as|we|again|and|(at|for)(?= [a-z])|(in )?(each|per) hand|each|same as (before|last time)',
  'felt|pretty|really|very|easy|hard|heavy|light|good|great|tough|solid',
  EXERCISE_PLURALS,
  EXERCISE_NOUNS,
  'squatted|benched|pressed|deadlifted|pulled|hold',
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

/** Returns the quantity that `restated` repeats, as `at 65` does in "8 at 60, no, 9 at 65". */
function findRestatedQuantity(quantities: Quantity[], restated: Quantity): Quantity | undefined {
  const { label, connector } = restated;
  return quantities.find((quantity) =>
    label
      ? quantity.label === label
      : connector && quantity.connector === connector && isWithinFactorOfTwo(quantity, restated),
  );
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
  let isAfterCorrection = false;
  for (const [, correction, connector, numeral, label] of text.matchAll(QUANTITY_PATTERN)) {
    const quantity = { value: Number(numeral), connector, label };
    isAfterCorrection ||= correction !== undefined;
    const findReplaced = correction ? findCorrectedQuantity : findRestatedQuantity;
    const replaced = isAfterCorrection && findReplaced(quantities, quantity);
    if (replaced)
      Object.assign(replaced, { value: quantity.value, label: label ?? replaced.label });
    else if (correction) return null;
    else quantities.push(quantity);
  }
  return quantities;
}
