import { type Instant, type LocalDate, sortByKey, toLocalDate } from '../../common/index.ts';
import type { SetTarget } from '../../training-records/index.ts';
import { calibrateExercise } from '../available/calibration.ts';
import type { ExerciseState } from './exercise-state.ts';

export interface Target extends SetTarget {
  reason: string;
}

/** A session, a calibration or an override, and the target that it gives. */
export interface TargetSource extends Target {
  at: Instant;
  /** The day from which time without the exercise counts, or `null` if it does not. */
  layoffStartDate: LocalDate | null;
  previous: SetTarget | null;
}

/** Returns the newest source of the target of `exercise`, if it has one. */
export function findTargetSource(
  { exercise, limits, progression, calibration, override }: ExerciseState,
  startReps: number,
): TargetSource | undefined {
  const previous = progression?.previous ?? null;
  const sources: TargetSource[] = [];

  if (calibration) {
    sources.push({
      kg: calibrateExercise(exercise, calibration, limits).startLoadKg,
      reps: startReps,
      reason: 'The starting load from your calibration',
      at: calibration.at,
      layoffStartDate: null,
      previous,
    });
  }

  if (override?.type === 'target') {
    const layoffStartDate = toLocalDate(override.at);
    sources.push({ ...override, reason: 'You chose this target', layoffStartDate, previous });
  }

  if (progression) {
    const { startedAt, date } = progression.session;
    sources.push({ ...progression, at: startedAt, layoffStartDate: date });
  }
  return sortByKey(sources, (source) => source.at).at(-1);
}
