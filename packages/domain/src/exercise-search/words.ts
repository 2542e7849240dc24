/** Maps abbreviations, slang, inflections and split compounds, in the singular, to one spelling. */
const SYNONYMS = new Map(
  Object.entries({
    ab: 'core',
    abdominal: 'core',
    'bar bell': 'barbell',
    bb: 'barbell',
    bicycle: 'bike',
    biking: 'bike',
    'body weight': 'bodyweight',
    bp: 'bench press',
    bum: 'glute',
    bw: 'bodyweight',
    calve: 'calf',
    crunche: 'crunch',
    db: 'dumbbell',
    'dead lift': 'deadlift',
    delt: 'shoulder',
    deltoid: 'shoulder',
    dl: 'deadlift',
    'dumb bell': 'dumbbell',
    flie: 'fly',
    flye: 'fly',
    hammie: 'hamstring',
    kb: 'kettlebell',
    'kettle bell': 'kettlebell',
    'kick back': 'kickback',
    ohp: 'overhead press',
    'one arm': 'single arm',
    'one leg': 'single leg',
    'over head': 'overhead',
    pec: 'chest',
    pectoral: 'chest',
    presse: 'press',
    'press up': 'push up',
    pressdown: 'pushdown',
    pressup: 'push up',
    'pull down': 'pulldown',
    'pull over': 'pullover',
    'push down': 'pushdown',
    quad: 'quadricep',
    rdl: 'romanian deadlift',
    squatting: 'squat',
    stretche: 'stretch',
    stretching: 'stretch',
  }),
);

/** Splits `text` into lowercase words without accents or a plural "s". */
export function splitWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  const words = plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replace(/([^s])s$/, '$1'));
}

export function replaceSynonyms(words: readonly string[]): string[] {
  const replacedWords: string[] = [];
  for (const word of words) {
    const pairSynonym = SYNONYMS.get(`${replacedWords.at(-1)} ${word}`);
    if (pairSynonym) replacedWords.pop();
    replacedWords.push(...(pairSynonym ?? SYNONYMS.get(word) ?? word).split(' '));
  }
  return replacedWords;
}
