import { expect, test } from 'vitest';
import { buildTimeline } from './timeline.ts';

const SIX_FRAME_SECONDS = 0.2;

test('a reversing loop plays neither its start nor its turnaround twice in a row', () => {
  const { frameIndices } = buildTimeline({ durationSeconds: SIX_FRAME_SECONDS, posterProgress: 0 });

  expect(frameIndices.slice(0, 8)).toEqual([0, 1, 2, 3, 2, 1, 0, 1]);
});

test('the video starts at the poster frame', () => {
  const { frameIndices } = buildTimeline({ durationSeconds: SIX_FRAME_SECONDS, posterProgress: 1 });

  expect(frameIndices.slice(0, 6)).toEqual([3, 2, 1, 0, 1, 2]);
});

test('a cyclic loop omits progress 1, which repeats progress 0', () => {
  const { progressValues } = buildTimeline({ durationSeconds: SIX_FRAME_SECONDS, isCyclic: true });

  expect(progressValues).toEqual([0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6]);
});

test('a one-second loop is repeated three times', () => {
  expect(buildTimeline({ durationSeconds: 1 }).frameIndices).toHaveLength(90);
});
