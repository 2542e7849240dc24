import { normalizeTranscript } from './normalize.ts';
import { applyRules, buildPattern, hasMatch, LOG_VERBS, type RewriteRule } from './patterns.ts';

/** Matches the transcript, because normalization drops the word as a filler. */
const OOPS_PATTERN = /^\W*(wh)?oops\b/i;

const LAST_SET = '(that( set)?|(the |my )?last set)';
const OPENERS = [
  'actually|sorry|correction|my bad|i meant?',
  'no(?! (added|extra|weights?|assist\\w*|help))( wait)?|wait(?= (no|that|it))',
  `make ${LAST_SET}|(change|correct|fix) (${LAST_SET}|it)( to)?`,
  `(${LAST_SET} |it )?should have been|${LAST_SET} should be`,
  `(${LAST_SET}|it) was actually|i actually|(the |my )last set was`,
];
const OPENER_PATTERN = new RegExp(`^((${OPENERS.join('|')})\\b ?)+`);

const CORRECTION_RULES: RewriteRule[] = [
  [OPENER_PATTERN, ''],
  [/(?<=\d\D*) not (at )?[\d.]+( [a-z]+)?$/, ''],
];

const REQUEST_PATTERN = buildPattern(LOG_VERBS);

export function startsWithCorrection(transcript: string): boolean {
  return OOPS_PATTERN.test(transcript) || OPENER_PATTERN.test(normalizeTranscript(transcript));
}

/** Rewrites a correction of the last set as a set report. Returns `null` for any other text. */
export function rewriteCorrection(normalizedText: string, transcript: string): string | null {
  if (hasMatch(normalizedText, REQUEST_PATTERN)) return null;
  const text = applyRules(normalizedText, CORRECTION_RULES);
  return text !== normalizedText || OOPS_PATTERN.test(transcript) ? `did ${text}` : null;
}
