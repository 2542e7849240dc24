import { z } from 'zod';
import {
  buildNumberSchema,
  buildTextSchema,
  codeSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  type NumberRange,
  recordFields,
} from '../common/index.ts';

export const INTENSITIES = ['low', 'moderate', 'high'] as const;
export type Intensity = (typeof INTENSITIES)[number];

/** A taper is the low intensity of the easier week. Unlike `low`, it keeps the loads. */
export type PrescribedIntensity = Intensity | 'taper';

export const CHECK_INS = ['tired', 'soreLegs', 'cold', 'atHome'] as const;
export type CheckIn = (typeof CHECK_INS)[number];

export const LOAD_KG_RANGE: NumberRange = { min: 0, max: 500 };

export const REPS_RANGE: NumberRange = { min: 0, max: 200, isInteger: true };
export const SECONDS_RANGE: NumberRange = { min: 0, max: 7200, isInteger: true };
export const DISTANCE_M_RANGE: NumberRange = { min: 0, max: 200_000 };
export const TARGET_SETS_RANGE: NumberRange = { min: 1, max: 10, isInteger: true };
export const REST_SECONDS_RANGE: NumberRange = { min: 0, max: 600, isInteger: true };
export const MAX_SET_NO = 100;
export const MAX_SESSION_EXERCISE_COUNT = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_REASON_LENGTH = 160;
export const MAX_MISSED_LOAD_COUNT = 5;
export const MAX_FUTURE_TIME_COUNT = 16;

export const loadKgSchema = buildNumberSchema(LOAD_KG_RANGE);

/** The part of the body weight that a machine or a band offsets. The load is then 0. */
export const assistanceKgSchema = loadKgSchema.nullish();

/** Repetitions, or seconds for an exercise whose `measure` is `seconds`. */
export const repsSchema = buildNumberSchema(SECONDS_RANGE);

/** A target that the member chose at the time `at`. */
export const chosenTargetSchema = z.object({
  kg: loadKgSchema,
  assistanceKg: assistanceKgSchema,
  reps: repsSchema,
  at: instantSchema,
  /** True when it was chosen under the effort ceiling, which then does not lower it. */
  hasEffortCeiling: z.boolean().nullish(),
});

/** An exercise as a plan prescribes it, before loads and intensity are applied. */
export const plannedExerciseSchema = z.object({
  code: codeSchema,
  role: z.enum(['main', 'accessory', 'focus', 'conditioning']),
  targetSets: buildNumberSchema(TARGET_SETS_RANGE),
  targetReps: repsSchema,
  restSeconds: buildNumberSchema(REST_SECONDS_RANGE),
  /** True when the member chose the exercise, its sets and its reps, which rules then keep. */
  isChosen: z.boolean().nullish(),
  /** The load that the member set in the workout editor. Progression continues from it. */
  chosenLoad: chosenTargetSchema.nullish(),
  /** Exercises with the same number alternate their sets. */
  supersetNo: z.int().min(1).max(MAX_SESSION_EXERCISE_COUNT).nullish(),
  /** The screening restriction that the member saw when they chose the exercise. */
  acceptedRestriction: buildTextSchema(MAX_REASON_LENGTH).nullish(),
});
export type PlannedExercise = z.infer<typeof plannedExerciseSchema>;

export function isSameSuperset(left: PlannedExercise, right: PlannedExercise | undefined): boolean {
  return Boolean(left.supersetNo) && left.supersetNo === right?.supersetNo;
}

const repRangeSchema = z.object({
  /** A set with fewer reps is a miss. The top of the range is `targetReps`. */
  minReps: repsSchema,
  /** The prefilled reps. */
  expectedReps: repsSchema,
});
export type RepRange = z.infer<typeof repRangeSchema>;

/** The best results of an exercise since its last stall, time off or change of rep target. */
const bestResultSchema = z.object({
  /** The heaviest net load, and the highest mean reps at it. */
  kg: z.number(),
  reps: z.number(),
  /** The highest mean reps at any load. */
  maxReps: z.number(),
  /** The number of workouts since one of these values rose. */
  laterWorkoutCount: z.int32().min(0),
});
export type BestResult = z.infer<typeof bestResultSchema>;

/** What progression carries from one workout of an exercise to the next. */
const progressionStateSchema = z.object({
  /** The plan's rep target for this variant, without the reps that progression has added. */
  plannedReps: repsSchema,
  /** The loads that were missed, and not completed since. */
  missedKgs: z.array(loadKgSchema).max(MAX_MISSED_LOAD_COUNT),
  /** After a large step: the rep target of the lighter load if this one is missed. */
  repsAfterMiss: repsSchema.nullable(),
  /** True when only a missing rating kept the previous workout from earning the increase. */
  followsUnrated: z.boolean(),
  /** The rep target that has replaced `plannedReps` since a stall. */
  alternateReps: repsSchema.nullish(),
  best: bestResultSchema.nullish(),
});
export type ProgressionState = z.infer<typeof progressionStateSchema>;

