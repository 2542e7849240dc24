import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const GUARD_DURATION_MS = 400;

interface TapGuardProps {
  contentKey: string;
  children: ReactNode;
}

/** Ignores taps just after `contentKey` changes, so a double tap cannot reach the new controls. */
export function TapGuard({ contentKey, children }: TapGuardProps): ReactNode {
  const [settledKey, setSettledKey] = useState(contentKey);
  useEffect(() => {
    const timerId = setTimeout(() => setSettledKey(contentKey), GUARD_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [contentKey]);
  return (
    <View style={{ pointerEvents: settledKey === contentKey ? 'auto' : 'none' }}>{children}</View>
  );
}
