import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['dumbbells'], loadType: 'twoDumbbells' } as const;

export const DUMBBELL_PULL_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'dumbbellRow',
    name: 'Dumbbell row',
    pluralName: 'dumbbell rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    stressedAreas: ['lowerBack', 'elbow'],
    cues: [
      'Hinge forward with a flat back, a dumbbell in each hand.',
      'Pull your elbows back towards your hips.',
      'Lower slowly until your arms are straight.',
    ],
    easierCode: 'doorwayRow',
    harderCode: 'invertedRow',
  },
  {
    code: 'dumbbellPullover',
    name: 'Dumbbell pullover',
    pluralName: 'pullovers',
    pattern: 'verticalPull',
    muscles: ['back', 'chest'],
    stressedAreas: ['shoulder'],
    loadType: 'oneDumbbell',
    isSupine: true,
    cues: [
      'Lie on the floor, holding one dumbbell over your chest.',
      'Lower it behind your head with your arms almost straight.',
      'Keep your ribs down and pull it back over your chest.',
    ],
    easierCode: 'bentOverYRaise',
  },
  {
    code: 'reverseFly',
    name: 'Reverse fly',
    pluralName: 'reverse flies',
    pattern: 'isolation',
    muscles: ['shoulders', 'back'],
    stressedAreas: ['shoulder', 'lowerBack'],
    cues: [
      'Hinge forward with a flat back and let your arms hang.',
      'Open your arms wide, elbows soft.',
      'Squeeze your shoulder blades, then lower slowly.',
    ],
    easierCode: 'bentOverYRaise',
  },
  {
    code: 'singleArmDumbbellRow',
    name: 'Single-arm dumbbell row',
    pluralName: 'single-arm dumbbell rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    stressedAreas: ['elbow'],
    equipment: ['dumbbells', 'bench'],
    loadType: 'oneDumbbell',
    isPerSide: true,
    cues: [
      'Put one hand and one knee on the bench, back flat.',
      'Pull the dumbbell to your hip.',
      'Lower it slowly, shoulders level.',
    ],
    easierCode: 'doorwayRow',
    harderCode: 'invertedRow',
  },
  {
    code: 'dumbbellShrug',
    name: 'Dumbbell shrug',
    pluralName: 'dumbbell shrugs',
    pattern: 'isolation',
    muscles: ['traps', 'forearms'],
    stressedAreas: ['neck'],
    cues: [
      'Stand tall with the dumbbells by your sides.',
      'Lift your shoulders straight towards your ears.',
      'Pause, then lower slowly, arms straight.',
    ],
  },
]);
