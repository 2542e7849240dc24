import { expect, test } from 'vitest';
import {
  buildWeekPlanInput,
  listChangeReasons,
  listPlanCodes,
  listPlanExercises,
  planWeeks,
  type TestMember,
} from '../../../../test/support/records/planning.ts';
import { suggestTrainingWeekdays } from '../profile/index.ts';
import { planWeek } from './index.ts';

function planFirstWeek(member: Partial<TestMember>) {
  return planWeek(buildWeekPlanInput(member));
}

const [secondTrimester, thirdTrimester] = planWeeks(2, {
  screeningFlags: ['pregnancy'],
  dueDate: '2027-04-05',
});

test('the third trimester has fewer sets than the second', () => {
  expect(
    [secondTrimester!, thirdTrimester!].map((plan) => listPlanExercises(plan)[0]?.targetSets),
  ).toEqual([3, 2]);
});

test('the plan says why the third trimester is easier', () => {
  expect(listChangeReasons(thirdTrimester!)).toEqual([
    'Lifts have two sets and unhurried rests, and cardio stays short, in the third trimester.',
  ]);
});

test.each<Partial<TestMember>>([
  { screeningFlags: ['pregnancy'] },
  { childbirthDate: '2026-06-01' },
])('every workout has pelvic-floor work with the answers %j', (member) => {
  expect(
    listPlanCodes(planFirstWeek(member)).filter((code) => code === 'pelvicFloorSqueeze'),
  ).toHaveLength(3);
});

test('a knee injury leaves two sets of chair stands in place of squats and lunges', () => {
  const plan = planFirstWeek({
    screeningFlags: ['injury'],
    injuredAreas: ['knee'],
    calibratedCodes: ['backSquat'],
  });

  const kneeLifts = listPlanExercises(plan).filter(
    ({ pattern }) => pattern === 'squat' || pattern === 'lunge',
  );

  expect(kneeLifts).toMatchObject(Array(3).fill({ code: 'chairSitToStand', targetSets: 2 }));
});

test.each(['fatLoss', 'general', 'sport'] as const)(
  'an untrained 64-year-old of 130 kg gets no barbell, jump or run for %s',
  (goalPath) => {
    const plan = planFirstWeek({
      goalPath,
      age: 64,
      weightKg: 130,
      trainingWeekdays: suggestTrainingWeekdays(5),
    });

    expect(
      listPlanExercises(plan).filter(
        ({ loadType, isJumping }) => loadType === 'barbell' || isJumping,
      ),
    ).toEqual([]);
  },
);

test('a warning symptom leaves only gentle walking and mobility', () => {
  expect(new Set(listPlanCodes(planFirstWeek({ hasWarningSymptom: true })))).toEqual(
    new Set(['gentleWalk', 'catCow', 'hipFlexorStretch', 'hamstringStretch']),
  );
});

test('a doctor’s clearance restores lifting', () => {
  expect(
    listPlanCodes(planFirstWeek({ hasWarningSymptom: true, hasMedicalClearance: true })),
  ).toContain('gobletSquat');
});

test('a fall adds balance work', () => {
  expect(listPlanCodes(planFirstWeek({ hasRecentFall: true }))).toContain('tandemStand');
});

test.each([
  ['beginner', ['kneePushUp', 'wallSlide']],
  ['advanced', ['pushUp', 'pikePushUp']],
] as const)(
  'the presses of a member whose experience is %s match each other',
  (trainingExperience, expected) => {
    const presses = listPlanExercises(planFirstWeek({ trainingExperience, equipment: [] })).filter(
      ({ pattern }) => pattern.endsWith('Push'),
    );

    expect([...new Set(presses.map(({ code }) => code))]).toEqual(expected);
  },
);
