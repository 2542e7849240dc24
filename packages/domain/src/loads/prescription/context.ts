import type { LocalDate } from '../../common/index.ts';
import type { TrainingHistory } from '../../exercise-history/index.ts';
import type { ExerciseCatalog } from '../../exercises/index.ts';
import type { MemberProfile } from '../../screening/index.ts';
import type { Calibration, CheckIn, ExerciseSetting } from '../../training-records/index.ts';

/** The inputs from which targets are derived. */
export interface LoadContext {
  member: MemberProfile;
  today: LocalDate;
  /** The session's check-ins, which restrict the available variants. */
  checkIns: readonly CheckIn[];
  catalog: ExerciseCatalog;
  history: TrainingHistory;
  calibrations: readonly Calibration[];
  settings: readonly ExerciseSetting[];
}
