import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildMember,
  buildWeekPlanInput,
  listPlanWorkouts,
} from '../../../../test/support/records/planning.ts';
import { FITNESS_DOMAINS } from '../assessment/index.ts';
import { groupByKey, sumValues } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import { EQUIPMENT, GOAL_PATHS, SCREENING_QUESTIONS, WEEKDAYS } from '../profile/index.ts';
import { CHECK_INS, INTENSITIES } from '../training-records/index.ts';
import { GOAL_RULES } from './goals.ts';
import {
  applyCheckInsToExercises,
  decideIntensity,
  estimateWorkoutSeconds,
  type Member,
  plannedWorkoutSchema,
  planWeek,
} from './index.ts';

const RUN_OPTIONS = { numRuns: 400 };
const MAJOR_MUSCLES = [
  'quadriceps',
  'hamstrings',
  'glutes',
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
] as const;

const memberFields = {
  goalPath: fc.constantFrom(...GOAL_PATHS),
  equipment: fc.subarray(EQUIPMENT),
  homeEquipment: fc.subarray(EQUIPMENT),
  trainingWeekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
  sessionMin: fc.integer({ min: 20, max: 90 }),
  screeningFlags: fc.oneof(fc.constant([]), fc.subarray([...SCREENING_QUESTIONS])),
  medications: fc.constant([]),
  age: fc.integer({ min: 18, max: 90 }),
  weakestDomain: fc.constantFrom(null, ...FITNESS_DOMAINS),
  calibratedCodes: fc.subarray(['backSquat', 'benchPress', 'deadlift', 'barbellRow']),
};
const anyMember = fc.record(memberFields).map((fields) => buildMember(fields));
const flaggedMember = fc
  .record({
    ...memberFields,
    screeningFlags: fc.subarray([...SCREENING_QUESTIONS], { minLength: 1 }),
  })
  .map((fields) => buildMember(fields));
const anyCheckIns = fc.subarray([...CHECK_INS]);

function planWorkouts(member: Member) {
  return listPlanWorkouts(planWeek(buildWeekPlanInput(member)));
}

function planExercises(member: Member) {
  return planWorkouts(member).flatMap(({ exercises }) =>
    exercises.map((planned) => ({ ...getExercise(planned.code), ...planned })),
  );
}

function checkMembers(checkMember: (member: Member) => void, members = anyMember) {
  return fc.assert(fc.property(members, checkMember), RUN_OPTIONS);
}

test('every training day has a valid workout', () =>
  checkMembers((member) => {
    const workouts = plannedWorkoutSchema.array().parse(planWorkouts(member));

    expect(workouts).toHaveLength(member.trainingWeekdays.length);
  }));

test('every exercise uses only available equipment', () =>
  checkMembers((member) => {
    const usedEquipment = planExercises(member).flatMap((exercise) => exercise.equipment);

    expect(member.equipment).toEqual(expect.arrayContaining(usedEquipment));
  }));

test('every workout fits the session length', () =>
  checkMembers((member) => {
    for (const { exercises } of planWorkouts(member)) {
      expect(estimateWorkoutSeconds(exercises)).toBeLessThanOrEqual(member.sessionMin * 60);
    }
  }));

test('two days and 90 minutes a week train each major muscle twice', () =>
  checkMembers(
    (member) => {
      const dailyMuscles = planWorkouts(member).map(({ exercises }) =>
        exercises
          .filter(({ role }) => role === 'main')
          .flatMap(({ code }) => getExercise(code).muscles),
      );

      const undertrainedMuscles = MAJOR_MUSCLES.filter(
        (muscle) => dailyMuscles.filter((muscles) => muscles.includes(muscle)).length < 2,
      );
      expect(undertrainedMuscles).toEqual([]);
    },
    anyMember.filter(
      ({ trainingWeekdays: { length }, sessionMin }) => length >= 2 && length * sessionMin >= 90,
    ),
  ));

test('no muscle exceeds the weekly sets of the goal', () =>
  checkMembers((member) => {
    const lifts = planExercises(member).filter(
      ({ role, pattern }) => (role === 'main' || role === 'accessory') && pattern !== 'power',
    );

    for (const muscleLifts of groupByKey(lifts, (lift) => lift.muscles[0]).values()) {
      expect(sumValues(muscleLifts, (lift) => lift.targetSets)).toBeLessThanOrEqual(
        GOAL_RULES[member.goalPath].maxWeeklySetsPerMuscle,
      );
    }
  }));

test('every workout has a block for the weakest domain', () =>
  checkMembers((member) => {
    for (const { exercises } of planWorkouts(member)) {
      expect(exercises.some(({ role }) => role === 'focus')).toBe(member.weakestDomain !== null);
    }
  }));

test('a lift has one rep target throughout the week', () =>
  checkMembers((member) => {
    const lifts = planExercises(member).filter(({ role }) => role !== 'conditioning');

    for (const entries of groupByKey(lifts, (lift) => lift.code).values()) {
      expect(new Set(entries.map((entry) => entry.targetReps)).size).toBe(1);
    }
  }));

test('a screening flag sets loaded lifts to 10 to 15 reps', () =>
  checkMembers((member) => {
    const lifts = planExercises(member).filter(({ loadType }) => loadType !== 'none');

    expect(lifts.filter(({ targetReps }) => targetReps < 10 || targetReps > 15)).toEqual([]);
  }, flaggedMember));

test('pregnancy excludes supine and jumping work', () =>
  checkMembers((member) => {
    const exercises = planExercises({ ...member, screeningFlags: ['pregnancy'] });

    expect(exercises.filter(({ isSupine, isJumping }) => isSupine || isJumping)).toEqual([]);
  }));

test('a screening flag never gives high intensity', () =>
  fc.assert(
    fc.property(
      flaggedMember,
      fc.constantFrom(null, ...INTENSITIES),
      anyCheckIns,
      (screening, recoveryIntensity, checkIns) => {
        const lastEffort = { meanRpe: 5, elapsedHours: 24 };

        expect(
          decideIntensity({ screening, recoveryIntensity, checkIns, lastEffort }).intensity,
        ).not.toBe('high');
      },
    ),
  ));

test('check-ins leave at least one exercise and no duplicate', () =>
  fc.assert(
    fc.property(anyMember, anyCheckIns, (member, checkIns) => {
      for (const { exercises } of planWorkouts(member)) {
        const codes = applyCheckInsToExercises(exercises, checkIns, member).map(({ code }) => code);

        expect(codes).not.toEqual([]);
        expect(codes).toEqual([...new Set(codes)]);
      }
    }),
    RUN_OPTIONS,
  ));

test('applying check-ins again changes nothing', () =>
  fc.assert(
    fc.property(anyMember, anyCheckIns, (member, checkIns) => {
      for (const { exercises } of planWorkouts(member)) {
        const adapted = applyCheckInsToExercises(exercises, checkIns, member);

        expect(applyCheckInsToExercises(adapted, checkIns, member)).toEqual(adapted);
      }
    }),
  ));
