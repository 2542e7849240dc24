import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

/** A second tap within this interval is accidental. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

interface TapGuardProps {
  contentKey: string;
  /** True if the first content replaces a button of the previous screen. */
  isActiveOnMount?: boolean;
  children: ReactNode;
}

/** Ignores taps just after `contentKey` changes, so a double tap cannot reach the new controls. */
export function TapGuard({ contentKey, isActiveOnMount, children }: TapGuardProps): ReactNode {
  const [settledKey, setSettledKey] = useState(isActiveOnMount ? null : contentKey);
  useEffect(() => {
    const timerId = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [contentKey]);
  // A change of `pointerEvents` on a collapsable view would remount its native children.
  return (
    <View
      collapsable={false}
      style={{ pointerEvents: settledKey === contentKey ? 'auto' : 'none' }}
    >
      {children}
    </View>
  );
}
