import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildCalibration,
  buildExerciseSetting,
  buildHistory,
  buildLoadContext,
  buildPerformance,
  buildPlannedLift,
  prescribeLift,
  repeatSet,
  trainLift,
} from '../../../../test/support/load-context.ts';
import { TEST_DATE } from '../../../../test/support/records/common.ts';
import { buildTrainingSession, type Workout } from '../../../../test/support/records/workout.ts';
import { addCalendarDays, getMassUnit, UNIT_SYSTEMS } from '../common/index.ts';
import { BUILT_IN_CATALOG, EXERCISES, hasLoad } from '../exercises/index.ts';
import {
  computeBarLoading,
  type LoadContext,
  prescribeChosenExercise,
  suggestWarmUps,
} from '../loads/index.ts';
import type { WeightInventory } from '../profile/index.ts';
import {
  INTENSITIES,
  type SetLog,
  type TrainingSession,
  trainingSessionSchema,
} from '../training-records/index.ts';
import { createCursor, findCurrentSet } from './cursor.ts';
import { findPersonalRecord } from './personal-records.ts';
import { listExerciseLogs } from './progress.ts';
import { createSetLog } from './set-edits.ts';
import { findSetOffer } from './set-offers.ts';

const MACHINE_STEP_KG = 7;

const rpeArbitrary = fc.constantFrom(null, 4, 7, 7, 8, 10);
const inventoryArbitrary = fc.constantFrom(...UNIT_SYSTEMS).chain((units) => {
  function buildLoadArbitrary(...values: number[]) {
    return fc.constantFrom(...values.map((value) => value * getMassUnit(units).metricFactor));
  }
  const loadKgs = fc.uniqueArray(buildLoadArbitrary(2, 3, 5, 8, 12, 16, 35), { minLength: 1 });
  const stepKg = buildLoadArbitrary(2, 2.5, 5);
  return fc.record<WeightInventory>({
    units: fc.constant(units),
    barKg: buildLoadArbitrary(7, 15, 20, 35),
    smallestPlateKg: buildLoadArbitrary(0.5, 1, 1.25, 2.5, 5),
    dumbbells: fc.oneof(
      fc.record({ type: fc.constant('list'), loadKgs }),
      fc.record({ type: fc.constant('rack'), stepKg }),
      fc.record({
        type: fc.constant('adjustable'),
        minKg: buildLoadArbitrary(3),
        maxKg: buildLoadArbitrary(13, 23),
        stepKg,
      }),
    ),
    kettlebellKgs: loadKgs,
  });
});

function listSteps(minKg: number, stepKg: number, maxKg = 500) {
  const length = Math.floor((maxKg - minKg) / stepKg + 1.001);
  return Array.from({ length }, (_, index) => minKg + index * stepKg);
}

/** Enumerates the available loads independently of the rules under test. */
function listOwnedLoads(loadType: string, inventory: WeightInventory) {
  const { barKg, smallestPlateKg, dumbbells, kettlebellKgs } = inventory;
  if (loadType === 'barbell') return listSteps(barKg, 2 * smallestPlateKg);
  if (loadType === 'kettlebell') return kettlebellKgs;
  if (!loadType.includes('Dumbbell')) return listSteps(MACHINE_STEP_KG, MACHINE_STEP_KG);
  if (dumbbells.type === 'list') return dumbbells.loadKgs;
  if (dumbbells.type === 'rack') return listSteps(dumbbells.stepKg, dumbbells.stepKg);
  return listSteps(dumbbells.minKg, dumbbells.stepKg, dumbbells.maxKg);
}

/** Logs each prefilled load, and returns the loads of all prefills, warm-ups and offers. */
function performSession(
  session: TrainingSession,
  sets: Pick<SetLog, 'reps' | 'rpe'>[],
  context: LoadContext,
) {
  const setLogs: SetLog[] = [];
  const suggestedKgs: number[] = [];
  for (const set of sets) {
    const logs = listExerciseLogs(session, setLogs, context.catalog);
    const lastSet = setLogs.at(-1);
    const current = findCurrentSet(
      logs,
      lastSet,
      createCursor(session.id),
      session.intensity,
      context,
    );
    if (!current) break;
    const { prefill, log, limits } = current;
    const offer = lastSet && findSetOffer(current, lastSet, session.intensity);
    const suggestions = [prefill, offer ?? prefill, ...suggestWarmUps(log.prescription, limits)];
    suggestedKgs.push(log.prescription.targetKg, ...suggestions.map(({ kg }) => kg));
    setLogs.push(
      createSetLog(
        session,
        current,
        { ...set, kg: prefill.kg },
        crypto.randomUUID(),
        new Date(session.startedAt),
      ),
    );
  }
  return suggestedKgs;
}

