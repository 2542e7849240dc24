import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { FailureScreen } from '../components/shell/FailureScreen.tsx';

export { RootNavigator as default } from '../components/shell/RootNavigator.tsx';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      message="This screen ran into a problem. Everything you logged is safe."
      onRetry={retry}
    />
  );
}
