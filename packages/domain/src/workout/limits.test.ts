import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBlock, anyMember } from '../../../../test/support/generated-members.ts';
import {
  buildCalibration,
  buildLoadContext,
  buildPerformance,
} from '../../../../test/support/load-context.ts';
import { buildWeekPlanInput, listPlanWorkouts } from '../../../../test/support/records/planning.ts';
import { listAiLifts, planWeekWithAi } from '../ai/index.ts';
import { buildAssessedMember, FITNESS_DOMAINS, listTestOffers } from '../assessment/index.ts';
import { type Exercise, EXERCISES, getExercise, hasLoad, loadsArea } from '../exercises/index.ts';
import { listCalibratableLifts, listKeyLifts, prescribeWorkout } from '../loads/index.ts';
import { countLiftingDays } from '../planning/day-kinds.ts';
import {
  decideIntensity,
  isLift,
  listAlternatives,
  type PlannedWorkout,
  planExtraWorkout,
  planWeek,
} from '../planning/index.ts';
import type { MemberProfile } from '../screening/index.ts';
import { findCompetitionExclusion } from '../social/index.ts';
import { CHECK_INS, type SessionExercise } from '../training-records/index.ts';
import { listAddableExercises, startSession, swapSessionExercise } from './index.ts';

const ONE_REP_MAX_KG = 100;
const CALIBRATIONS = EXERCISES.filter(hasLoad).map(({ code }) =>
  buildCalibration({ exerciseCode: code, weightKg: 75, reps: 10, at: '2027-01-01T08:00:00.000Z' }),
);

const anyCase = fc.record({
  member: anyMember,
  block: anyBlock,
  checkIns: fc.subarray([...CHECK_INS], { maxLength: 2 }),
  indexes: fc.array(fc.nat(500), { minLength: 6, maxLength: 6 }),
});
type Case = typeof anyCase extends fc.Arbitrary<infer Value> ? Value : never;

/** Restates the limits from the answers of a generated member, independently of `computeLimits`. */
function isRuledOut(exercise: Exercise, member: MemberProfile) {
  const { screeningFlags, hasRecentFall } = member;
  const isGentle = exercise.pattern === 'mobility' || exercise.code === 'gentleWalk';
  const isHeavyBeginner =
    member.weightKg === 130 && (member.trainingExperience ?? 'beginner') === 'beginner';
  const injuredAreas = screeningFlags.includes('injury') ? (member.injuredAreas ?? []) : [];
  return [
    member.hasWarningSymptom && !member.hasMedicalClearance && !isGentle,
    screeningFlags.includes('pregnancy') &&
      (exercise.isSupine || exercise.isProne || exercise.isJumping || exercise.hasFallRisk),
    (hasRecentFall || isHeavyBeginner || member.childbirthDate === '2026-12-01') &&
      exercise.isJumping,
    hasRecentFall && exercise.hasFallRisk,
    injuredAreas.some((area) => exercise.stressedAreas.includes(area)),
  ].some(Boolean);
}

function needsCeiling(exercise: Exercise, member: MemberProfile) {
  const { screeningFlags, injuredAreas } = member;
  if (!isLift(exercise)) return false;
  if (member.childbirthDate === '2026-12-01') return true;
  if (screeningFlags.some((flag) => flag !== 'injury' && flag !== 'glp1')) return true;
  if (!screeningFlags.includes('injury')) return false;
  return !injuredAreas?.length || injuredAreas.some((area) => loadsArea(exercise, area));
}

function exceedsLimits(prescription: SessionExercise, member: MemberProfile) {
  const exercise = getExercise(prescription.code);
  if (isRuledOut(exercise, member)) return true;
  if (!needsCeiling(exercise, member)) return false;
  const isHeavy = prescription.targetKg > 0.6 * ONE_REP_MAX_KG || prescription.targetReps < 10;
  return !prescription.hasEffortCeiling || (hasLoad(exercise) && isHeavy);
}

function buildContext({ member, checkIns }: Case) {
  return buildLoadContext({ member, checkIns, today: '2027-01-04', calibrations: CALIBRATIONS });
}

function prescribeAll(workouts: PlannedWorkout[], testCase: Case) {
  const context = buildContext(testCase);
  return workouts.flatMap((workout) => prescribeWorkout(workout, 'moderate', context));
}

function planRulesWorkouts({ member, block }: Case) {
  return listPlanWorkouts(planWeek(buildWeekPlanInput(member, { block })));
}

function prescribeRulesPlan(testCase: Case) {
  return prescribeAll(planRulesWorkouts(testCase), testCase);
}

function prescribeAiPlan(testCase: Case) {
  const { member, block, indexes } = testCase;
  const lifts = listAiLifts(member);
  const workouts = Array.from({ length: countLiftingDays(member) }, (_, day) => ({
    exerciseCodes: [
      ...new Set(['pushUp', ...indexes.map((index) => lifts[(index + day) % lifts.length]!.code)]),
    ],
  }));
  const plan = planWeekWithAi(buildWeekPlanInput(member, { block }), { workouts });
  return prescribeAll(listPlanWorkouts(plan), testCase);
}

