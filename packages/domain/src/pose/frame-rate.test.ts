import { expect, test } from 'vitest';
import { advanceFrameRate, INITIAL_FRAME_RATE_STATE, isFrameRateTooLow } from './frame-rate.ts';

function runFrames(getTimestampMs: (index: number) => number) {
  let state = INITIAL_FRAME_RATE_STATE;
  for (let index = 0; index <= 10; index++) state = advanceFrameRate(state, getTimestampMs(index));
  return state;
}

test('accepts exactly 4 frames/s', () => {
  expect(isFrameRateTooLow(runFrames((index) => index * 250))).toBe(false);
});

test('refuses a rate that stays under 4 frames/s', () => {
  expect(isFrameRateTooLow(runFrames((index) => index * 260))).toBe(true);
});

test('tolerates one long stall', () => {
  expect(isFrameRateTooLow(runFrames((index) => (index < 10 ? index * 100 : 9000)))).toBe(false);
});
