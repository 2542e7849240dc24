import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['kettlebell'], loadType: 'kettlebell' } as const;

export const KETTLEBELL_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'kettlebellSquat',
    name: 'Kettlebell squat',
    pluralName: 'kettlebell squats',
    pattern: 'squat',
    muscles: ['quadriceps', 'glutes', 'core'],
    stressedAreas: ['knee', 'hip'],
    cues: [
      'Hold the kettlebell by its handle, close to your chest.',
      'Sit down between your knees with your chest tall.',
      'Push the floor away to stand.',
    ],
    easierCode: 'bodyweightSquat',
    harderCode: 'bulgarianSplitSquat',
  },
  {
    code: 'kettlebellDeadlift',
    name: 'Kettlebell deadlift',
    pluralName: 'kettlebell deadlifts',
    pattern: 'hinge',
    muscles: ['glutes', 'hamstrings'],
    stressedAreas: ['lowerBack', 'hip'],
    cues: [
      'Stand with the kettlebell between your feet.',
      'Push your hips back and take the handle with a flat back.',
      'Stand tall, then set it down the same way.',
    ],
    easierCode: 'hipHinge',
    harderCode: 'singleLegGluteBridge',
  },
  {
    code: 'kettlebellPress',
    name: 'Kettlebell press',
    pluralName: 'kettlebell presses',
    pattern: 'verticalPush',
    muscles: ['shoulders', 'triceps', 'core'],
    stressedAreas: ['shoulder', 'neck', 'elbow', 'wrist'],
    isPerSide: true,
    cues: [
      'Rest the kettlebell on your forearm at shoulder height.',
      'Brace and press it overhead with a straight wrist.',
      'Lower it slowly to your shoulder.',
    ],
    easierCode: 'wallSlide',
    harderCode: 'pikePushUp',
  },
  {
    code: 'kettlebellRow',
    name: 'Kettlebell row',
    pluralName: 'kettlebell rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    stressedAreas: ['lowerBack', 'elbow'],
    isPerSide: true,
    cues: [
      'Hinge forward and rest your free hand on your thigh.',
      'Pull the kettlebell to your hip.',
      'Lower it slowly, shoulders level.',
    ],
    easierCode: 'doorwayRow',
    harderCode: 'invertedRow',
  },
  {
    code: 'kettlebellSwing',
    name: 'Kettlebell swing',
    pluralName: 'kettlebell swings',
    pattern: 'power',
    muscles: ['glutes', 'hamstrings', 'core'],
    stressedAreas: ['lowerBack', 'hip', 'wrist', 'shoulder'],
    cues: [
      'Hinge and swing the kettlebell back between your legs.',
      'Snap your hips forward so it floats to chest height.',
      'Your hips do the work, and your back stays flat.',
    ],
    easierCode: 'kettlebellDeadlift',
  },
]);
