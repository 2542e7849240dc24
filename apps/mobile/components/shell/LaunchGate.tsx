import { type ReactNode, useEffect } from 'react';
import { useAuthController, useAuthState } from '../../providers/auth-context.ts';
import { FailureScreen } from './FailureScreen.tsx';

interface LaunchGateProps {
  onReady?: () => void;
  children: ReactNode;
}

/** Renders `children` and calls `onReady` once the stored session has been read. */
export function LaunchGate({ onReady, children }: LaunchGateProps): ReactNode {
  const authController = useAuthController();
  const { status } = useAuthState();
  const isReady = status !== 'loading';

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (status === 'unreadable') {
    return (
      <FailureScreen
        message="Fettle couldn’t open its data on this phone. Nothing has been deleted."
        onRetry={() => authController.restoreSession()}
      />
    );
  }
  return isReady ? children : null;
}
