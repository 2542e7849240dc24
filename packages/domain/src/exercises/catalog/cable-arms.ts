import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['cable'], loadType: 'cable' } as const;

export const CABLE_ARM_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'tricepsPushdown',
    name: 'Triceps pushdown',
    pluralName: 'triceps pushdowns',
    pattern: 'isolation',
    muscles: ['triceps'],
    stressedAreas: ['elbow'],
    cues: [
      'Face a high pulley with your elbows by your sides.',
      'Push down until your arms are straight.',
      'Let your hands rise slowly to chest height.',
    ],
  },
  {
    code: 'singleArmPushdown',
    name: 'Single-arm pushdown',
    pluralName: 'single-arm pushdowns',
    pattern: 'isolation',
    muscles: ['triceps'],
    stressedAreas: ['elbow'],
    isPerSide: true,
    cues: [
      'Face a high pulley, with one elbow by your side.',
      'Push the handle down until your arm is straight.',
      'Let your hand rise slowly to chest height.',
    ],
  },
  {
    code: 'cableTricepsExtension',
    name: 'Cable triceps extension',
    pluralName: 'cable triceps extensions',
    pattern: 'isolation',
    muscles: ['triceps'],
    stressedAreas: ['elbow', 'shoulder'],
    cues: [
      'Face away from the pulley, with the rope behind your head.',
      'Lean forward and straighten your arms overhead.',
      'Return slowly, keeping your upper arms still.',
    ],
    easierCode: 'tricepsPushdown',
  },
  {
    code: 'cableCurl',
    name: 'Cable curl',
    pluralName: 'cable curls',
    pattern: 'isolation',
    muscles: ['biceps', 'forearms'],
    stressedAreas: ['elbow'],
    cues: [
      'Face a low pulley and hold the bar, palms up.',
      'Curl it up with your elbows by your sides.',
      'Lower slowly until your arms are straight.',
    ],
    easierCode: 'bandCurl',
  },
  {
    code: 'singleArmCableCurl',
    name: 'Single-arm cable curl',
    pluralName: 'single-arm cable curls',
    pattern: 'isolation',
    muscles: ['biceps', 'forearms'],
    stressedAreas: ['elbow'],
    isPerSide: true,
    cues: [
      'Face a low pulley and hold the handle in one hand.',
      'Curl it up with your elbow by your side.',
      'Lower slowly, shoulders square.',
    ],
    easierCode: 'bandCurl',
  },
  {
    code: 'cableHammerCurl',
    name: 'Cable hammer curl',
    pluralName: 'cable hammer curls',
    pattern: 'isolation',
    muscles: ['biceps', 'forearms'],
    stressedAreas: ['elbow'],
    cues: [
      'Hold a rope on the low pulley, palms facing each other.',
      'Curl it towards your shoulders, elbows at your sides.',
      'Lower slowly.',
    ],
    easierCode: 'hammerCurl',
  },
  {
    code: 'cableReverseCurl',
    name: 'Cable reverse curl',
    pluralName: 'cable reverse curls',
    pattern: 'isolation',
    muscles: ['forearms', 'biceps'],
    stressedAreas: ['elbow', 'wrist'],
    cues: [
      'Hold a bar on the low pulley, palms facing down.',
      'Curl it up with straight wrists, elbows at your sides.',
      'Lower slowly.',
    ],
    easierCode: 'cableHammerCurl',
  },
]);
