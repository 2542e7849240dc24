import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['machines'], loadType: 'machine' } as const;

export const MACHINE_PUSH_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'machineChestPress',
    name: 'Machine chest press',
    pluralName: 'machine chest presses',
    pattern: 'horizontalPush',
    muscles: ['chest', 'triceps', 'shoulders'],
    stressedAreas: ['shoulder', 'elbow'],
    cues: [
      'Set the seat so that the handles are at chest height.',
      'Press forward until your arms are almost straight.',
      'Return slowly, with your back on the pad.',
    ],
    easierCode: 'inclinePushUp',
  },
  {
    code: 'machineInclinePress',
    name: 'Machine incline press',
    pluralName: 'machine incline presses',
    pattern: 'horizontalPush',
    muscles: ['chest', 'shoulders', 'triceps'],
    stressedAreas: ['shoulder', 'elbow'],
    cues: [
      'Set the seat so that the handles are at your upper chest.',
      'Press up and forward until your arms are almost straight.',
      'Return slowly, with your back on the pad.',
    ],
    easierCode: 'inclinePushUp',
  },
  {
    code: 'machineShoulderPress',
    name: 'Machine shoulder press',
    pluralName: 'machine shoulder presses',
    pattern: 'verticalPush',
    muscles: ['shoulders', 'triceps'],
    stressedAreas: ['shoulder', 'neck', 'elbow'],
    cues: [
      'Set the seat so that the handles are just above your shoulders.',
      'Press overhead with your back on the pad.',
      'Lower slowly to chin height.',
    ],
    easierCode: 'wallSlide',
  },
  {
    code: 'machineChestFly',
    name: 'Machine chest fly',
    pluralName: 'machine chest flies',
    pattern: 'isolation',
    muscles: ['chest', 'shoulders'],
    stressedAreas: ['shoulder'],
    cues: [
      'Sit back with the handles at chest height.',
      'Bring them together in a wide arc, elbows soft.',
      'Open slowly until you feel your chest stretch.',
    ],
  },
  {
    code: 'machineDip',
    name: 'Machine dip',
    pluralName: 'machine dips',
    pattern: 'isolation',
    muscles: ['triceps', 'chest'],
    stressedAreas: ['elbow', 'shoulder'],
    cues: [
      'Sit tall with the handles beside your ribs.',
      'Push down until your arms are almost straight.',
      'Return slowly, shoulders down.',
    ],
    easierCode: 'tricepsPushdown',
  },
  {
    code: 'machineTricepsExtension',
    name: 'Machine triceps extension',
    pluralName: 'machine triceps extensions',
    pattern: 'isolation',
    muscles: ['triceps'],
    stressedAreas: ['elbow'],
    cues: [
      'Rest your upper arms on the pad, elbows in line with the pivot.',
      'Push the handles away until your arms are straight.',
      'Return slowly, elbows on the pad.',
    ],
  },
  {
    code: 'machineLateralRaise',
    name: 'Machine lateral raise',
    pluralName: 'machine lateral raises',
    pattern: 'isolation',
    muscles: ['shoulders'],
    stressedAreas: ['shoulder', 'neck'],
    cues: [
      'Sit with your shoulders in line with the pivots, arms against the pads.',
      'Lift your elbows out to shoulder height, without shrugging.',
      'Lower slowly.',
    ],
    easierCode: 'lateralRaise',
  },
]);
