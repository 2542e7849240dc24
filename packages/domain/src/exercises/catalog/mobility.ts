import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { measure: 'seconds', targetRange: { min: 30, max: 60 } } as const;

export const MOBILITY_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'catCow',
    name: 'Cat-cow',
    pluralName: 'cat-cow stretches',
    pattern: 'mobility',
    muscles: ['back', 'core'],
    stressedAreas: ['wrist'],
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
    stressedAreas: [],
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
    stressedAreas: ['knee'],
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
    stressedAreas: ['shoulder'],
    cues: [
      'Stand tall with your arms out to the sides.',
      'Draw slow circles that grow larger.',
      'Change direction halfway.',
    ],
  },
  {
    code: 'ankleRock',
    name: 'Knee-to-wall ankle rock',
    pluralName: 'ankle rocks',
    pattern: 'mobility',
    muscles: ['calves'],
    stressedAreas: [],
    isPerSide: true,
    cues: [
      'Face a wall with one foot a hand’s width from it.',
      'Ease your knee towards the wall, heel down.',
      'Rock back, and move your foot further away as it gets easier.',
    ],
  },
  {
    code: 'calfStretch',
    name: 'Calf stretch',
    pluralName: 'calf stretches',
    pattern: 'mobility',
    muscles: ['calves'],
    stressedAreas: [],
    isPerSide: true,
    cues: [
      'Put your hands on a wall and step one foot well back.',
      'Keep that knee straight and that heel down.',
      'Lean in until you feel a gentle pull.',
    ],
  },
  {
    code: 'pelvicFloorSqueeze',
    name: 'Pelvic floor squeeze',
    pluralName: 'pelvic floor squeezes',
    pattern: 'mobility',
    muscles: ['core'],
    stressedAreas: [],
    targetRange: { min: 60, max: 180 },
    cues: [
      'Sit tall. Squeeze and lift inside, as if holding in wind and urine.',
      'Hold for up to ten seconds, and keep breathing.',
      'Let go fully for as long, and finish with a few quick squeezes.',
    ],
  },
]);
