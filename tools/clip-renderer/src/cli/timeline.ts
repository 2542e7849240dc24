import type { Clip } from '../clips/types.ts';

export const FRAMES_PER_SECOND = 30;
// A player can stall briefly when it restarts, so a short loop is repeated within the video.
const MIN_VIDEO_SECONDS = 2.5;

interface Timeline {
  /** The progress of each distinct frame. */
  progressValues: number[];
  /** The frames of the video, as indices into `progressValues`. The poster frame is first. */
  frameIndices: number[];
}

function buildCyclicLoop(frameCount: number): Timeline {
  const frameIndices = Array.from({ length: frameCount }, (_, index) => index);
  return { progressValues: frameIndices.map((index) => index / frameCount), frameIndices };
}

function buildReversingLoop(frameCount: number): Timeline {
  const turnaroundIndex = Math.round(frameCount / 2);
  const forwardIndices = Array.from({ length: turnaroundIndex + 1 }, (_, index) => index);
  return {
    // Cosine easing has zero velocity at both ends, which keeps the loop continuous.
    progressValues: forwardIndices.map(
      (index) => (1 - Math.cos((Math.PI * index) / turnaroundIndex)) / 2,
    ),
    // The start and turnaround frames are excluded so that neither plays twice in a row.
    frameIndices: [...forwardIndices, ...forwardIndices.slice(1, -1).reverse()],
  };
}

export function buildTimeline(
  clip: Pick<Clip, 'durationSeconds' | 'isCyclic' | 'posterProgress'>,
): Timeline {
  const frameCount = Math.round(clip.durationSeconds * FRAMES_PER_SECOND);
  const buildLoop = clip.isCyclic ? buildCyclicLoop : buildReversingLoop;
  const { progressValues, frameIndices } = buildLoop(frameCount);

  const distances = progressValues.map((value) => Math.abs(value - (clip.posterProgress ?? 1)));
  const posterIndex = distances.indexOf(Math.min(...distances));
  const loop = [...frameIndices.slice(posterIndex), ...frameIndices.slice(0, posterIndex)];
  const loopCount = Math.ceil(MIN_VIDEO_SECONDS / clip.durationSeconds);
  return { progressValues, frameIndices: Array.from({ length: loopCount }, () => loop).flat() };
}