function prescribeExtraWorkout(testCase: Case) {
  return prescribeAll(
    [planExtraWorkout({ ...buildContext(testCase), movableWorkout: null })],
    testCase,
  );
}

function startFirstSession(testCase: Case) {
  const exercises = prescribeAll(planRulesWorkouts(testCase).slice(0, 1), testCase);
  return startSession(
    {
      name: 'Workout',
      planId: '2027-01-04',
      plannedDate: null,
      intensity: 'moderate',
      adjustments: [],
      exercises,
    },
    crypto.randomUUID(),
    new Date('2027-01-04T09:00'),
  );
}

function prescribeSwaps(testCase: Case) {
  const session = startFirstSession(testCase);
  return session.exercises.flatMap(({ code }) => {
    const alternatives = listAlternatives(getExercise(code), testCase.member);
    const alternative = alternatives[testCase.indexes[0]! % alternatives.length];
    return alternative
      ? swapSessionExercise(session, code, alternative, buildContext(testCase)).exercises
      : [];
  });
}

test.each([
  ['a rules plan', prescribeRulesPlan],
  ['an AI plan', prescribeAiPlan],
  ['"Train anyway"', prescribeExtraWorkout],
  ['a suggested swap', prescribeSwaps],
])('%s never exceeds the limits of a member', (_route, prescribeRoute) =>
  fc.assert(
    fc.property(anyCase, (testCase) => {
      expect(
        prescribeRoute(testCase).filter((item) => exceedsLimits(item, testCase.member)),
      ).toEqual([]);
    }),
    { numRuns: 200 },
  ),
);

test('calibration offers no lift that is ruled out', () =>
  fc.assert(
    fc.property(anyMember, (member) => {
      const lifts = [...listKeyLifts(member), ...listCalibratableLifts(member)];

      expect(lifts.filter((lift) => isRuledOut(lift, member))).toEqual([]);
    }),
  ));

test('the picker offers only gentle work until a doctor’s clearance', () =>
  fc.assert(
    fc.property(
      anyCase.filter(({ member }) => member.limits.isGentleOnly),
      (testCase) => {
        const { member, catalog } = buildContext(testCase);

        expect(
          listAddableExercises(startFirstSession(testCase), member, catalog).filter(isLift),
        ).toEqual([]);
      },
    ),
    { numRuns: 20 },
  ));

test('a member with a flag never has high intensity', () =>
  fc.assert(
    fc.property(
      anyCase.filter(({ member }) => member.limits.flags.length > 0),
      ({ member, checkIns }) => {
        const input = {
          screening: member,
          recoveryIntensity: 'high',
          checkIns,
          lastEffort: null,
        } as const;

        expect(decideIntensity(input).intensity).not.toBe('high');
      },
    ),
  ));

test('no all-out test is offered in pregnancy or before a doctor’s clearance', () =>
  fc.assert(
    fc.property(anyMember, (member) => {
      fc.pre(member.screeningFlags.includes('pregnancy') || member.limits.isGentleOnly);
      const assessed = buildAssessedMember(member, member.age, '2027-01-04');

      const protocols = FITNESS_DOMAINS.flatMap((domain) =>
        listTestOffers(domain, assessed),
      ).flatMap((offer) => offer.protocols);

      expect(protocols.filter(({ isAllOut }) => isAllOut)).toEqual([]);
    }),
  ));

test('a member whose every lift has the ceiling cannot enter a push-up contest', () =>
  fc.assert(
    fc.property(anyMember, (member) => {
      fc.pre(member.limits.ceilingFlag !== null);
      const assessed = buildAssessedMember(member, member.age, '2027-01-04');

      expect(
        findCompetitionExclusion({ testCode: 'pushUp', variant: 'toes' }, assessed),
      ).not.toBeNull();
    }),
  ));

test.each(['pregnancy', 'medicalCondition', 'recentIllness'] as const)(
  'a deadlift of 3 × 8 at 82.5 kg falls to 60%% of the maximum with %s',
  (flag) => {
    const context = buildLoadContext({
      member: { screeningFlags: [flag] },
      workouts: [buildPerformance({ code: 'deadlift', targetKg: 82.5 })],
    });
    const plan = planWeek(buildWeekPlanInput({ ...context.member, recentCodes: ['deadlift'] }));

    const prescriptions = listPlanWorkouts(plan).flatMap((workout) =>
      prescribeWorkout(workout, 'moderate', context),
    );

    expect(prescriptions.find(({ code }) => code === 'deadlift')).toMatchObject({
      targetKg: 62.5,
      targetReps: 12,
      hasEffortCeiling: true,
    });
  },
);
