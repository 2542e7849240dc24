import { type Instant, type LocalDate, sortByKey, toLocalDate } from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import { calibrateExercise, findLatestCalibration } from './calibration.ts';
import type { LoadContext } from './context.ts';
import type { SetTarget } from './format.ts';
import { findLastEntry } from './history.ts';
import { findSetting, getLoadLimits } from './limits.ts';
import { computeProgression } from './progression.ts';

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
  exercise: Exercise,
  startReps: number,
  context: LoadContext,
): TargetSource | undefined {
  const entry = findLastEntry(context.history.index, exercise.code);
  const progression = entry && computeProgression(entry, context);
  const previous = progression?.previous ?? null;
  const sources: TargetSource[] = [];

  const calibration = findLatestCalibration(context.calibrations, exercise.code);
  if (calibration) {
    const limits = getLoadLimits(exercise, context.settings, context.member.units);
    sources.push({
      kg: calibrateExercise(exercise, calibration, limits).startLoadKg,
      reps: startReps,
      reason: 'The starting load from your calibration',
      at: calibration.at,
      layoffStartDate: null,
      previous,
    });
  }

  const override = findSetting(context.settings, exercise.code)?.override;
  if (override?.type === 'target') {
    const layoffStartDate = toLocalDate(override.at);
    sources.push({ ...override, reason: 'You chose this target', layoffStartDate, previous });
  }

  if (entry && progression) {
    const { startedAt, date } = entry.session;
    sources.push({ ...progression, at: startedAt, layoffStartDate: date });
  }
  return sortByKey(sources, (source) => source.at).at(-1);
}
