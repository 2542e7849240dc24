import type { LocalDate } from '../../common/index.ts';
import type { TrainingHistory } from '../../exercise-history/index.ts';
import type { Exercise, ExerciseCatalog } from '../../exercises/index.ts';
import type { MemberProfile } from '../../screening/index.ts';
import type { Calibration, CheckIn, ExerciseSetting } from '../../training-records/index.ts';
import { findInventory } from '../available/inventory.ts';
import { getLoadLimits, type LoadLimits } from '../available/limits.ts';

/** The inputs from which targets are derived. */
export interface LoadContext {
  member: MemberProfile;
  today: LocalDate;
  /** The session's check-ins, which restrict the available variants and weights. */
  checkIns: readonly CheckIn[];
  catalog: ExerciseCatalog;
  history: TrainingHistory;
  calibrations: readonly Calibration[];
  settings: readonly ExerciseSetting[];
}

/** An exercise with its available loads. */
export interface EquippedExercise {
  exercise: Exercise;
  limits: LoadLimits;
}

export function isAtHome({ checkIns }: LoadContext): boolean {
  return checkIns.includes('atHome');
}

/** Returns the loads of `exercise` at the location of `context`, or at the one given. */
export function getExerciseLimits(
  exercise: Exercise,
  context: LoadContext,
  isHomeLocation = isAtHome(context),
): LoadLimits {
  const { member, settings } = context;
  return getLoadLimits(exercise, settings, member.units, findInventory(member, isHomeLocation));
}
