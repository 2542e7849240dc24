import type { BodyArea, Equipment } from '../profile/index.ts';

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
  adductors: 'Inner thighs',
  calves: 'Calves',
  chest: 'Chest',
  back: 'Back',
  traps: 'Traps',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  core: 'Core',
};
export type Muscle = keyof typeof MUSCLE_LABELS;

/**
 * The external load. Dumbbell loads are per hand. `curlBar` is an EZ bar or a fixed bar, which is
 * lighter than a barbell. `machine` includes the Smith machine, and `none` resistance bands.
 */
export type LoadType =
  | 'barbell'
  | 'curlBar'
  | 'twoDumbbells'
  | 'oneDumbbell'
  | 'kettlebell'
  | 'cable'
  | 'machine'
  | 'none';

export interface Exercise {
  code: string;
  /** `Back squat` */
  name: string;
  /** The name inside a sentence: `3 sets of squats`. */
  pluralName: string;
  pattern: MovementPattern;
  /** The primary muscle first. */
  muscles: readonly [Muscle, ...Muscle[]];
  /** The areas that the exercise loads most. `loadsArea` also covers the lightly loaded ones. */
  stressedAreas: readonly BodyArea[];
  /** Every listed item is required. */
  equipment: readonly Equipment[];
  loadType: LoadType;
  /** What the `reps` fields of targets and set logs count. */
  measure: 'reps' | 'seconds';
  /** For `loadType` `none`: the first target and the cap, in `measure`. */
  targetRange?: { min: number; max: number };
  /** For `loadType` `none`: a set can have a load in addition to the body weight. */
  acceptsAddedLoad: boolean;
  /** For `loadType` `none`: a machine or a band can offset part of the body weight. */
  acceptsAssistance: boolean;
  /** True for cardio that covers a distance. */
  hasDistance: boolean;
  isLowerBody: boolean;
  /** True when the target applies to each side. */
  isPerSide: boolean;
  isSupine: boolean;
  /** True when the body weight rests on the abdomen or the front of the pelvis. */
  isProne: boolean;
  /** True when both feet leave the ground, which includes running. */
  isJumping: boolean;
  /** True when a loss of balance or grip would cause a fall. */
  hasFallRisk: boolean;
  cues: readonly string[];
  easierCode?: string;
  harderCode?: string;
  /** True for the substitute of an exercise that the catalog lacks. */
  isPlaceholder?: boolean;
  /** True for an exercise that the member created. */
  isOwn?: boolean;
  isArchived?: boolean;
}

export function hasLoad(exercise: Exercise): boolean {
  return exercise.loadType !== 'none';
}
