import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS_PT = 32;

/** Compares positions, not controls, because the first tap can replace the control under the finger. */
export class TapTracker {
  private lastTap = { timeMs: -Infinity, pageX: 0, pageY: 0 };

  /** Records `event`, and returns whether it is the second tap of a double tap. */
  recordTap({ timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const distancePt = Math.hypot(pageX - this.lastTap.pageX, pageY - this.lastTap.pageY);
    const intervalMs = Math.abs(timeStamp - this.lastTap.timeMs);
    const isSecondTap = intervalMs < DOUBLE_TAP_INTERVAL_MS && distancePt < DOUBLE_TAP_RADIUS_PT;
    if (!isSecondTap) this.lastTap = { timeMs: timeStamp, pageX, pageY };
    return isSecondTap;
  }
}

export const TapContext = createContext(new TapTracker());
