import { foldText, removeInvisibleCharacters } from '../common/index.ts';
import { namesMedication } from '../medications/index.ts';

/** Regular expressions for whole words. The exceptions are phrases that are common in a gym. */
const HEALTH_TERMS = [
  // Pain and injury
  'pain\\w*|hurt\\w*|(head|back|stomach|tooth|ear)?aches?|aching|injur\\w+|sprain\\w*|strained',
  'tweak(ed)? my|(pulled|twisted|broke|tore) (a|my)|torn|fractur\\w+|dislocat\\w+|swollen|swelling',
  'hernia\\w*|sciatica|\\w+itis|concuss\\w+|cramp\\w*|numb(ness)?|tingl\\w+|bleed\\w*',
  // Symptoms and illness
  'dizz\\w+|faint\\w*|light ?headed|nause\\w+|vomit\\w*|(throw|threw|throwing) up|diarrh\\w+',
  'fever\\w*|cough\\w*|flu|covid|sick(ness)?|ill(ness)?|unwell|infect\\w+|migraines?|symptoms?',
  'palpitations?|short(ness)? of breath|breathless\\w*|(can t|cannot) breathe|chest (is|feels) tight',
  // Conditions and measurements
  'diabet\\w+|asthma\\w*|cancer|chemo\\w*|epilep\\w+|seizures?|a stroke|osteo\\w+|allerg\\w+',
  'hypertensi\\w+|thyroid|hiv|depress(ed|ion)|anxiety|panic attack|disorder|disease|diagnos\\w+',
  'heart|pulse|hrv|blood|glucose|cholesterol|i weigh',
  // Reproductive health
  'pregnan\\w+|trimester|post ?(partum|natal)|g(ave|iving) birth|miscarr\\w+|breast ?feeding|ivf',
  'my period|menstru\\w+|(peri)?menopaus\\w+',
  // Treatment
  'doctors?|gp|nurse|physio\\w*|therap\\w+|hospital|clinic|surge(ry|on)|operation|rehab\\w*',
  'medical|medications?|medicines?(?! balls?)|meds|pills?|prescri\\w+|inhaler|injections?|dose',
  'insulin|antibiotics?|antidepressants?|beta ?blockers?|glp ?1?',
];

const HEALTH_TERM_PATTERN = new RegExp(`\\b(${HEALTH_TERMS.join('|')})\\b`);

/** Returns whether `transcript` has a health term or a medication's name. It can miss a paraphrase. */
export function mentionsHealth(transcript: string): boolean {
  const words = foldText(removeInvisibleCharacters(transcript)).replace(/\W+/g, ' ');
  return HEALTH_TERM_PATTERN.test(words) || namesMedication(transcript);
}
