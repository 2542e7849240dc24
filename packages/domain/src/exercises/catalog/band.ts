import { defineExercises } from '../define-exercises.ts';

const SHARED_OPTIONS = { equipment: ['bands'], targetRange: { min: 10, max: 20 } } as const;

export const BAND_EXERCISES = defineExercises(SHARED_OPTIONS, [
  {
    code: 'bandRow',
    name: 'Band row',
    pluralName: 'band rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    cues: [
      'Anchor the band at chest height and step back.',
      'Pull your hands to your ribs.',
      'Return slowly. Step further back to make it harder.',
    ],
    easierCode: 'doorwayRow',
    harderCode: 'dumbbellRow',
  },
  {
    code: 'bandPulldown',
    name: 'Band pulldown',
    pluralName: 'band pulldowns',
    pattern: 'verticalPull',
    muscles: ['back', 'biceps'],
    cues: [
      'Anchor the band above your head and hold both ends.',
      'Pull your elbows down to your sides.',
      'Let your arms rise slowly.',
    ],
    easierCode: 'bentOverYRaise',
    harderCode: 'negativePullUp',
  },
  {
    code: 'bandChestPress',
    name: 'Band chest press',
    pluralName: 'band chest presses',
    pattern: 'horizontalPush',
    muscles: ['chest', 'triceps', 'shoulders'],
    cues: [
      'Anchor the band behind you at chest height.',
      'With one foot forward, press your hands straight out.',
      'Return slowly to your chest.',
    ],
    easierCode: 'wallPushUp',
    harderCode: 'kneePushUp',
  },
  {
    code: 'bandOverheadPress',
    name: 'Band overhead press',
    pluralName: 'band overhead presses',
    pattern: 'verticalPush',
    muscles: ['shoulders', 'triceps'],
    cues: [
      'Stand on the band with your hands at your shoulders.',
      'Press overhead without leaning back.',
      'Lower slowly against the band.',
    ],
    easierCode: 'wallSlide',
    harderCode: 'pikePushUp',
  },
  {
    code: 'bandPullApart',
    name: 'Band pull-apart',
    pluralName: 'band pull-aparts',
    pattern: 'isolation',
    muscles: ['shoulders', 'back'],
    cues: [
      'Hold the band in front of you at shoulder height.',
      'Open your arms until it touches your chest.',
      'Return slowly, shoulders down.',
    ],
    easierCode: 'bentOverYRaise',
    harderCode: 'reverseFly',
  },
  {
    code: 'bandCurl',
    name: 'Band curl',
    pluralName: 'band curls',
    pattern: 'isolation',
    muscles: ['biceps'],
    cues: [
      'Stand on the band with your palms facing forward.',
      'Curl your hands to your shoulders, elbows still.',
      'Lower slowly until your arms are straight.',
    ],
    harderCode: 'dumbbellCurl',
  },
]);
