import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['barbell'], loadType: 'curlBar' } as const;

export const CURL_BAR_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'barbellCurl',
    name: 'Barbell curl',
    pluralName: 'barbell curls',
    pattern: 'isolation',
    muscles: ['biceps', 'forearms'],
    stressedAreas: ['elbow', 'wrist'],
    cues: [
      'Hold the bar at shoulder width, palms forward.',
      'Curl it up with your elbows by your sides.',
      'Lower slowly, without leaning back.',
    ],
    easierCode: 'dumbbellCurl',
  },
  {
    code: 'ezBarCurl',
    name: 'EZ-bar curl',
    pluralName: 'EZ-bar curls',
    pattern: 'isolation',
    muscles: ['biceps', 'forearms'],
    stressedAreas: ['elbow'],
    cues: [
      'Hold the angled parts of the bar, palms up.',
      'Curl it up with your elbows by your sides.',
      'Lower slowly until your arms are straight.',
    ],
    easierCode: 'dumbbellCurl',
  },
  {
    code: 'reverseCurl',
    name: 'Reverse curl',
    pluralName: 'reverse curls',
    pattern: 'isolation',
    muscles: ['forearms', 'biceps'],
    stressedAreas: ['elbow', 'wrist'],
    cues: [
      'Hold the bar at shoulder width, palms facing your thighs.',
      'Curl it up with straight wrists.',
      'Lower slowly, elbows still.',
    ],
    easierCode: 'hammerCurl',
  },
  {
    code: 'preacherCurl',
    name: 'Preacher curl',
    pluralName: 'preacher curls',
    pattern: 'isolation',
    muscles: ['biceps'],
    stressedAreas: ['elbow'],
    equipment: ['barbell', 'bench'],
    cues: [
      'Sit with the backs of your upper arms flat on the pad.',
      'Curl the bar towards your shoulders.',
      'Lower slowly, and stop just before your elbows lock.',
    ],
    easierCode: 'dumbbellPreacherCurl',
  },
  {
    code: 'skullCrusher',
    name: 'Skull crusher',
    pluralName: 'skull crushers',
    pattern: 'isolation',
    muscles: ['triceps'],
    stressedAreas: ['elbow'],
    equipment: ['barbell', 'bench'],
    isSupine: true,
    cues: [
      'Lie on the bench with the bar over your shoulders.',
      'Bend your elbows to lower it just beyond your forehead.',
      'Straighten your arms, keeping your upper arms still.',
    ],
    easierCode: 'overheadTricepsExtension',
  },
  {
    code: 'reverseWristCurl',
    name: 'Reverse wrist curl',
    pluralName: 'reverse wrist curls',
    pattern: 'isolation',
    muscles: ['forearms'],
    stressedAreas: ['wrist', 'elbow'],
    cues: [
      'Sit with your forearms on your thighs, holding a light bar palms down.',
      'Lift your knuckles as high as you can.',
      'Lower slowly, forearms still.',
    ],
  },
]);
