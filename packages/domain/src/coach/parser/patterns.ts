/** The verbs that ask for a set to be logged, as a regular expression. */
export const LOG_VERBS = '(log|save|note|mark|write|jot|enter|put (me |that |it )?(down|in))';

export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** Applies `rules` in order. Each rule receives words separated by single spaces. */
export function applyRules(text: string, rules: readonly RewriteRule[]): string {
  let result = text;
  for (const [pattern, replacement] of rules) {
    const rewritten = result.replace(pattern, replacement);
    if (rewritten !== result) result = rewritten.replace(/\s+/g, ' ').trim();
  }
  return result;
}

/** Builds a global pattern that matches any of the regular expressions `sources` as whole words. */
export function buildPattern(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`, 'g');
}

/** Unlike `RegExp.test`, this does not depend on the `lastIndex` of a global pattern. */
export function hasMatch(text: string, pattern: RegExp): boolean {
  return text.search(pattern) !== -1;
}

/** Returns whether `text` consists only of matches of `patterns`. */
export function isCoveredBy(text: string, ...patterns: RegExp[]): boolean {
  const removals = patterns.map((pattern): RewriteRule => [pattern, '']);
  return applyRules(text, removals) === '';
}
