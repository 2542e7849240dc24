import { clampToRange } from '../common/index.ts';
import type { PoseFrame } from './keypoints.ts';
import {
  type CameraMovement,
  type EndPosition,
  findEndPosition,
  MOVEMENT_RULES,
} from './movements.ts';

/** A faster change is a detection error, and is limited to this rate. */
const MAX_EXTENSION_CHANGE_PER_SECOND = 2.5;
/** The peak decays, so that it follows a user who changes position. */
const PEAK_DECAY_PER_SECOND = 0.01;
/** After this time without a usable frame, the repetition in progress is discarded. */
const TRACKING_TIMEOUT_MS = 3000;

interface Sample {
  timestampMs: number;
  extension: number;
  /** The greatest recent extension, which estimates that of straight limbs. */
  peakExtension: number;
  /** The end position reached most recently. */
  endPosition: EndPosition | null;
}

export interface CounterState {
  count: number;
  /** From the latest frame that had the posture of the movement. `null` while tracking is lost. */
  sample: Sample | null;
}

export const INITIAL_COUNTER_STATE: CounterState = { count: 0, sample: null };

function buildSample(
  movement: CameraMovement,
  previous: Sample | null,
  measuredExtension: number,
  timestampMs: number,
): Sample {
  let extension = measuredExtension;
  let peakExtension = measuredExtension;
  if (previous) {
    const elapsedSeconds = (timestampMs - previous.timestampMs) / 1000;
    const maxChange = MAX_EXTENSION_CHANGE_PER_SECOND * elapsedSeconds;
    const decayedPeak = previous.peakExtension - PEAK_DECAY_PER_SECOND * elapsedSeconds;
    extension = clampToRange(measuredExtension, {
      min: previous.extension - maxChange,
      max: previous.extension + maxChange,
    });
    peakExtension = Math.max(extension, decayedPeak);
  }
  const endPosition =
    findEndPosition(movement, extension, peakExtension) ?? previous?.endPosition ?? null;
  return { timestampMs, extension, peakExtension, endPosition };
}

/** Applies one frame. A repetition is a rise from the bottom position to the top position. */
export function advanceCounter(
  movement: CameraMovement,
  { count, sample }: CounterState,
  { timestampMs, keypoints }: PoseFrame,
): CounterState {
  const previous =
    sample && timestampMs - sample.timestampMs <= TRACKING_TIMEOUT_MS ? sample : null;
  const extension = MOVEMENT_RULES[movement].measureExtension(keypoints);
  if (extension === null) return { count, sample: previous };

  const current = buildSample(movement, previous, extension, timestampMs);
  const isRepetition = previous?.endPosition === 'bottom' && current.endPosition === 'top';
  return { count: isRepetition ? count + 1 : count, sample: current };
}

/** Counts the repetitions in `frames`, which are in ascending order of `timestampMs`. */
export function countRepetitions(movement: CameraMovement, frames: readonly PoseFrame[]): number {
  let state = INITIAL_COUNTER_STATE;
  for (const frame of frames) state = advanceCounter(movement, state, frame);
  return state.count;
}
