import { defineExercises } from '../define-exercises.ts';

export const BARBELL_EXERCISES = defineExercises({ equipment: ['barbell'], loadType: 'barbell' }, [
  {
    code: 'backSquat',
    name: 'Back squat',
    pluralName: 'squats',
    pattern: 'squat',
    muscles: ['quadriceps', 'glutes', 'core'],
    cues: [
      'Rest the bar on your upper back, feet shoulder-width apart.',
      'Brace, then sit down until your thighs are level with the floor.',
      'Push through your whole foot to stand, knees over your toes.',
    ],
    easierCode: 'gobletSquat',
  },
  {
    code: 'deadlift',
    name: 'Deadlift',
    pluralName: 'deadlifts',
    pattern: 'hinge',
    muscles: ['glutes', 'hamstrings', 'back'],
    cues: [
      'Stand with the bar over your mid-foot and grip just outside your legs.',
      'Flatten your back and push the floor away.',
      'Keep the bar close to your legs, on the way up and down.',
    ],
    easierCode: 'dumbbellRomanianDeadlift',
  },
  {
    code: 'romanianDeadlift',
    name: 'Romanian deadlift',
    pluralName: 'Romanian deadlifts',
    pattern: 'hinge',
    muscles: ['hamstrings', 'glutes'],
    cues: [
      'Stand tall with the bar at your thighs and your knees soft.',
      'Push your hips back and slide the bar to just below your knees.',
      'Keep your back flat and squeeze your glutes to stand.',
    ],
    easierCode: 'dumbbellRomanianDeadlift',
  },
  {
    code: 'benchPress',
    name: 'Bench press',
    pluralName: 'bench presses',
    pattern: 'horizontalPush',
    muscles: ['chest', 'triceps', 'shoulders'],
    equipment: ['barbell', 'bench'],
    isSupine: true,
    cues: [
      'Set the safety bars, then lie with your eyes under the bar.',
      'Lower the bar to your chest with your elbows slightly tucked.',
      'Press up until your arms are straight, feet flat on the floor.',
    ],
    easierCode: 'dumbbellBenchPress',
  },
  {
    code: 'overheadPress',
    name: 'Overhead press',
    pluralName: 'overhead presses',
    pattern: 'verticalPush',
    muscles: ['shoulders', 'triceps', 'core'],
    cues: [
      'Hold the bar at your collarbones, hands just outside your shoulders.',
      'Squeeze your glutes and press straight up.',
      'Finish with the bar over your head, without leaning back.',
    ],
    easierCode: 'seatedDumbbellPress',
  },
  {
    code: 'barbellRow',
    name: 'Barbell row',
    pluralName: 'barbell rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    cues: [
      'Hinge forward with a flat back and let the bar hang.',
      'Pull the bar to your lower ribs.',
      'Lower it slowly and keep your body still.',
    ],
    easierCode: 'dumbbellRow',
  },
]);
