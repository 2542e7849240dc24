import { addCalendarDays, type LocalDate, POUND, sortByKey, toLocalDate } from '../common/index.ts';
import { getExerciseHistory, type TrainingHistory } from '../exercise-history/index.ts';
import {
  type Calibration,
  CALIBRATION_REPS_RANGE,
  estimateOneRepMaxKg,
} from '../training-records/index.ts';

const EXERCISE_CODE = 'benchPress';
const MAX_SET_AGE_DAYS = 8 * 7;

/** The source's equations from a barbell maximum to one on the machine of its norms. */
const MACHINE_EQUATIONS = {
  female: { slope: 0.848, interceptLb: 21.37 },
  male: { slope: 1.016, interceptLb: 18.41 },
};

export interface BenchPressSet {
  kg: number;
  reps: number;
  date: LocalDate;
  source: 'workout' | 'calibration';
}

/** A norm table's value is `slope * rawValue + intercept`. */
export interface NormConversion {
  slope: number;
  intercept: number;
}

export function estimateBenchPressMaxKg({ kg, reps }: Pick<BenchPressSet, 'kg' | 'reps'>): number {
  return reps === 1 ? kg : estimateOneRepMaxKg(kg, reps);
}

export function getMachineConversion(sex: 'female' | 'male', bodyWeightKg: number): NormConversion {
  const { slope, interceptLb } = MACHINE_EQUATIONS[sex];
  return { slope, intercept: (interceptLb * POUND.metricFactor) / bodyWeightKg };
}

/** Returns the logged or calibrated set of the last 8 weeks with the highest estimated maximum. */
export function findBenchPressSet(
  history: TrainingHistory,
  calibrations: readonly Calibration[],
  today: LocalDate,
): BenchPressSet | undefined {
  const loggedSets = getExerciseHistory(history, EXERCISE_CODE).recentEntries.flatMap(
    ({ session, sets }) =>
      sets.map(({ kg, reps }): BenchPressSet => ({
        kg,
        reps,
        date: session.date,
        source: 'workout',
      })),
  );
  const calibratedSets = calibrations
    .filter(({ exerciseCode }) => exerciseCode === EXERCISE_CODE)
    .map(({ weightKg, reps, at }): BenchPressSet => ({
      kg: weightKg,
      reps,
      date: toLocalDate(at),
      source: 'calibration',
    }));
  const minDate = addCalendarDays(today, -MAX_SET_AGE_DAYS);
  const { min, max } = CALIBRATION_REPS_RANGE;
  const candidates = [...loggedSets, ...calibratedSets].filter(
    ({ kg, reps, date }) => date >= minDate && kg > 0 && reps >= min && reps <= max,
  );
  return sortByKey(candidates, (set) => -estimateBenchPressMaxKg(set))[0];
}
