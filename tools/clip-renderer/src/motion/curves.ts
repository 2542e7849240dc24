import { MathUtils, type Vector3Tuple } from 'three';

export const { lerp, smoothstep } = MathUtils;

export function lerpVector(from: Vector3Tuple, to: Vector3Tuple, fraction: number): Vector3Tuple {
  return [
    lerp(from[0], to[0], fraction),
    lerp(from[1], to[1], fraction),
    lerp(from[2], to[2], fraction),
  ];
}

/** Returns a parabola that is 1 midway between `start` and `end`, and 0 outside them. */
export function sampleArc(time: number, start: number, end: number): number {
  const fraction = MathUtils.inverseLerp(start, end, time);
  return Math.max(0, 4 * fraction * (1 - fraction));
}

/**
 * Samples a monotone cubic spline through keyframes at ascending `times`. It never overshoots, so a
 * value is constant between two equal keyframes, as the position of a planted foot must be.
 */
export function sampleCurve(time: number, times: number[], values: number[]): number {
  function getSlope(segmentIndex: number): number {
    const index = MathUtils.clamp(segmentIndex, 0, times.length - 2);
    return (values[index + 1] - values[index]) / (times[index + 1] - times[index]);
  }

  function getTangent(index: number): number {
    const before = getSlope(index - 1);
    const after = getSlope(index);
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  }

  const index = times.slice(0, -1).findLastIndex((keyframeTime) => keyframeTime <= time);
  const duration = times[index + 1] - times[index];
  const elapsed = (time - times[index]) / duration;
  const remaining = 1 - elapsed;
  const tangentTerm = getTangent(index) * remaining - getTangent(index + 1) * elapsed;
  const easedValue = lerp(values[index], values[index + 1], smoothstep(elapsed, 0, 1));
  return easedValue + tangentTerm * duration * elapsed * remaining;
}

/**
 * Builds a pair of limbs that take turns. `getLimb` receives 1 for the left limb and -1 for the
 * right one at `progress` 0, and the opposite at `progress` 1.
 */
export function alternateLimbs<Limb>(
  progress: number,
  getLimb: (phase: number) => Limb,
): { left: Limb; right: Limb } {
  const leftPhase = lerp(1, -1, progress);
  return { left: getLimb(leftPhase), right: getLimb(-leftPhase) };
}
