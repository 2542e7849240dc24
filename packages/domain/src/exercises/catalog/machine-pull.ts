import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['machines'], loadType: 'machine' } as const;

export const MACHINE_PULL_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'machineLatPulldown',
    name: 'Machine pulldown',
    pluralName: 'machine pulldowns',
    pattern: 'verticalPull',
    muscles: ['back', 'biceps'],
    stressedAreas: ['shoulder', 'elbow'],
    cues: [
      'Sit with your thighs under the pads and reach for the handles.',
      'Pull your elbows down to your sides.',
      'Let the handles rise slowly until your arms are straight.',
    ],
    easierCode: 'bandPulldown',
    harderCode: 'pullUp',
  },
  {
    code: 'machineRow',
    name: 'Machine row',
    pluralName: 'machine rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    stressedAreas: ['elbow'],
    cues: [
      'Sit with your chest on the pad and reach for the handles.',
      'Pull your elbows back past your ribs.',
      'Return slowly, chest on the pad.',
    ],
    easierCode: 'bandRow',
  },
  {
    code: 'tBarRow',
    name: 'T-bar row',
    pluralName: 'T-bar rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    stressedAreas: ['lowerBack', 'elbow'],
    cues: [
      'Stand over the bar and hinge forward with a flat back.',
      'Pull the handle to your lower chest.',
      'Lower it slowly and keep your body still.',
    ],
    easierCode: 'machineRow',
  },
  {
    code: 'machineReverseFly',
    name: 'Machine reverse fly',
    pluralName: 'machine reverse flies',
    pattern: 'isolation',
    muscles: ['shoulders', 'back'],
    stressedAreas: ['shoulder'],
    cues: [
      'Sit facing the pad, with the handles at shoulder height.',
      'Open your arms wide, elbows soft.',
      'Return slowly, chest on the pad.',
    ],
    easierCode: 'bandPullApart',
  },
  {
    code: 'machinePreacherCurl',
    name: 'Machine preacher curl',
    pluralName: 'machine preacher curls',
    pattern: 'isolation',
    muscles: ['biceps'],
    stressedAreas: ['elbow'],
    cues: [
      'Rest your upper arms on the pad, elbows in line with the pivot.',
      'Curl the handles towards your shoulders.',
      'Lower slowly, and stop just before your elbows lock.',
    ],
    easierCode: 'dumbbellCurl',
  },
  {
    code: 'machineCrunch',
    name: 'Machine crunch',
    pluralName: 'machine crunches',
    pattern: 'core',
    muscles: ['core'],
    stressedAreas: ['lowerBack', 'neck'],
    cues: [
      'Sit back and hold the handles beside your head.',
      'Curl your ribs towards your hips.',
      'Rise slowly, without pulling with your arms.',
    ],
    easierCode: 'crunch',
  },
  {
    code: 'machinePullover',
    name: 'Machine pullover',
    pluralName: 'machine pullovers',
    pattern: 'isolation',
    muscles: ['back', 'chest'],
    stressedAreas: ['shoulder'],
    cues: [
      'Sit with your shoulders in line with the pivot, arms on the pads.',
      'Drive your elbows down in an arc until the bar reaches your waist.',
      'Return slowly, only as far as your shoulders allow.',
    ],
  },
]);
