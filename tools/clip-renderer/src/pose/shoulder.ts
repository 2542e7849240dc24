import { MathUtils } from 'three';
import type { Side, Skeleton } from '../figure/skeleton.ts';
import { createRotation, Y_AXIS, Z_AXIS } from '../math.ts';
import { resolveArmTarget } from './arm-target.ts';
import type { ArmPose, Posture } from './types.ts';

const CLAVICLE_ELEVATION_FRACTION = 0.4;
// Scapulohumeral rhythm: above this angle to the torso, the shoulder rises with the upper arm.
const ELEVATION_START_DEGREES = 65;
const ELEVATION_PER_ARM_DEGREE = 0.38;

/** Rotates the shoulder girdle to suit `arm`. The torso of `skeleton` must already be posed. */
export function poseShoulder(
  skeleton: Skeleton,
  side: Side,
  arm: ArmPose,
  { shoulderRetraction = 0, shoulderElevation = 0 }: Posture,
): void {
  function setElevation(degrees: number): void {
    const clavicleDegrees = degrees * CLAVICLE_ELEVATION_FRACTION;
    const clavicleElevation = createRotation(Z_AXIS, side * (clavicleDegrees + shoulderElevation));
    const clavicleRotation = createRotation(Y_AXIS, side * shoulderRetraction).multiply(
      clavicleElevation,
    );
    const scapulaRotation = createRotation(Z_AXIS, side * (degrees - clavicleDegrees));
    skeleton.getBone('clavicle', side).setLocalRotation(clavicleRotation);
    skeleton.getBone('shoulder01', side).setLocalRotation(scapulaRotation);
  }

  // The angle of the arm is measured from a level shoulder, independently of the previous pose.
  setElevation(0);
  const { upperArm } = resolveArmTarget(skeleton, side, arm);
  const torsoDown = Y_AXIS.clone().negate().applyQuaternion(skeleton.getBone('spine01').rotation);
  const armDegrees = MathUtils.radToDeg(upperArm.angleTo(torsoDown));
  setElevation(Math.max(0, armDegrees - ELEVATION_START_DEGREES) * ELEVATION_PER_ARM_DEGREE);
}
