import { defineExercises } from '../define-exercises.ts';

export const CABLE_EXERCISES = defineExercises({ equipment: ['cable'], loadType: 'cable' }, [
  {
    code: 'latPulldown',
    name: 'Lat pulldown',
    pluralName: 'lat pulldowns',
    pattern: 'verticalPull',
    muscles: ['back', 'biceps'],
    cues: [
      'Sit tall and grip the bar a little wider than your shoulders.',
      'Pull it to your upper chest, leading with your elbows.',
      'Let it rise slowly until your arms are straight.',
    ],
    easierCode: 'bandPulldown',
    harderCode: 'pullUp',
  },
  {
    code: 'seatedCableRow',
    name: 'Seated cable row',
    pluralName: 'cable rows',
    pattern: 'horizontalPull',
    muscles: ['back', 'biceps'],
    cues: [
      'Sit tall with your knees slightly bent.',
      'Pull the handle to your lower ribs.',
      'Return slowly, without rounding your back.',
    ],
    easierCode: 'bandRow',
  },
  {
    code: 'cableChestPress',
    name: 'Cable chest press',
    pluralName: 'cable chest presses',
    pattern: 'horizontalPush',
    muscles: ['chest', 'triceps', 'shoulders'],
    cues: [
      'Face away from the machine, one foot forward.',
      'Press the handles straight out from your chest.',
      'Return slowly and keep your body still.',
    ],
    easierCode: 'inclinePushUp',
    harderCode: 'pushUp',
  },
  {
    code: 'tricepsPushdown',
    name: 'Triceps pushdown',
    pluralName: 'triceps pushdowns',
    pattern: 'isolation',
    muscles: ['triceps'],
    cues: [
      'Face a high pulley with your elbows by your sides.',
      'Push down until your arms are straight.',
      'Let your hands rise slowly to chest height.',
    ],
  },
  {
    code: 'facePull',
    name: 'Face pull',
    pluralName: 'face pulls',
    pattern: 'isolation',
    muscles: ['shoulders', 'back'],
    cues: [
      'Set the rope at head height and step back.',
      'Pull it towards your face, elbows high and wide.',
      'Pause, then return slowly.',
    ],
    easierCode: 'bandPullApart',
  },
]);
