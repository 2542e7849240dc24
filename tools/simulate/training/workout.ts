// A simulated member attempts the prefilled reps, picks only the first load of an uncalibrated lift,
// accepts an easier variant when it is offered, and never swaps.
import type { Instant, LocalDate } from '@fettle/domain/common';
import { indexSessions } from '@fettle/domain/exercise-history';
import { BUILT_IN_CATALOG, type Exercise, getExercise, hasLoad } from '@fettle/domain/exercises';
import { findEasierOffer, type LoadContext, prescribeWorkout } from '@fettle/domain/loads';
import {
  decideIntensity,
  estimateWorkoutSeconds,
  findLastEffort,
  type OfferedWorkout,
  type PlanDraft,
} from '@fettle/domain/planning';
import type {
  CheckIn,
  SessionExercise,
  SetLog,
  TrainingSession,
} from '@fettle/domain/training-records';
import { finishSession, startSession } from '@fettle/domain/workout';
import { applyAdaptation, computeOneRepMaxKg, createWorkoutState, performSets } from './body.ts';
import type { Location } from './members.ts';
import { buildRunMember, type PerformedExercise, type Run } from './records.ts';

const FIRST_LOAD_RESERVE_REPS = 4;
const RECENT_WORKOUT_COUNT = 7;

export interface TrainingDay {
  plan: PlanDraft;
  workout: OfferedWorkout;
  date: LocalDate;
  weekNumber: number;
  dayIndex: number;
  location: Location;
}

export function getPrefilledReps({ repRange, targetReps }: SessionExercise): number {
  return repRange?.expectedReps ?? targetReps;
}

/** Returns `undefined` unless `exercise` uses dumbbells and `location` has only some. */
export function findDumbbellKgs(
  run: Run,
  exercise: Exercise,
  location: Location,
): number[] | undefined {
  return exercise.equipment.includes('dumbbells')
    ? run.body.member.dumbbellKgs?.[location]
    : undefined;
}

function chooseLoadKg(run: Run, prescription: SessionExercise, location: Location): number {
  const { code, planned, targetKg, targetReps } = prescription;
  const exercise = getExercise(code);
  if (!hasLoad(exercise)) return 0;

  const isKnown =
    run.history.has(code) || run.calibrations.some((item) => item.exerciseCode === code);
  const comfortableKg =
    computeOneRepMaxKg(run.body, exercise) / (1 + (targetReps + FIRST_LOAD_RESERVE_REPS) / 30);
  const kg =
    isKnown || code !== planned.code
      ? targetKg
      : Math.max(targetKg, Math.floor(comfortableKg / 2.5) * 2.5);

  const dumbbellKgs = findDumbbellKgs(run, exercise, location);
  if (!dumbbellKgs) return kg;
  return dumbbellKgs.findLast((dumbbellKg) => dumbbellKg <= kg) ?? Math.min(...dumbbellKgs);
}

/** Does what `useTodayIntensity`, `useSessionBuilder` and `useStartWorkout` do. */
function startWorkout(
  run: Run,
  { plan, workout, date }: TrainingDay,
  context: LoadContext,
): TrainingSession {
  const { member, checkIns } = context;
  const startTime = new Date(`${date}T12:00`);
  const recentWorkouts = run.workouts.slice(-RECENT_WORKOUT_COUNT);
  const lastEffort = findLastEffort(
    recentWorkouts.map(({ session }) => session),
    recentWorkouts.flatMap(({ setLogs }) => setLogs),
    startTime.getTime(),
  );
  const { intensity, prescribedIntensity } = decideIntensity({
    recoveryIntensity: null,
    lastEffort,
    screening: member,
    plan,
    checkIns,
  });
  const exercises = prescribeWorkout(workout, prescribedIntensity, context);
  const { name, plannedDate } = workout;
  return startSession(
    { name, plannedDate, planId: plan.id, intensity, adjustments: [...checkIns], exercises },
    date,
    startTime,
  );
}

function buildSetLogs(session: TrainingSession, exercises: readonly PerformedExercise[]): SetLog[] {
  const setLogs: SetLog[] = [];
  let timeMs = Date.parse(session.startedAt);
  for (const performed of exercises) {
    for (const [index, set] of performed.sets.entries()) {
      timeMs += (1000 * estimateWorkoutSeconds([performed])) / performed.sets.length;
      const at = new Date(timeMs).toISOString();
      setLogs.push({
        ...set,
        id: at,
        updatedAt: at,
        at,
        sessionId: session.id,
        date: session.date,
        exerciseCode: performed.code,
        setNo: index + 1,
        kind: 'working',
        loggedVia: 'touch',
      });
    }
  }
  return setLogs;
}

function acceptEasierOffer(run: Run, exercise: Exercise, context: LoadContext, at: Instant): void {
  if (!findEasierOffer(exercise, { ...context, history: run.history })) return;
  const override = { type: 'easierVariant', at } as const;
  run.settings = [
    ...run.settings.filter(({ id }) => id !== exercise.code),
    { id: exercise.code, updatedAt: at, stepKg: null, maxLoadKg: null, override },
  ];
}

/** Performs the workout of `day`, and adds its records and its training effect to `run`. */
export function performWorkout(run: Run, day: TrainingDay): void {
  const { body, history, calibrations, settings } = run;
  const { date, weekNumber, location } = day;
  const checkIns: CheckIn[] = location === 'hotel' ? ['atHome'] : [];
  const member = buildRunMember(run, date);
  const context = {
    member,
    today: date,
    checkIns,
    catalog: BUILT_IN_CATALOG,
    history,
    calibrations,
    settings,
  };
  const started = startWorkout(run, day, context);

  const state = createWorkoutState(body);
  const exercises = started.exercises.map((prescription) => {
    const exercise = getExercise(prescription.code);
    const kg = chooseLoadKg(run, prescription, location);
    const sets = performSets(
      body,
      exercise,
      { ...prescription, targetReps: getPrefilledReps(prescription), kg },
      state,
    );
    return {
      ...prescription,
      exercise,
      sets,
      weekNumber,
      location,
      isLight: started.intensity === 'low',
    };
  });
  applyAdaptation(body, state, day.dayIndex);

  const setLogs = buildSetLogs(started, exercises);
  const finishedAt = setLogs.at(-1)?.at ?? started.startedAt;
  const session = finishSession(started, setLogs, new Date(finishedAt));
  run.workouts.push({ weekNumber, session, setLogs, exercises });
  // Indexing one session at a time changes only `monthlySets`, which no rule reads.
  run.history = indexSessions([session], setLogs, history);
  for (const { exercise } of exercises) acceptEasierOffer(run, exercise, context, finishedAt);
}
