import { addCalendarDays, computeAge } from '@fettle/domain/common';
import {
  buildOwnExerciseCode,
  createMemberCatalog,
  type OwnExercise,
} from '@fettle/domain/own-exercises';
import { createPastSession } from '@fettle/domain/past-workouts';
import { buildMemberProfile } from '@fettle/domain/screening';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type {
  PlannedExercise,
  Routine,
  SetLog,
  TrainingSession,
} from '@fettle/domain/training-records';
import type { DemoMember } from './member.ts';

/** A rest day of the demo member's plan. */
const DAYS_AGO = 4;
const DURATION_MIN = 30;

type DemoSet = Pick<SetLog, 'exerciseCode' | 'setNo' | 'reps'> & Partial<SetLog>;

function buildEntry(code: string, targetReps: number): PlannedExercise {
  return { code, role: 'main', targetSets: 3, targetReps, restSeconds: 60, isChosen: true };
}

function listSets(ownCode: string): DemoSet[] {
  return [
    ...[1, 2, 3].flatMap((setNo) => [
      { exerciseCode: 'chinUp', setNo, reps: 8, assistanceKg: 15 },
      { exerciseCode: 'dip', setNo, reps: 8, kg: 5 },
    ]),
    ...[1, 2, 3].map((setNo) => ({ exerciseCode: ownCode, setNo, reps: 12, kg: 10 })),
    { exerciseCode: ownCode, setNo: 3, reps: 8, kg: 7.5, kind: 'drop', rpe: null },
    { exerciseCode: 'rowingMachine', setNo: 1, reps: 540, distanceM: 2000 },
  ];
}

function buildSetLogs(session: TrainingSession, sets: readonly DemoSet[]): SetLog[] {
  const setDurationMs = (DURATION_MIN * 60_000) / sets.length;
  return sets.map((set, index) => {
    const at = new Date(Date.parse(session.startedAt) + (index + 1) * setDurationMs).toISOString();
    return {
      id: crypto.randomUUID(),
      updatedAt: at,
      sessionId: session.id,
      date: session.date,
      kind: 'working',
      kg: 0,
      rpe: 7,
      loggedVia: 'touch',
      at,
      ...set,
    };
  });
}

function buildSession(
  { profile, birthDate, today }: DemoMember,
  { id, name, exercises, updatedAt }: Routine,
  ownExercise: OwnExercise,
): TrainingSession {
  const workout = {
    template: { name, exercises, routineId: id, plannedDate: null },
    date: addCalendarDays(today, -DAYS_AGO),
    durationMin: DURATION_MIN,
  };
  const context = {
    member: buildMemberProfile(profile, computeAge(birthDate, today), today),
    today,
    checkIns: [],
    catalog: createMemberCatalog([ownExercise]),
    history: new Map(),
    calibrations: [],
    settings: [],
  };
  const session = createPastSession(workout, crypto.randomUUID(), context, new Date(updatedAt));
  return { ...session, note: 'Chin-ups felt smooth. Try less assistance.' };
}

/** Builds an own exercise, a routine without a weekday, and one workout with every kind of set. */
export function buildOwnTraining(member: DemoMember): Change[] {
  const updatedAt = new Date(`${member.today}T00:00`).toISOString();
  const ownExercise: OwnExercise = {
    id: buildOwnExerciseCode(crypto.randomUUID()),
    updatedAt,
    name: 'Zottman curl',
    muscles: ['biceps', 'forearms'],
    equipment: 'twoDumbbells',
    kind: 'weighted',
    isArchived: false,
  };
  const routine: Routine = {
    id: crypto.randomUUID(),
    updatedAt,
    name: 'Arms and a row',
    weekdays: [],
    exercises: [
      { ...buildEntry('chinUp', 8), supersetNo: 1 },
      { ...buildEntry('dip', 8), supersetNo: 1 },
      { ...buildEntry(ownExercise.id, 12), role: 'accessory' },
      { ...buildEntry('rowingMachine', 540), role: 'conditioning', targetSets: 1, restSeconds: 0 },
    ],
  };
  const session = buildSession(member, routine, ownExercise);
  return [
    createUpsert('ownExercises', ownExercise),
    createUpsert('routines', routine),
    createUpsert('trainingSessions', session),
    ...buildSetLogs(session, listSets(ownExercise.id)).map((set) => createUpsert('setLogs', set)),
  ];
}
