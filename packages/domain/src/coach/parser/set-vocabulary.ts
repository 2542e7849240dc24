import { applyRules, buildPattern, LOG_VERBS, type RewriteRule } from './patterns.ts';

const EXERCISE_NOUNS =
  '(?:(?:push|pull|sit|chin|press|step) ?up|press|squat|deadlift|row|curl|lunge|raise|dip|swing|pull ?down|extension|thrust|plank|bench)';

/** The words allowed around the numbers. Others can change their meaning: `should`, `more`. */
export const SET_VOCABULARY_PATTERN = buildPattern(
  `${LOG_VERBS}( in)?|chalk up|count (that|it)|down|track|^add|let us`,
  'was able to do|managed( to do| to get)?|ended up doing|(knocked|banged|cranked|pumped) out',
  '(have |i am )?(done|finished|completed?)|did|got|hit|went|held|hold|only',
  'lifted|squatted|benched|pressed|deadlifted|pulled',
  'that is|was|set is|(last )?set|first|second|third|fourth|final|another',
  '(this|that) time|again|same as (before|last time)|(in )?(each|per) hand|each',
  `${EXERCISE_NOUNS}(e?s)?|weighted|back|front|goblet|overhead|romanian|barbell|dumbbells?|kettlebell`,
  'felt|pretty|really|very|easy|hard|heavy|light|good|great|tough|solid',
  'on the bar|i|we|me|my|it|that|this|an?|the|of|on|as|and|(at|for)(?= [a-z])',
);

const SET_NUMBER_RULES: RewriteRule[] = [
  // "Set 2, 8 reps" names a set.
  [/\bset (number \d|[1-4]) (?=\d+ reps|done|was)/, 'set '],
  // "3 set of 8" counts sets, and `sets` is not in the vocabulary.
  [/(\d) set\b(?! done)/, '$1 sets'],
];

const REDUNDANT_PHRASE_PATTERN = buildPattern(
  '(about|around|roughly|the)(?= (an? )?\\d)',
  '(clean|good|solid|full)(?= reps)',
  '(?<=reps )(on )?(each|per|a) (side|leg|arm)',
  '(at )?(the )?same (weight|load)',
  `(on|of|for)( the)?( (?!not?\\b)[a-z]+){0,2} ${EXERCISE_NOUNS}(e?s)?`,
);

const CONNECTOR_RULES: RewriteRule[] = [
  [buildPattern('(times|by|ex)(?= \\d)'), 'x'],
  [buildPattern('with|using'), 'at'],
];

const WEIGHT_RULES: RewriteRule[] = [
  // Elsewhere, "10 k" is a distance.
  [/((?:reps|at) [\d.]+) k\b/, '$1 kg'],
  [buildPattern('body ?weight|no (added |extra )?weights?|unweighted'), '0 weight'],
  [/(?<!\b0 )\b(?:weight|load) (?:of |was |is )?([\d.]+)/, '$1 weight'],
  [/\bweight (kg|lb)\b/, '$1'],
];

const RPE_RULES: RewriteRule[] = [
  [/(\bfelt like|(?<=(\d|kg|lb) )(that|it) was) (?=an? \d)/, 'rpe '],
  [/\brpe (?:(?:of|was|is|at|an?|level|rating) )*([\d.]+)( out of 10)?/g, '$1 rpe'],
  // Unless the reps came before it, "8 out of 10" can count reps.
  [/^((?:.*reps|\D*\d.* \d).* \d+) out of 10$/, '$1 rpe'],
];

const AMOUNT_RULES: RewriteRule[] = [
  [buildPattern(`(\\d+) (?:times|${EXERCISE_NOUNS}e?s)`), '$1 reps'],
  [/(?<!\d )\breps ([12]?\d)(?= |$)/, '$1 reps'],
  [/(\d) (?:secs?|second)\b/, '$1 seconds'],
];

const CORRECTION_RULES: RewriteRule[] = [
  // Without `log`, "9 reps, not 8" can correct a set that is already logged.
  [/(\blog \D*\d.*) not [\d.]+( reps| kg| lb)?/, '$1'],
  [
    buildPattern('no|sorry|wait|actually|i meant?|make (that|it)|scratch that|(or )?rather'),
    'correction',
  ],
  [/^(correction )+(?=log\b)/, ''],
];

const MINUTES_PATTERN = /([\d.]+) min(?:ute)?s?\b(?: (?:and )?(\d+)(?: sec(?:ond)?s?\b|$))?/;

function convertMinutes(text: string): string {
  return text.replace(
    MINUTES_PATTERN,
    (_, minutes: string, seconds: string = '0') =>
      `${Number(minutes) * 60 + Number(seconds)} seconds`,
  );
}

/** Rewrites each quantity to the form `[correction] [connector] number [label]`. */
export function rewriteQuantities(normalizedText: string): string {
  return applyRules(convertMinutes(normalizedText), [
    ...SET_NUMBER_RULES,
    ...CONNECTOR_RULES,
    [REDUNDANT_PHRASE_PATTERN, ''],
    ...WEIGHT_RULES,
    ...RPE_RULES,
    ...AMOUNT_RULES,
    ...CORRECTION_RULES,
  ]);
}
