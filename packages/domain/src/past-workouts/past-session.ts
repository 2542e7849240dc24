import { parseISO } from 'date-fns/parseISO';
import { getWeekStart, type LocalDate, type NumberRange } from '../common/index.ts';
import { type ExerciseHistory, getEarlierHistory } from '../exercise-history/index.ts';
import type { Exercise } from '../exercises/index.ts';
import { type LoadContext, prescribeChosenExercise, prescribeExercises } from '../loads/index.ts';
import type { PlannedExercise, SetLog, TrainingSession } from '../training-records/index.ts';
import { draftNextSet, type ExerciseLog, planChosenExercise } from '../workout/index.ts';

export const PAST_DURATION_MIN_RANGE: NumberRange = { min: 1, max: 360, isInteger: true };

/** A planned workout, a routine, or a workout without exercises. */
export interface PastWorkoutTemplate extends Pick<
  TrainingSession,
  'name' | 'plannedDate' | 'routineId'
> {
  exercises: readonly PlannedExercise[];
}

export interface PastWorkout {
  template: PastWorkoutTemplate;
  date: LocalDate;
  durationMin: number;
}

/** Returns `context` as it was at `startedAt`. A later record would otherwise count as misdated. */
function getEarlierContext(
  context: LoadContext,
  { date, startedAt }: Pick<TrainingSession, 'date' | 'startedAt'>,
): LoadContext {
  const history = new Map<string, ExerciseHistory>();
  for (const [code, current] of context.history) {
    history.set(code, getEarlierHistory(current, startedAt));
  }
  return {
    ...context,
    today: date,
    history,
    calibrations: context.calibrations.filter(({ at }) => at < startedAt),
    settings: context.settings.map((setting) =>
      setting.override && setting.override.at < startedAt
        ? setting
        : { ...setting, override: null },
    ),
  };
}

/** Returns a finished session without sets. It starts at noon, or ends at `currentTime` if today. */
export function createPastSession(
  { template, date, durationMin }: PastWorkout,
  id: string,
  context: LoadContext,
  currentTime: Date,
): TrainingSession {
  const durationMs = durationMin * 60_000;
  const startMs =
    date === context.today
      ? currentTime.getTime() - durationMs
      : parseISO(`${date}T12:00`).getTime();
  const startedAt = new Date(startMs).toISOString();
  const earlierContext = getEarlierContext(context, { date, startedAt });
  return {
    ...template,
    id,
    updatedAt: currentTime.toISOString(),
    planId: getWeekStart(date),
    date,
    status: 'done',
    intensity: 'high',
    adjustments: [],
    exercises: prescribeExercises(template.exercises, 'high', earlierContext),
    startedAt,
    finishedAt: new Date(startMs + durationMs).toISOString(),
    idleMin: 0,
  };
}

/** Adds `exercise` to the finished `session`, with the target that it had on that day. */
export function addPastExercise(
  session: TrainingSession,
  exercise: Exercise,
  context: LoadContext,
): TrainingSession {
  const earlierContext = getEarlierContext(context, session);
  const planned = planChosenExercise(exercise, earlierContext);
  const intensity = session.intensity === 'low' ? 'low' : 'high';
  const added = prescribeChosenExercise(planned, intensity, earlierContext);
  return { ...session, exercises: [...session.exercises, added] };
}

/** Returns every planned set of `log`, which has none yet, on target and unrated. */
export function draftPlannedSets(
  session: TrainingSession,
  log: ExerciseLog,
  generateId: () => string,
): SetLog[] {
  return Array.from({ length: log.prescription.targetSets }, (_, index) => ({
    ...draftNextSet(session, log, generateId()),
    setNo: index + 1,
  }));
}
