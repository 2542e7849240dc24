// Each function turns a model into a prop. A held model has its handle on the X axis, centered on
// the origin, and follows the solved hands.
import type { Object3D, Vector3, Vector3Tuple } from 'three';
import { type Side, SIDES, type Skeleton } from '../figure/skeleton.ts';
import { createRotation, getCentroid, X_AXIS, Y_AXIS } from '../math.ts';
import { getHandle } from '../pose/hand.ts';
import { createGroup } from './primitives.ts';
import type { Prop } from './types.ts';

export function getHandMidpoint(skeleton: Skeleton): Vector3 {
  return getCentroid(SIDES.map((side) => getHandle(skeleton, side).center));
}

export function combineProps(...props: Prop[]): Prop {
  return (skeleton, progress) => createGroup(...props.map((prop) => prop(skeleton, progress)));
}

export function placeModel(model: Object3D, position: Vector3Tuple, yaw = 0): Prop {
  const group = createGroup(model.clone());
  group.position.set(...position);
  group.quaternion.copy(createRotation(Y_AXIS, yaw));
  return () => group;
}

interface Placement {
  position: Vector3Tuple;
  pitch?: number;
  yaw?: number;
}

export function animateModel(model: Object3D, getPlacement: (progress: number) => Placement): Prop {
  const group = createGroup(model.clone());
  return (_skeleton, progress) => {
    const { position, pitch = 0, yaw = 0 } = getPlacement(progress);
    group.position.set(...position);
    group.quaternion.copy(createRotation(Y_AXIS, yaw).multiply(createRotation(X_AXIS, pitch)));
    return group;
  };
}

/** Combines `models`, which are in world coordinates and do not move. */
export function fixModels(...models: Object3D[]): Prop {
  return placeModel(createGroup(...models), [0, 0, 0]);
}

/** `model` is in the `chest` space of `ArmPose`. */
export function attachToChest(model: Object3D): Prop {
  const group = createGroup(model.clone());
  return (skeleton) => {
    const chest = skeleton.getBone('spine01');
    group.position.copy(chest.transformPoint(skeleton.getRestHips()));
    group.quaternion.copy(chest.rotation);
    return group;
  };
}

export function holdInHand(model: Object3D, side: Side): Prop {
  const group = createGroup(model.clone());
  return (skeleton) => {
    const { center, orientation } = getHandle(skeleton, side);
    group.position.copy(center);
    group.quaternion.copy(orientation);
    return group;
  };
}

/** `getPitch` returns the rotation about the handle, in degrees. */
export function holdInBothHands(model: Object3D, getPitch?: (progress: number) => number): Prop {
  const group = createGroup(model.clone());
  return (skeleton, progress) => {
    group.position.copy(getHandMidpoint(skeleton));
    group.quaternion.copy(createRotation(X_AXIS, getPitch?.(progress) ?? 0));
    return group;
  };
}

export function holdInEachHand(model: Object3D): Prop {
  return combineProps(...SIDES.map((side) => holdInHand(model, side)));
}
