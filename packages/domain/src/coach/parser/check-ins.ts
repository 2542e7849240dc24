import { CHECK_INS, type CheckIn } from '../../training-records/index.ts';
import { applyRules, buildPattern, hasMatch, type RewriteRule } from './patterns.ts';

const LEGS = '(legs?|quads|thighs|hamstrings|hammies|glutes|calves|lower body)';
const SORE =
  '(sore(ness)?|ach(es?|ing|e?y)|hurt(s|ing)?|stiff|tight|dead|fried|shot|wrecked|trashed|toast|cooked|smoked|destroyed|killing|burning|heavy|jelly|doms)';
/** The words between a subject and its state: `are still a bit`. */
const LINKING_WORDS =
  '( (am|are|is|feel|feels|feeling|still|really|very|so|too|pretty|quite|super|absolutely|totally|completely|kind of|kinda|a|bit|little|also|they))*';

/** Replaces each phrase with the name of its check-in, after a `#`. */
const CHECK_IN_RULES: RewriteRule[] = [
  [buildPattern('(sick and )?(tired|sick) of'), 'bored of'],
  [
    buildPattern(`${LEGS}${LINKING_WORDS} ${SORE}`, `${SORE}( in)?( my| the)? ${LEGS}`),
    '#soreLegs',
  ],
  [
    buildPattern(
      'tired|tyred|exhausted|knackered|shattered|drained|fatigued|sleepy|sluggish|weary|lethargic',
      'pooped|worn out|wiped|run down|burn(t|ed) out|running on (empty|fumes)',
      `i${LINKING_WORDS} (beat|spent|flat|gassed|wrecked|fried)`,
      '(no|low|low on|out of|0|not( have| got)? (much|any|the)) energy|energy is( \\w+)? low',
      'not (sleep|slept)( very| that)? (well|much|enough)|not (get|had) (much|enough|any) sleep',
      'did not sleep|(barely|hardly) slept|slept (badly|terribly|poorly)|no sleep|(bad|rough) night',
    ),
    '#tired',
  ],
  [
    buildPattern(
      '(a|this)( \\w+){0,2} (?<!(bit|little|tad|touch|is|so|too|very|really) )cold(?! (drink|shower|day|one|beer|morning|room|gym))',
      '(have|got|caught) a little cold',
      // "I am cold" is about the temperature. The word counts only alone or in a list of check-ins.
      '(?<=^(#\\w+ (and )?)*)cold(?=$| and| #| at home)',
      'head cold|sick(?! (lift|set|song))|ill|unwell|poorly|flu|sniffl(es|y)|congested',
      'under the weather|not feel(ing)?( very| too| so)? well',
      '(runny|stuffy|blocked) nose|nose is (running|blocked)|sore throat|(bunged|stuffed) up',
    ),
    '#cold',
  ],
  [
    buildPattern(
      '(at |from )?home(?! (screen|page|run))|at (my|the) (house|place)',
      'in (my|the) (living room|house|flat|apartment|bedroom)',
      'no gym|not (at|in|(get|go|going|make it) to) the gym',
    ),
    '#atHome',
  ],
];

/** A question, a condition, or a second command that a check-in would silently drop. */
const NON_STATEMENT_PATTERN = buildPattern(
  'what|why|how|when|where|who|if|should|not (think|say)',
  'log|reps|kg|lb|undo|cancel|skip rest|finish|end|stop|done|play|call|remind',
);

/** Matches the space before a conjunction or a new subject. */
const CLAUSE_BOUNDARY_PATTERN =
  / (?=(?:and|but|because|though|although|plus|from|after|since|i|we)\b)|(?<=#\w+|sore) (?=my |not |#)/;

/** A clause about another person or time, or one in which home is not the member's location. */
const UNRELATED_CLAUSE_PATTERN = buildPattern(
  'he|she|they|you|your|his|her|their|wife|husband|partner|friend|kids?|son|daughter|dog|everyone',
  'was|were|will(?!.* today)|yesterday|tomorrow|later|earlier|last week|next week',
  'used to|over|gone|better',
  'left|forgot|(go|going|heading|get|drive|driving|way|me) #atHome',
);

const NEGATED_TEXT_PATTERN = /\b(not|no|never|neither|hardly|without|less)\b.*/;

function listClauseCheckIns(clause: string): CheckIn[] {
  if (hasMatch(clause, UNRELATED_CLAUSE_PATTERN)) return [];
  const words = clause.replace(NEGATED_TEXT_PATTERN, '').split(' ');
  return words.flatMap((word) => CHECK_INS.filter((checkIn) => word === `#${checkIn}`));
}

/** Returns the check-ins that normalized text states, in their spoken order. */
export function parseCheckIns(text: string): CheckIn[] {
  if (hasMatch(text, NON_STATEMENT_PATTERN)) return [];
  const clauses = applyRules(text, CHECK_IN_RULES).split(CLAUSE_BOUNDARY_PATTERN);
  return [...new Set(clauses.flatMap(listClauseCheckIns))];
}
