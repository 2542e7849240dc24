import { clampToRange } from '../common/index.ts';
import type { PoseFrame } from './keypoints.ts';
import { type CameraMovement, findEndPosition, MOVEMENT_RULES } from './movements.ts';

/** A faster change is a detection error, and is limited to this rate. */
const MAX_EXTENSION_CHANGE_PER_SECOND = 2;
/** Below every bottom position. More depth would only delay the rate-limited rise. */
const MIN_TRACKED_EXTENSION = 0.55;
/** The peak decays, so that it follows a user who changes position. */
const PEAK_DECAY_PER_SECOND = 0.01;
/** In torso lengths. A moved or misdetected hand changes the extension without any rise. */
const MIN_SHOULDER_RISE = 0.15;
/** After this time without a usable frame, the repetition in progress is discarded. */
const TRACKING_TIMEOUT_MS = 3000;

interface Tracking {
  /** The time of the latest frame that had the posture of the movement. */
  timestampMs: number;
  extension: number;
  /** The greatest recent extension, which estimates that of straight limbs. */
  peakExtension: number;
  /** The lowest position of the shoulders at the bottom, or `null` if the top was reached since. */
  bottomShoulderY: number | null;
}

export interface CounterState {
  count: number;
  /** `null` while tracking is lost. */
  tracking: Tracking | null;
}

export const INITIAL_COUNTER_STATE: CounterState = { count: 0, tracking: null };

function trackExtension(
  previous: Tracking | null,
  measured: number,
  timestampMs: number,
): Tracking {
  if (!previous) {
    return { timestampMs, extension: measured, peakExtension: measured, bottomShoulderY: null };
  }
  const elapsedSeconds = (timestampMs - previous.timestampMs) / 1000;
  const maxChange = MAX_EXTENSION_CHANGE_PER_SECOND * elapsedSeconds;
  const extension = clampToRange(measured, {
    min: previous.extension - maxChange,
    max: previous.extension + maxChange,
  });
  const decayedPeak = previous.peakExtension - PEAK_DECAY_PER_SECOND * elapsedSeconds;
  return { ...previous, timestampMs, extension, peakExtension: Math.max(extension, decayedPeak) };
}

/** Applies one frame. A repetition is a rise from the bottom position to the top position. */
export function advanceCounter(
  movement: CameraMovement,
  { count, tracking }: CounterState,
  { timestampMs, keypoints }: PoseFrame,
): CounterState {
  const isRecent = tracking !== null && timestampMs - tracking.timestampMs <= TRACKING_TIMEOUT_MS;
  const previous = isRecent ? tracking : null;
  const body = MOVEMENT_RULES[movement].measureBody(keypoints);
  if (!body) return { count, tracking: previous };

  const extension = Math.max(body.extension, MIN_TRACKED_EXTENSION);
  const current = trackExtension(previous, extension, timestampMs);
  const bottomShoulderY = Math.max(current.bottomShoulderY ?? body.shoulderY, body.shoulderY);
  switch (findEndPosition(movement, current.extension, current.peakExtension)) {
    case 'bottom':
      return { count, tracking: { ...current, bottomShoulderY } };
    case 'top': {
      const hasRisen = bottomShoulderY - body.shoulderY > body.torsoLength * MIN_SHOULDER_RISE;
      return {
        count: hasRisen ? count + 1 : count,
        tracking: { ...current, bottomShoulderY: null },
      };
    }
    case null:
      return { count, tracking: current };
  }
}

/** Counts the repetitions in `frames`, which are in ascending order of `timestampMs`. */
export function countRepetitions(movement: CameraMovement, frames: readonly PoseFrame[]): number {
  let state = INITIAL_COUNTER_STATE;
  for (const frame of frames) state = advanceCounter(movement, state, frame);
  return state.count;
}
