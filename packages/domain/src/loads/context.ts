import type { LocalDate } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';
import type { CheckIn } from '../workout/schema.ts';
import type { TrainingHistory } from './history.ts';
import type { Calibration, ExerciseSetting } from './schema.ts';

/** The inputs from which targets are derived. */
export interface LoadContext {
  member: Profile & { age: number };
  today: LocalDate;
  /** The session's check-ins, which restrict the available variants. */
  checkIns: readonly CheckIn[];
  history: TrainingHistory;
  calibrations: readonly Calibration[];
  settings: readonly ExerciseSetting[];
}
