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

export type Muscle =
  | 'quadriceps'
  | 'hamstrings'
  | 'glutes'
  | 'calves'
  | 'chest'
  | 'back'
  | 'shoulders'
  | 'biceps'
  | 'triceps'
  | 'core';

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
  muscles: readonly Muscle[];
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
  isJumping: boolean;
  cues: readonly string[];
  easierCode?: string;
  harderCode?: string;
}
