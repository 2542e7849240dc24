import { Vector3, type Vector3Tuple } from 'three';
import { cosDegrees, createRotation, sinDegrees, X_AXIS } from '../math.ts';

export const UP: Vector3Tuple = [0, 1, 0];
export const DOWN: Vector3Tuple = [0, -1, 0];
export const FORWARD: Vector3Tuple = [0, 0, 1];
export const BACKWARD: Vector3Tuple = [0, 0, -1];
export const INWARD: Vector3Tuple = [-1, 0, 0];
export const OUTWARD: Vector3Tuple = [1, 0, 0];

/** An `angle` of 0 is down, 90 forward and 180 up. `abduction` tilts the result outward. */
export function getSagittalDirection(angle: number, abduction = 0): Vector3Tuple {
  const scale = cosDegrees(abduction);
  return [sinDegrees(abduction), -cosDegrees(angle) * scale, sinDegrees(angle) * scale];
}

/** An `angle` of 0 is down, 90 outward and 180 up. `planeYaw` turns that plane forward. */
export function getFrontalDirection(angle: number, planeYaw = 0): Vector3Tuple {
  const scale = sinDegrees(angle);
  return [cosDegrees(planeYaw) * scale, -cosDegrees(angle), sinDegrees(planeYaw) * scale];
}

/** Returns the direction from the hips to the head of a torso with `pitch`. */
export function getTorsoDirection(pitch: number): Vector3Tuple {
  return getSagittalDirection(180 - pitch);
}

export function movePoint(
  point: Vector3Tuple,
  direction: Vector3Tuple,
  distance: number,
): Vector3Tuple {
  const offset = new Vector3(...direction).setLength(distance);
  return new Vector3(...point).add(offset).toArray();
}

/** Returns `origin` plus `offset`, after tipping `offset` forward by `pitch` as a torso tips. */
export function addPitchedOffset(
  origin: Vector3Tuple,
  offset: Vector3Tuple,
  pitch: number,
): Vector3Tuple {
  const pitchedOffset = new Vector3(...offset).applyQuaternion(createRotation(X_AXIS, pitch));
  return pitchedOffset.add(new Vector3(...origin)).toArray();
}
