import { createContext, use, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS_PT = 32;

/** Compares positions, not controls, because the first tap can replace the control under the finger. */
export class TapTracker {
  private lastTap = { timeMs: -Infinity, pageX: 0, pageY: 0, controlId: '' };

  /** A screen reader's activation has no position, so it is always accepted. */
  acceptTap(
    { timeStamp, nativeEvent: { pageX, pageY } }: GestureResponderEvent,
    controlId: string,
    isRepeatable: boolean,
  ): boolean {
    const distancePt = Math.hypot(pageX - this.lastTap.pageX, pageY - this.lastTap.pageY);
    const intervalMs = Math.abs(timeStamp - this.lastTap.timeMs);
    const isSecondTap = intervalMs < DOUBLE_TAP_INTERVAL_MS && distancePt < DOUBLE_TAP_RADIUS_PT;
    const isRepeat = isRepeatable && controlId === this.lastTap.controlId;
    if (isSecondTap && !isRepeat) return false;
    this.lastTap = { timeMs: timeStamp, pageX, pageY, controlId };
    return true;
  }
}

export const TapContext = createContext(new TapTracker());

/**
 * Returns a function that rejects the second tap of a double tap. With `isRepeatable` it accepts
 * that tap if the first one was on the same control.
 */
export function useTapFilter(isRepeatable = false): (event: GestureResponderEvent) => boolean {
  const tapTracker = use(TapContext);
  const controlId = useId();
  return (event) => tapTracker.acceptTap(event, controlId, isRepeatable);
}
