import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { measure: 'seconds', targetRange: { min: 30, max: 60 } } as const;

export const MOBILITY_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'catCow',
    name: 'Cat-cow',
    pluralName: 'cat-cow stretches',
    pattern: 'mobility',
    muscles: ['back', 'core'],
    cues: [
      'Start on your hands and knees.',
      'Breathe out and round your back.',
      'Breathe in and let it gently dip.',
    ],
  },
  {
    code: 'hamstringStretch',
    name: 'Hamstring stretch',
    pluralName: 'hamstring stretches',
    pattern: 'mobility',
    muscles: ['hamstrings', 'calves'],
    isPerSide: true,
    cues: [
      'Sit on the edge of a chair with one leg straight, toes up.',
      'Lean forward from your hips with a long back.',
      'Stop at a gentle pull, and don’t bounce.',
    ],
  },
  {
    code: 'hipFlexorStretch',
    name: 'Hip flexor stretch',
    pluralName: 'hip flexor stretches',
    pattern: 'mobility',
    muscles: ['quadriceps'],
    isPerSide: true,
    cues: [
      'Kneel on one knee, on a cushion if you like.',
      'Tuck your hips under and ease them forward.',
      'Stay tall and breathe slowly.',
    ],
  },
  {
    code: 'armCircles',
    name: 'Arm circles',
    pluralName: 'arm circles',
    pattern: 'mobility',
    muscles: ['shoulders', 'chest'],
    cues: [
      'Stand tall with your arms out to the sides.',
      'Draw slow circles that grow larger.',
      'Change direction halfway.',
    ],
  },
]);
