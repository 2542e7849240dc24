const MIN_FRAMES_PER_SECOND = 4;
/** One stall, such as a garbage collection, does not make a phone too slow. */
const MAX_SLOW_FRAME_COUNT = 10;

export interface FrameRateState {
  lastTimestampMs: number | null;
  /** The number of consecutive frames that arrived below the minimum rate. */
  slowFrameCount: number;
}

export const INITIAL_FRAME_RATE_STATE: FrameRateState = {
  lastTimestampMs: null,
  slowFrameCount: 0,
};

export function advanceFrameRate(state: FrameRateState, timestampMs: number): FrameRateState {
  const intervalMs = timestampMs - (state.lastTimestampMs ?? timestampMs);
  const isSlow = intervalMs > 1000 / MIN_FRAMES_PER_SECOND;
  return { lastTimestampMs: timestampMs, slowFrameCount: isSlow ? state.slowFrameCount + 1 : 0 };
}

export function isFrameRateTooLow({ slowFrameCount }: FrameRateState): boolean {
  return slowFrameCount >= MAX_SLOW_FRAME_COUNT;
}
