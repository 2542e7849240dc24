import type { LocalDate } from '../../common/index.ts';
import type { TrainingHistory } from '../../exercise-history/index.ts';
import type { ExerciseCatalog } from '../../exercises/index.ts';
import type { Profile } from '../../profile/index.ts';
import type { Calibration, CheckIn, ExerciseSetting } from '../../training-records/index.ts';

/** The inputs from which targets are derived. */
export interface LoadContext {
  member: Profile & { age: number };
  today: LocalDate;
  /** The session's check-ins, which restrict the available variants. */
  checkIns: readonly CheckIn[];
  catalog: ExerciseCatalog;
  history: TrainingHistory;
  calibrations: readonly Calibration[];
  settings: readonly ExerciseSetting[];
}
