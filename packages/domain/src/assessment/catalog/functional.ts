import type { FitnessTest } from '../fitness-test.ts';
import { buildCountdown, buildCountEntry, buildCountQuantity, CHAIR } from './builders.ts';

const MINUTE_STAND_QUANTITY = buildCountQuantity('stand', 110);
const HALF_MINUTE_STAND_QUANTITY = buildCountQuantity('stand', 60);
const SQUAT_QUANTITY = buildCountQuantity('squat', 100);
const CHAIR_SAFETY_NOTE =
  'Set the chair against a wall. Stop if you feel dizzy or your knees hurt.';

export const FUNCTIONAL_TESTS: FitnessTest[] = [
  {
    ...MINUTE_STAND_QUANTITY,
    code: 'sitToStand1Min',
    name: '1-minute sit-to-stand',
    domain: 'functional',
    unit: 'reps',
    camera: { movement: 'sitToStand', durationSeconds: 60 },
    protocols: [
      {
        ...buildCountEntry(MINUTE_STAND_QUANTITY),
        variant: null,
        summary: 'At your own pace',
        equipment: [CHAIR],
        steps: [
          { title: 'Sit with your feet flat', detail: 'Don’t push with your arms at any point.' },
          { title: 'Stand, then sit', detail: 'Knees fully straight, then touch the seat.' },
          { title: 'Repeat for 1 minute', detail: 'Count each complete stand and sit.' },
        ],
        safetyNote: CHAIR_SAFETY_NOTE,
        timerPhases: [buildCountdown('Stand, sit and count', 60)],
        isAllOut: true,
        stressedAreas: ['knee', 'hip'],
      },
    ],
  },
  {
    ...HALF_MINUTE_STAND_QUANTITY,
    code: 'chairStand30s',
    name: '30-second chair stand',
    domain: 'functional',
    // Only this test of the domain has a cut-off for the risk of falls.
    minPreferredAge: 60,
    unit: 'reps',
    camera: { movement: 'sitToStand', durationSeconds: 30 },
    protocols: [
      {
        ...buildCountEntry(HALF_MINUTE_STAND_QUANTITY),
        variant: null,
        summary: 'As many as you can',
        equipment: [CHAIR],
        steps: [
          { title: 'Sit with your arms crossed', detail: 'Hands on your shoulders, feet flat.' },
          { title: 'Stand, then sit', detail: 'All the way up and all the way down.' },
          { title: 'Repeat for 30 seconds', detail: 'Count each full stand.' },
        ],
        safetyNote: CHAIR_SAFETY_NOTE,
        timerPhases: [buildCountdown('Stand, sit and count', 30)],
        isAllOut: true,
        stressedAreas: ['knee', 'hip'],
      },
    ],
  },
  {
    // This test has no norms. Only duels and challenges use it.
    ...SQUAT_QUANTITY,
    code: 'squat60s',
    name: '1-minute squats',
    domain: 'functional',
    unit: 'reps',
    camera: { movement: 'squat', durationSeconds: 60 },
    protocols: [
      {
        ...buildCountEntry(SQUAT_QUANTITY),
        variant: null,
        summary: 'As many as you can',
        equipment: [],
        steps: [
          { title: 'Stand tall', detail: 'Feet shoulder-width, toes slightly out.' },
          {
            title: 'Squat, then stand',
            detail: 'Thighs level with the floor, then legs straight.',
          },
          { title: 'Repeat for 1 minute', detail: 'You can rest while the clock runs.' },
        ],
        safetyNote: 'Warm up first. Stop if you feel dizzy or your knees or back hurt.',
        timerPhases: [buildCountdown('Squat and count', 60)],
        isAllOut: true,
        stressedAreas: ['knee', 'hip', 'ankle', 'lowerBack'],
      },
    ],
  },
];
