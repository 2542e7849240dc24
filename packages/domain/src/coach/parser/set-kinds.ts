import { KILOMETER, MILE } from '../../training-records/index.ts';
import type { LogSetCommand } from './command.ts';
import { applyRules, buildPattern, type RewriteRule } from './patterns.ts';
import { parseSetReport } from './set-report.ts';

const ASSISTANCE = '(assistance|assisted|assist|help)';

const SYNONYM_RULES: RewriteRule[] = [
  [buildPattern(`unassisted|(with no|no|without) ${ASSISTANCE}`), 'bodyweight'],
  [buildPattern('kms|kilomet(er|re)s?'), 'km'],
  // With reps, "60 k" is a weight.
  [/^(?!.*\b(?:reps|at|for|x)\b)(.*\d) k\b/, '$1 km'],
  [/(\d),(\d{3})(?= m)/, '$1$2'],
];

const DROP_SET_RULES: RewriteRule[] = [[buildPattern('drop ?sets?'), 'did']];

const ASSISTANCE_RULES: RewriteRule[] = [
  [buildPattern(`(?<=(\\d|kg|lb) )(of )?${ASSISTANCE}`), ''],
  [
    buildPattern(`((at|with) )?(${ASSISTANCE}( by| of| at| with)?|minus)(?= [\\d.]+\\b(?! reps))`),
    'at',
  ],
  [buildPattern('assisted'), ''],
];

const ADDED_WEIGHT_RULES: RewriteRule[] = [
  [buildPattern('((at|with) )?(body ?weight )?plus(?= \\d)'), 'weight'],
  [buildPattern('(?<=(kg|lb) )(of )?(added|extra)( weight)?'), ''],
];

const DISTANCE_PATTERN = /\b(\d+(?:\.\d+)?) (km|miles?|met(?:er|re)s?|m)\b/;

const DISTANCE_RULES: RewriteRule[] = [
  [DISTANCE_PATTERN, 'did'],
  [buildPattern('ran|jogged|walked|rowed|rode|cycled|biked|swam|covered|distance|in'), ''],
];

function toMeters(value: number, unitWord: string): number {
  if (unitWord === 'km') return value * KILOMETER.metricFactor;
  return unitWord.startsWith('mile') ? value * MILE.metricFactor : value;
}

function parseWithDistance(text: string, hasQuestionMark: boolean): LogSetCommand | null {
  const [, numeral, unitWord] = DISTANCE_PATTERN.exec(text) ?? [];
  if (!unitWord) return parseSetReport(text, hasQuestionMark);
  const command = parseSetReport(applyRules(text, DISTANCE_RULES), hasQuestionMark);
  return command && { ...command, meters: toMeters(Number(numeral), unitWord) };
}

function parseWithLoadKind(text: string, hasQuestionMark: boolean): LogSetCommand | null {
  const unassistedText = applyRules(text, ASSISTANCE_RULES);
  const plainText = applyRules(unassistedText, ADDED_WEIGHT_RULES);
  const command = parseWithDistance(plainText, hasQuestionMark);
  if (command?.weight === undefined || plainText === text) return command;
  const { weight, ...fields } = command;
  return unassistedText === text
    ? { ...fields, addedWeight: weight }
    : { ...fields, assistance: weight };
}

/** Like `parseSetReport`, for a set that can be a drop set or have assistance, added weight or a distance. */
export function parseSetOfAnyKind(
  normalizedText: string,
  hasQuestionMark: boolean,
): LogSetCommand | null {
  const text = applyRules(normalizedText, SYNONYM_RULES);
  const plainText = applyRules(text, DROP_SET_RULES);
  const command = parseWithLoadKind(plainText, hasQuestionMark);
  return command && plainText !== text ? { ...command, isDropSet: true } : command;
}
