import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['smithMachine'], loadType: 'machine' } as const;

export const SMITH_MACHINE_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'smithSquat',
    name: 'Smith machine squat',
    pluralName: 'Smith machine squats',
    pattern: 'squat',
    muscles: ['quadriceps', 'glutes'],
    stressedAreas: ['knee', 'hip', 'lowerBack'],
    cues: [
      'Set the safety stops, and stand with your feet a little ahead of the bar.',
      'Sit down until your thighs are level with the floor.',
      'Push through your whole foot to stand.',
    ],
    easierCode: 'gobletSquat',
  },
  {
    code: 'smithBenchPress',
    name: 'Smith machine bench press',
    pluralName: 'Smith machine bench presses',
    pattern: 'horizontalPush',
    muscles: ['chest', 'triceps', 'shoulders'],
    stressedAreas: ['shoulder', 'elbow', 'wrist'],
    equipment: ['smithMachine', 'bench'],
    isSupine: true,
    cues: [
      'Set the safety stops, and lie with the bar over your mid-chest.',
      'Unhook it and lower it to your chest.',
      'Press up until your arms are straight.',
    ],
    easierCode: 'dumbbellBenchPress',
  },
  {
    code: 'smithInclinePress',
    name: 'Smith machine incline press',
    pluralName: 'Smith machine incline presses',
    pattern: 'horizontalPush',
    muscles: ['chest', 'shoulders', 'triceps'],
    stressedAreas: ['shoulder', 'elbow', 'wrist'],
    equipment: ['smithMachine', 'bench'],
    cues: [
      'Set the safety stops, and the bench to about 30 degrees.',
      'Unhook the bar and lower it to your upper chest.',
      'Press up until your arms are straight.',
    ],
    easierCode: 'inclineDumbbellPress',
  },
  {
    code: 'smithShrug',
    name: 'Smith machine shrug',
    pluralName: 'Smith machine shrugs',
    pattern: 'isolation',
    muscles: ['traps', 'forearms'],
    stressedAreas: ['neck'],
    cues: [
      'Stand tall and unhook the bar at your thighs.',
      'Lift your shoulders straight towards your ears.',
      'Pause, then lower slowly, arms straight.',
    ],
    easierCode: 'dumbbellShrug',
  },
  {
    code: 'smithOverheadPress',
    name: 'Smith machine shoulder press',
    pluralName: 'Smith machine shoulder presses',
    pattern: 'verticalPush',
    muscles: ['shoulders', 'triceps'],
    stressedAreas: ['shoulder', 'neck', 'elbow', 'wrist'],
    equipment: ['smithMachine', 'bench'],
    cues: [
      'Set the safety stops, and sit with the bar just in front of your face.',
      'Unhook it and press overhead, with your back on the pad.',
      'Lower slowly to chin height.',
    ],
    easierCode: 'seatedDumbbellPress',
  },
]);
