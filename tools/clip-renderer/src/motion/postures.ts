// The postures that clips of several families share.
import type { Vector3Tuple } from 'three';
import { LEG_LENGTH, STANDING_HIP_HEIGHT, THIGH_LENGTH } from '../figure/measurements.ts';
import { sinDegrees } from '../math.ts';
import type { LegPose, Posture } from '../pose/types.ts';
import { lerp } from './curves.ts';
import { getTorsoDirection, movePoint } from './directions.ts';
import { placeFoot, swingLeg } from './legs.ts';

// Heights of a joint above the surface that supports it.
export const SEATED_HIP_CLEARANCE = 0.085;
const SUPINE_HIP_CLEARANCE = 0.1;
const KNEE_CLEARANCE = 0.06;

/** A posture whose legs mirror each other. */
type SymmetricPosture = Posture & { legs: LegPose };

/** With a vertical thigh, these angles put the shin and the instep on the floor. */
export const KNEELING_LEG = { kneeFlexion: 92, plantarFlexion: 62 };

export const WIDE_STANCE = placeFoot({ x: 0.19, yaw: 18 });

export const STANDING: SymmetricPosture = {
  hips: [0, STANDING_HIP_HEIGHT, 0.02],
  legs: placeFoot({ yaw: 6 }),
};

export const STAGGERED_STANCE: Posture = {
  hips: [0, 0.865, 0],
  legs: { left: placeFoot({ z: -0.32, pitch: 16 }), right: placeFoot({ z: 0.2 }) },
};

/** `depth` is 0 when standing and 1 with the thighs level. */
export function getSquatPosture(depth: number, bottomTorsoPitch: number): Posture {
  // The hip hinge leads the descent, which keeps the center of mass over the midfoot.
  const hinge = sinDegrees(90 * depth);
  return {
    hips: [0, lerp(STANDING_HIP_HEIGHT - 0.004, 0.43, depth), lerp(0.03, -0.17, hinge)],
    torsoPitch: lerp(3, bottomTorsoPitch, hinge),
    neckFlexion: -0.5 * bottomTorsoPitch * depth,
    legs: WIDE_STANCE,
  };
}

/** `depth` is 0 when standing and 1 with the torso almost level. */
export function getHingePosture(depth: number): Posture {
  return {
    // The height is quadratic, because the hips follow an arc about the ankles.
    hips: [0, lerp(STANDING_HIP_HEIGHT - 0.004, 0.86, depth ** 2), lerp(0.02, -0.2, depth)],
    torsoPitch: lerp(1, 74, depth),
    neckFlexion: -12 * depth,
    legs: STANDING.legs,
  };
}

export function getSeatedPosture(seatHeight: number): SymmetricPosture {
  return {
    hips: [0, seatHeight + SEATED_HIP_CLEARANCE, 0],
    legs: placeFoot({ x: 0.16, z: 0.4, yaw: 6 }),
  };
}

/** The hips are at z = 0, and the back rests on a pad with the negative `torsoPitch`. */
export function getReclinedPosture(seatHeight: number, torsoPitch: number): SymmetricPosture {
  const legs = placeFoot({ x: 0.22, z: 0.42, yaw: 10 });
  return { ...getSeatedPosture(seatHeight), torsoPitch, legs };
}

/** The head points toward -Z. The knees are bent and the feet are flat on the floor. */
export function getSupinePosture(surfaceHeight: number): SymmetricPosture {
  return {
    hips: [0, surfaceHeight + SUPINE_HIP_CLEARANCE, 0],
    torsoPitch: -92,
    neckFlexion: -8,
    legs: { ...placeFoot({ x: 0.13, z: 0.42 }), knee: [0.05, 1, 0.5] },
  };
}

/** The body is a straight line from `foot` to the head, `lean` degrees forward of vertical. */
export function getLeaningPosture(lean: number, foot: LegPose): Posture {
  const [, ankleY, ankleZ] = foot.ankle;
  const hips = movePoint([0, ankleY, ankleZ], getTorsoDirection(lean), LEG_LENGTH);
  return { hips, torsoPitch: lean, legs: foot };
}

/** The knees are at z = 0. The thighs and the torso are `lean` degrees forward of vertical. */
export function getKneelingPosture(lean: number): SymmetricPosture {
  const knees: Vector3Tuple = [0, KNEE_CLEARANCE, 0];
  const hips = movePoint(knees, getTorsoDirection(lean), THIGH_LENGTH);
  const kneeFlexion = KNEELING_LEG.kneeFlexion - lean;
  const legs = swingLeg(hips, { ...KNEELING_LEG, thigh: -lean, kneeFlexion });
  return { hips, torsoPitch: lean, legs };
}

export function getShrugPosture(lift: number): Posture {
  return { ...STANDING, shoulderElevation: lerp(-4, 24, lift) };
}
