import type { Muscle } from '../exercises/index.ts';
import type { OwnEquipment } from '../own-exercises/index.ts';

/** The first match applies, so a specific phrase precedes the words in it. */
const MUSCLE_PATTERNS: [RegExp, Muscle][] = [
  [/calf|calves|tibialis/i, 'calves'],
  [/wrist|forearm|farmer|\bhang$/i, 'forearms'],
  [/shrug|neck curl|neck ext/i, 'traps'],
  [/crunch|sit.?up|twist|plank|oblique|\babs?\b|(leg|knee) raise/i, 'core'],
  [/leg curl|hamstring|deadlift|good morning|\brdl\b/i, 'hamstrings'],
  [/adduct/i, 'adductors'],
  [/glute|thrust\b|abduct|clean|snatch|swing|back ext/i, 'glutes'],
  [/squat|lunge|\bleg|jump|step|stair|cycl|bike|\brun|treadmill|walk|hik|ellip/i, 'quadriceps'],
  [/tricep|skull|push.?down|kickback|\bdip|jm press/i, 'triceps'],
  [/curl|bicep/i, 'biceps'],
  [/shoulder|overhead|military|raise|delt|reverse fly|upright|rotator|push press/i, 'shoulders'],
  [/\brow|pull|\blats?\b|\bchin/i, 'back'],
  [/chest|bench|\bpec|fly|push|press/i, 'chest'],
];

const EQUIPMENT_PATTERNS: [RegExp, OwnEquipment][] = [
  [/smith/i, 'smithMachine'],
  [/machine|plate loaded/i, 'machine'],
  [/cable/i, 'cable'],
  [/\bez\b|curl.*barbell|barbell.*curl/i, 'curlBar'],
  [/barbell/i, 'barbell'],
  [/(single|one).arm.*dumbb?ell/i, 'oneDumbbell'],
  [/dumbb?ell/i, 'twoDumbbells'],
  [/kettlebell/i, 'kettlebell'],
  [/\bband/i, 'bands'],
];

/** An own exercise needs a muscle, so a name without a known word gives `core`. */
export function inferMuscle(name: string): Muscle {
  return MUSCLE_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 'core';
}

export function inferEquipment(name: string): OwnEquipment {
  return EQUIPMENT_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 'other';
}
