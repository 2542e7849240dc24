import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { measure: 'seconds', isPerSide: true } as const;

export const BALANCE_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'tandemStand',
    name: 'Heel-to-toe stand',
    pluralName: 'heel-to-toe stands',
    pattern: 'balance',
    muscles: ['calves', 'core'],
    stressedAreas: [],
    targetRange: { min: 15, max: 30 },
    cues: [
      'Stand beside a wall or worktop that you can hold.',
      'Put one foot directly in front of the other.',
      'Look ahead, and let go when you feel steady.',
    ],
    harderCode: 'singleLegBalance',
  },
  {
    code: 'singleLegBalance',
    name: 'One-leg balance',
    pluralName: 'one-leg balances',
    pattern: 'balance',
    muscles: ['calves', 'glutes', 'core'],
    stressedAreas: [],
    targetRange: { min: 15, max: 30 },
    cues: [
      'Stand beside a wall or worktop that you can hold.',
      'Lift one foot and keep your hips level.',
      'Use your fingertips for support whenever you need to.',
    ],
    easierCode: 'tandemStand',
  },
]);