/** How a target was derived. */
const derivationSchema = z.object({
  state: progressionStateSchema,
  /** The hash of the logged sets behind the target, which detects a later edit of them. */
  sourceHash: z.int32().nullable(),
  /** The times of the exercise's records that were in the future. They are misdated. */
  futureTimes: z.array(instantSchema).max(MAX_FUTURE_TIME_COUNT),
});

/** An exercise with its targets for one session. Its `code` is unique within the session. */
const sessionExerciseSchema = plannedExerciseSchema.extend({
  targetKg: loadKgSchema,
  targetAssistanceKg: assistanceKgSchema,
  /** What the plan prescribed, before progression selected the variant and the targets. */
  planned: plannedExerciseSchema.pick({ code: true, targetReps: true }),
  /** The values from which the targets changed, or `null` without an earlier session. */
  previous: z
    .object({ kg: loadKgSchema, assistanceKg: assistanceKgSchema, reps: repsSchema })
    .nullable(),
  /** The sentence that explains the targets to the member. */
  reason: buildTextSchema(MAX_REASON_LENGTH),
  /** True when the member dropped the remaining sets. */
  isSkipped: z.boolean(),
  /** True when another exercise took over the remaining sets. */
  isReplaced: z.boolean().nullish(),
  /** True for sets from another app, which set the next target and earn no increase. */
  isImported: z.boolean().nullish(),
  /** True when the targets are those of a taper. The session's `intensity` is then `low`. */
  isTapered: z.boolean().nullish(),
  repRange: repRangeSchema.nullish(),
  hasEffortCeiling: z.boolean().nullish(),
  derivation: derivationSchema.nullish(),
  /** The targets of the sets up to `lastSetNo`, which were logged before the session became light. */
  beforeLowIntensity: plannedExerciseSchema
    .pick({ targetSets: true, targetReps: true })
    .extend({
      targetKg: loadKgSchema,
      targetAssistanceKg: assistanceKgSchema,
      lastSetNo: z.int().min(1).max(MAX_SET_NO),
    })
    .nullish(),
});
export type SessionExercise = z.infer<typeof sessionExerciseSchema>;

/** Stored from the moment a workout starts. Planned and skipped days are derived from the plan. */
export const trainingSessionSchema = z.object({
  ...recordFields,
  planId: localDateSchema,
  /** The plan day that this session performs, or `null` for an extra session. */
  plannedDate: localDateSchema.nullable(),
  /** The routine that this session performs. */
  routineId: idSchema.nullish(),
  /** The import that stored this session. */
  importId: idSchema.nullish(),
  date: localDateSchema,
  name: buildTextSchema(60),
  status: z.enum(['inProgress', 'done']),
  intensity: z.enum(INTENSITIES),
  /** The check-ins that have been applied. */
  adjustments: z.array(z.enum(CHECK_INS)).max(CHECK_INS.length),
  exercises: z.array(sessionExerciseSchema).max(MAX_SESSION_EXERCISE_COUNT),
  startedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
  /** The part of the time from `startedAt` to `finishedAt` in which the session was left open. */
  idleMin: z.int32().min(0),
  note: buildTextSchema(MAX_NOTE_LENGTH).nullish(),
});
export type TrainingSession = z.infer<typeof trainingSessionSchema>;

export function getPrescribedIntensity({
  intensity,
  exercises,
}: Pick<TrainingSession, 'intensity' | 'exercises'>): PrescribedIntensity {
  return exercises.some(({ isTapered }) => isTapered) ? 'taper' : intensity;
}

export const setLogSchema = z.object({
  ...recordFields,
  sessionId: idSchema,
  /** The session's `date`, also for a set logged after midnight. */
  date: localDateSchema,
  exerciseCode: codeSchema,
  /** Warm-ups are numbered separately. A drop set has the number of the set that it follows. */
  setNo: z.int().min(1).max(MAX_SET_NO),
  kind: z.enum(['warmUp', 'working', 'extra', 'drop']),
  reps: repsSchema,
  /** The load lifted. On a bodyweight exercise, the load added to the body weight. */
  kg: loadKgSchema,
  assistanceKg: assistanceKgSchema,
  distanceM: buildNumberSchema(DISTANCE_M_RANGE).nullish(),
  rpe: z.int().min(1).max(10).nullable(),
  loggedVia: z.enum(['touch', 'voice']),
  at: instantSchema,
});
export type SetLog = z.infer<typeof setLogSchema>;
