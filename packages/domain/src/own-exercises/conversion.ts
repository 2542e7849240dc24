import {
  createCatalog,
  defineExercise,
  type Exercise,
  type ExerciseCatalog,
  type LoadType,
  loadsArea,
  MUSCLE_LABELS,
} from '../exercises/index.ts';
import { BODY_AREAS, type Equipment } from '../profile/index.ts';
import type { OwnEquipment, OwnExercise, OwnExerciseKind } from './schema.ts';

/** A load that is neither a free weight nor a cable counts as a machine, whose step is a setting. */
const EQUIPMENT_FIELDS: Record<OwnEquipment, { equipment: Equipment[]; loadType: LoadType }> = {
  machine: { equipment: ['machines'], loadType: 'machine' },
  cable: { equipment: ['cable'], loadType: 'cable' },
  barbell: { equipment: ['barbell'], loadType: 'barbell' },
  twoDumbbells: { equipment: ['dumbbells'], loadType: 'twoDumbbells' },
  oneDumbbell: { equipment: ['dumbbells'], loadType: 'oneDumbbell' },
  kettlebell: { equipment: ['kettlebell'], loadType: 'kettlebell' },
  curlBar: { equipment: ['barbell'], loadType: 'curlBar' },
  smithMachine: { equipment: ['smithMachine'], loadType: 'machine' },
  bands: { equipment: ['bands'], loadType: 'machine' },
  other: { equipment: [], loadType: 'machine' },
};

const KIND_FIELDS: Record<OwnExerciseKind, Partial<Exercise>> = {
  weighted: {},
  bodyweight: {
    loadType: 'none',
    targetRange: { min: 8, max: 30 },
    acceptsAddedLoad: true,
    acceptsAssistance: true,
  },
  timed: { loadType: 'none', measure: 'seconds', targetRange: { min: 30, max: 180 } },
  cardio: {
    pattern: 'cardio',
    loadType: 'none',
    measure: 'seconds',
    targetRange: { min: 600, max: 3600 },
    hasDistance: true,
  },
};

/** The posture and the movement are unknown, so screening assumes every risk. */
const UNKNOWN_RISKS = { isSupine: true, isProne: true, isJumping: true, hasFallRisk: true };

export function convertOwnExercise(record: OwnExercise): Exercise {
  // A record from a newer release can name a muscle that this one lacks.
  const knownMuscles = record.muscles.filter((muscle) => muscle in MUSCLE_LABELS);
  const [primaryMuscle = 'core', ...otherMuscles] = knownMuscles;
  const exercise = defineExercise({
    code: record.id,
    name: record.name,
    pluralName: record.name,
    pattern: primaryMuscle === 'core' ? 'core' : 'isolation',
    muscles: [primaryMuscle, ...otherMuscles],
    stressedAreas: [],
    cues: [],
    isOwn: true,
    isArchived: record.isArchived,
    ...UNKNOWN_RISKS,
    ...EQUIPMENT_FIELDS[record.equipment],
    ...KIND_FIELDS[record.kind],
  });
  // The multi-joint pattern that loads the most areas gives the cautious answer.
  const pattern = exercise.isLowerBody ? 'squat' : 'verticalPush';
  const stressedAreas = BODY_AREAS.filter((area) => loadsArea({ ...exercise, pattern }, area));
  return { ...exercise, stressedAreas };
}

/** Returns the built-in exercises together with `ownExercises`. */
export function createMemberCatalog(ownExercises: readonly OwnExercise[]): ExerciseCatalog {
  return createCatalog(ownExercises.map(convertOwnExercise));
}