test('every target, prefill, warm-up, offer and plate guide is an available load', async () => {
  const setArbitrary = fc.record(
    {
      kg: fc.integer({ min: 1, max: 120 }),
      reps: fc.integer({ min: 0, max: 20 }),
      rpe: rpeArbitrary,
    },
    { requiredKeys: ['reps', 'rpe'] },
  );
  const dayArbitrary = fc.record({
    elapsedDayCount: fc.constantFrom(2, 2, 7, 30, 400),
    isAtHome: fc.boolean(),
    intensity: fc.constantFrom(...INTENSITIES),
    screeningFlags: fc.subarray(['medicalCondition' as const]),
    targetReps: fc.constantFrom(8, 8, 12),
    sets: fc.array(setArbitrary, { minLength: 1, maxLength: 3 }),
  });
  const caseArbitrary = fc.record({
    exercise: fc.constantFrom(...EXERCISES.filter(hasLoad)),
    units: fc.constantFrom(...UNIT_SYSTEMS),
    inventory: inventoryArbitrary,
    homeInventory: inventoryArbitrary,
    days: fc.array(dayArbitrary, { minLength: 3, maxLength: 8 }),
  });
  const calibrations = [buildCalibration(), buildCalibration({ exerciseCode: 'benchPress' })];
  const settings = EXERCISES.filter(({ loadType }) =>
    ['cable', 'machine', 'curlBar'].includes(loadType),
  ).map(({ code }) => buildExerciseSetting({ id: code, stepKg: MACHINE_STEP_KG }));

  await fc.assert(
    fc.property(caseArbitrary, ({ exercise: { code, loadType }, days, ...profile }) => {
      const workouts: Workout[] = [];
      let today = TEST_DATE;
      for (const {
        elapsedDayCount,
        isAtHome,
        intensity,
        screeningFlags,
        targetReps,
        sets,
      } of days) {
        today = addCalendarDays(today, elapsedDayCount);
        const checkIns = isAtHome ? ['atHome' as const] : [];
        const context = buildLoadContext({
          member: { ...profile, screeningFlags },
          today,
          checkIns,
          workouts,
          calibrations,
          settings,
        });
        const prescription = prescribeChosenExercise(
          buildPlannedLift({ code, targetReps }),
          intensity,
          context,
        );
        const session = trainingSessionSchema.parse(
          buildTrainingSession({ intensity, exercises: [prescription] }),
        );
        const inventory = isAtHome ? profile.homeInventory : profile.inventory;
        const ownedKgs = listOwnedLoads(loadType, inventory);

        const unavailableKgs = performSession(session, sets, context).filter(
          (kg) =>
            !ownedKgs.some((ownedKg) => Math.abs(ownedKg - kg) < 1e-6) ||
            (loadType === 'barbell' && !computeBarLoading(kg, profile.units, inventory)?.plateKgs),
        );

        expect(unavailableKgs).toEqual([]);
        workouts.push(
          buildPerformance(prescription, { date: today, intensity, adjustments: checkIns, sets }),
        );
      }
    }),
  );
});

function listRecords(workouts: Workout[]) {
  const history = buildHistory(workouts);
  return workouts.map(({ session, setLogs }) => {
    const [log] = listExerciseLogs(session, setLogs, BUILT_IN_CATALOG);
    const record = findPersonalRecord(log!, session, history);
    return record && [record.metric, record.score, record.previousScore];
  });
}

/** Gives each of the sessions of `workouts` the sets of its counterpart in `cleanWorkouts`. */
function correctSets(workouts: Workout[], cleanWorkouts: Workout[]) {
  return workouts.map((workout, index) => ({
    ...workout,
    setLogs: cleanWorkouts[index]!.setLogs.map((set) => ({
      ...set,
      sessionId: workout.session.id,
    })),
  }));
}

test('correcting 160 kg to 60 kg makes the next workout at 65 kg a success', () => {
  const clean = trainLift({}, [repeatSet({ kg: 60 }), repeatSet({ kg: 65 })]);
  const mistyped = trainLift({}, [repeatSet({ kg: 160 }), repeatSet({ kg: 65 })]);

  const workouts = correctSets(mistyped.workouts, clean.workouts);

  expect(prescribeLift({}, { workouts, today: clean.today }).targetKg).toBe(70);
});

test('correcting a related lift corrects the first target that was estimated from it', () => {
  const deadlift = { code: 'deadlift' };
  const mistyped = trainLift(deadlift, [repeatSet({ kg: 60 })], {
    workouts: [buildPerformance({ targetKg: 160 })],
  });

  const workouts = [buildPerformance({ targetKg: 60 }), mistyped.workouts[1]!];

  expect(prescribeLift(deadlift, { workouts, today: mistyped.today }).targetKg).toBe(65);
});

test('records and targets after any edits equal those of the same history entered cleanly', async () => {
  const setArbitrary = fc.record(
    {
      kg: fc.constantFrom(20, 22.5, 25, 60, 160),
      reps: fc.constantFrom(0, 3, 6, 12),
      rpe: rpeArbitrary,
    },
    { requiredKeys: [] },
  );
  const setsArbitrary = fc.oneof(
    fc.array(setArbitrary, { maxLength: 3 }),
    setArbitrary.map(repeatSet),
  );
  const caseArbitrary = fc.record({
    code: fc.constantFrom('deadlift', 'lateralRaise', 'legPress', 'kettlebellSwing'),
    member: fc.record({ screeningFlags: fc.subarray(['medicalCondition' as const]) }),
    days: fc.array(
      fc.record({ sets: setsArbitrary, mistypedSets: fc.option(setsArbitrary, { freq: 2 }) }),
      { minLength: 2, maxLength: 12 },
    ),
  });

  await fc.assert(
    fc.property(caseArbitrary, ({ code, member, days }) => {
      const clean = trainLift(
        { code },
        days.map((day) => day.sets),
        { member },
      );
      const mistyped = trainLift(
        { code },
        days.map((day) => day.mistypedSets ?? day.sets),
        { member },
      );

      const workouts = correctSets(mistyped.workouts, clean.workouts);

      expect({
        records: listRecords(workouts),
        next: prescribeLift({ code }, { member, workouts, today: clean.today }),
      }).toEqual({ records: listRecords(clean.workouts), next: clean.next });
    }),
  );
});
