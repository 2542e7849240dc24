import { convertNumberWords } from './number-words.ts';
import { applyRules, buildPattern, LOG_VERBS, type RewriteRule } from './patterns.ts';

const SYMBOL_RULES: RewriteRule[] = [
  [/\s+/g, ' '],
  [/[‘’]/g, "'"],
  [/½|\b1\/2\b/g, ' and a half '],
  [/ ?\/ ?10\b/g, ' out of 10'],
  // Recognizers format "135 pounds" as money, and "one thirty five" or "eight fifty" as a time.
  [/£ ?(\d+(?:\.\d+)?)/g, '$1 lb'],
  [/\b([1-4]):(?!00)(\d\d)\b/g, '$1$2'],
  [/(?<!^\d?)(\d):([1-9]\d)\b/g, '$1 $2'],
  [/(?<=\b(?:at|reps) )([1-3]) (\d5)\b/g, '$1$2'],
  [/(?<!set )\b([1-3]) (\d5)(?= for )/g, '$1$2'],
  [/(\d),5(?!\d)/g, '$1.5'],
  [/@/g, ' at '],
  [/[×*]/g, ' x '],
  [/(^| )-(?=\d)/g, ' minus '],
  [/(^| )\.(?=\d)/g, ' point '],
  [/\br[. -]*p[. -]*e\b/g, 'rpe'],
  [/\b\d(st|nd|rd|th) set\b/g, 'set'],
  [/(\d)(?=[a-z])/g, '$1 '],
  [/([a-z])(?=\d)/g, '$1 '],
  // Punctuation between digits stays, so that `8-10` and `8,60` are not read as numbers.
  [/(?<!\d)-|-(?!\d)/g, ' '],
  [/(?<!\d)[.,:]|[.,:](?!\d)|[;!?"“”…—]/g, ' , '],
];

const CONTRACTION_RULES: RewriteRule[] = [
  [buildPattern("can'?t|cannot"), 'can not'],
  [buildPattern("won't"), 'will not'],
  [buildPattern("(do|does|did|is|are|was|have|has|could|should|would|ai)n'?t"), '$1 not'],
  [buildPattern("i'?m"), 'i am'],
  [buildPattern("let'?s"), 'let us'],
  [buildPattern('(what|that|it)s'), '$1 is'],
  [buildPattern("(i|we)'?ve"), '$1 have'],
  [buildPattern('wanna'), 'want to'],
  [buildPattern("(kilo|kg|rep|pound)'s"), '$1s'],
  [/'s\b/g, ' is'],
  [/'re\b/g, ' are'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
];

/** Maps synonyms and common misrecognitions to one word. */
const SYNONYM_RULES: RewriteRule[] = [
  [buildPattern('logs|logged|logging|lock(ed)?|[bv]log|lug|lag|record'), 'log'],
  [buildPattern('(log|lock|long|dog|look|lot) ?(sets?|said|sat|sit|sad|sent|seth)'), 'log set'],
  [buildPattern('rep|repetitions?|repeats|w?raps|refs|wrecks|rex|reds|rips|ribs|revs'), 'reps'],
  [buildPattern('kgs|kill?os?|kilo ?gram(me)?s?|k gs?|key lows?|keelos?'), 'kg'],
  [buildPattern('lbs|pounds?'), 'lb'],
  [buildPattern('rp[aeig]?|(are|our) (pe|p e|pee ee?)|(rate of )?perceived exertion'), 'rpe'],
  [buildPattern('effort|exertion|difficulty|rated'), 'rpe'],
  [buildPattern('work out|(training )?session|routine'), 'workout'],
  [buildPattern('rests|resting|wrest|break|brake|breather'), 'rest'],
  [buildPattern('skip(ped|s)? ?(the )?(rest|wrist|arrest|breast|rust|dressed|pause)'), 'skip rest'],
  [buildPattern('necks|nex|nest|what now|now what(?! \\w)'), 'next'],
  [buildPattern('star|stark|starts|starting|begin|beginning|commence'), 'start'],
  [buildPattern('undue|un do'), 'undo'],
  [buildPattern('finnish'), 'finish'],
  [buildPattern('soar|saw(?= legs?)|(?<=legs (are |feel )?)saw'), 'sore'],
];

const REQUEST_PHRASES =
  '((can|could|would|will) you( mind)?|(can|could|shall) (we|i)|i (want|need|would like)( you)? to|go ahead and)';

const FILLER_RULES: RewriteRule[] = [
  [/(^| ),/g, ' '],
  [
    buildPattern(
      'u+[hm]+|er+m?|ah+|oh+|hm+|ugh|phew|(wh)?oops|ok(ay)?|alright|all right|yeah|yep|yes',
      'please|(thanks|thank you)( very much| a lot)?|if you (can|could)|cheers',
      'hey|yo|coach|mate|buddy|man|dude|bro',
      '(right )?now|just|then|quickly|honestly|basically|literally|unfortunately|i (think|guess|reckon)',
      'you know|(?<!(would|felt) )like',
    ),
    '',
  ],
  [/^((so|well|right|and(?! do)|cool|great|nice|good) )+/, ''],
  [
    // Before another verb and a number, these phrases state an intention: "I need to hit 10".
    buildPattern(`(${REQUEST_PHRASES} )+(?=${LOG_VERBS}|\\D*$)`),
    '',
  ],
];

/** Returns lowercase words and numerals separated by single spaces, without fillers. */
export function normalizeTranscript(transcript: string): string {
  const words = applyRules(transcript.trim().toLowerCase(), [
    ...SYMBOL_RULES,
    ...CONTRACTION_RULES,
    ...SYNONYM_RULES,
  ]);
  // Commas and fillers are removed last, because they separate numbers: "sixty, eight reps".
  return applyRules(convertNumberWords(words), FILLER_RULES);
}
