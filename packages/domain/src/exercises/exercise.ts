import type { Equipment } from '../profile/index.ts';

export type MovementPattern =
  | 'squat'
  | 'hinge'
  | 'lunge'
  | 'horizontalPush'
  | 'verticalPush'
  | 'horizontalPull'
  | 'verticalPull'
  | 'isolation'
  | 'core'
  | 'power'
  | 'cardio'
  | 'balance'
  | 'mobility';

export const MUSCLE_LABELS = {
  quadriceps: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  core: 'Core',
};
export type Muscle = keyof typeof MUSCLE_LABELS;

/** The external load. Dumbbell loads are per hand. `none` includes resistance bands. */
export type LoadType = 'barbell' | 'twoDumbbells' | 'oneDumbbell' | 'kettlebell' | 'cable' | 'none';

export interface Exercise {
  code: string;
  /** `Back squat` */
  name: string;
  /** The name inside a sentence: `3 sets of squats`. */
  pluralName: string;
  pattern: MovementPattern;
  /** The primary muscle first. */
  muscles: readonly [Muscle, ...Muscle[]];
  /** Every listed item is required. */
  equipment: readonly Equipment[];
  loadType: LoadType;
  /** What the `reps` fields of targets and set logs count. */
  measure: 'reps' | 'seconds';
  /** For `loadType` `none`: the first target and the cap, in `measure`. */
  targetRange?: { min: number; max: number };
  isLowerBody: boolean;
  /** True when the target applies to each side. */
  isPerSide: boolean;
  isSupine: boolean;
  /** True when both feet leave the ground, which includes running. */
  isJumping: boolean;
  /** True when a loss of balance or grip would cause a fall. */
  hasFallRisk: boolean;
  cues: readonly string[];
  easierCode?: string;
  harderCode?: string;
  /** True for the substitute of an exercise that the catalog lacks. */
  isPlaceholder?: boolean;
}

export function hasLoad(exercise: Exercise): boolean {
  return exercise.loadType !== 'none';
}
