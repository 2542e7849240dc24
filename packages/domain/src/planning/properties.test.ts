import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBlock, anyMember } from '../../../../test/support/generated-members.ts';
import {
  buildWeekPlanInput,
  listPlanExercises,
  listPlanWorkouts,
  sumPlannedMinutes,
} from '../../../../test/support/records/planning.ts';
import { groupByKey, sumValues } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import { CHECK_INS } from '../training-records/index.ts';
import { GOAL_RULES } from './goals.ts';
import {
  applyCheckInsToExercises,
  estimateWorkoutSeconds,
  type Member,
  planSchema,
  planWeek,
  type TrainingBlock,
} from './index.ts';

const RUN_OPTIONS = { numRuns: 200 };
const LIFTING_WORKOUT_NAME_PATTERN = /^Full body$| [A-C]$/;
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

const anyCheckIns = fc.subarray([...CHECK_INS]);

function planBlockWeek(member: Member, block?: TrainingBlock) {
  return planWeek(buildWeekPlanInput(member, { block }));
}

function checkMembers(
  checkMember: (member: Member, block: TrainingBlock) => void,
  members = anyMember,
) {
  return fc.assert(fc.property(members, anyBlock, checkMember), RUN_OPTIONS);
}

test('a plan is valid and has a workout on every training day', () =>
  checkMembers((member, block) => {
    const plan = planSchema.parse({
      ...planBlockWeek(member, block),
      updatedAt: '2027-01-04T08:00:00.000Z',
    });

    expect(listPlanWorkouts(plan)).toHaveLength(member.trainingWeekdays.length);
  }));

test('every exercise uses only available equipment', () =>
  checkMembers((member, block) => {
    const usedEquipment = listPlanExercises(planBlockWeek(member, block)).flatMap(
      (exercise) => exercise.equipment,
    );

    expect(member.equipment).toEqual(expect.arrayContaining(usedEquipment));
  }));

test('every workout fits the session length', () =>
  checkMembers((member, block) => {
    for (const { exercises } of listPlanWorkouts(planBlockWeek(member, block))) {
      expect(estimateWorkoutSeconds(exercises)).toBeLessThanOrEqual(member.sessionMin * 60);
    }
  }));

test('every lifting workout has a main lift', () =>
  checkMembers((member, block) => {
    const workouts = listPlanWorkouts(planBlockWeek(member, block)).filter(({ name }) =>
      LIFTING_WORKOUT_NAME_PATTERN.test(name),
    );

    expect(
      workouts.filter(({ exercises }) => !exercises.some(({ role }) => role === 'main')),
    ).toEqual([]);
  }));

test.each([
  [2, 45],
  [3, 30],
])(
  '%i days of %i minutes train each major muscle twice, without a flag or a focus',
  (dayCount, minutes) =>
    checkMembers(
      (member, block) => {
        const plan = planBlockWeek(member, { ...block, chosenDomains: [] });
        const dailyMuscles = listPlanWorkouts(plan).map(({ exercises }) =>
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
        ({ trainingWeekdays, sessionMin, limits }) =>
          trainingWeekdays.length >= dayCount && sessionMin >= minutes && limits.flags.length === 0,
      ),
    ),
);

test('no muscle exceeds the weekly sets of the goal in a first week without a focus', () =>
  checkMembers((member, block) => {
    const plan = planBlockWeek(member, { ...block, weekNumber: 1, chosenDomains: [] });
    const lifts = listPlanWorkouts(plan)
      .filter(({ name }) => LIFTING_WORKOUT_NAME_PATTERN.test(name))
      .flatMap(({ exercises }) => exercises)
      .filter(
        ({ role, code }) =>
          (role === 'main' || role === 'accessory') && getExercise(code).pattern !== 'power',
      );

    for (const muscleLifts of groupByKey(
      lifts,
      ({ code }) => getExercise(code).muscles[0],
    ).values()) {
      expect(sumValues(muscleLifts, (lift) => lift.targetSets)).toBeLessThanOrEqual(
        GOAL_RULES[member.goalPath].maxWeeklySetsPerMuscle,
      );
    }
  }));

test.each([
  ['cardio', 'cardio'],
  ['balance', 'balance'],
  ['flexibility', 'mobility'],
] as const)('a focus on %s never reduces the %s work', (domain, pattern) =>
  checkMembers((member, block) => {
    const unfocusedPlan = planBlockWeek(member, { ...block, chosenDomains: [] });

    const plan = planBlockWeek(member, { ...block, chosenDomains: [domain] });

    expect(sumPlannedMinutes(plan, pattern)).toBeGreaterThanOrEqual(
      sumPlannedMinutes(unfocusedPlan, pattern),
    );
  }),
);

test('a new block keeps the main lifts', () =>
  checkMembers((member, block) => {
    const [current, next] = [block, { ...block, number: block.number + 1 }].map((item) =>
      listPlanExercises(planBlockWeek(member, { ...item, chosenDomains: [] }))
        .filter(({ role }) => role === 'main')
        .map(({ code }) => code),
    );

    expect(next).toEqual(current);
  }));

test('a lift has one rep target throughout the week', () =>
  checkMembers((member, block) => {
    const lifts = listPlanExercises(planBlockWeek(member, block)).filter(
      ({ role }) => role !== 'conditioning',
    );

    for (const entries of groupByKey(lifts, (lift) => lift.code).values()) {
      expect(new Set(entries.map((entry) => entry.targetReps)).size).toBe(1);
    }
  }));

test('a screening flag sets loaded lifts to 12 to 15 reps', () =>
  checkMembers(
    (member, block) => {
      const lifts = listPlanExercises(planBlockWeek(member, block)).filter(
        ({ loadType }) => loadType !== 'none',
      );

      expect(lifts.filter(({ targetReps }) => targetReps < 12 || targetReps > 15)).toEqual([]);
    },
    anyMember.filter(({ limits }) => limits.flags.length > 0),
  ));

test('check-ins leave at least one exercise and no duplicate', () =>
  fc.assert(
    fc.property(anyMember, anyCheckIns, (member, checkIns) => {
      for (const { exercises } of listPlanWorkouts(planBlockWeek(member))) {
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
      for (const { exercises } of listPlanWorkouts(planBlockWeek(member))) {
        const adapted = applyCheckInsToExercises(exercises, checkIns, member);

        expect(applyCheckInsToExercises(adapted, checkIns, member)).toEqual(adapted);
      }
    }),
  ));
