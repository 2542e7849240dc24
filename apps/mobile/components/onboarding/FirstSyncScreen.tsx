import type { ReactNode } from 'react';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { SignOutButton } from '../settings/SignOutButton.tsx';
import { Column, ErrorState, LoadingState, Logo, Screen } from '../ui/index.ts';

export function FirstSyncScreen(): ReactNode {
  const { syncClient } = useUserSession();
  const { hasFailed } = useSyncStatus();

  if (hasFailed) {
    return (
      <Screen footer={<SignOutButton />}>
        <Column flex={1} justify="center">
          <ErrorState
            title="We couldn’t load your account"
            message="Check your connection. Your data is safe, and we keep trying."
            onRetry={() => syncClient.runSync()}
          />
        </Column>
      </Screen>
    );
  }
  return (
    <Screen>
      <Column flex={1} align="center" justify="center">
        <Logo size={72} />
        <LoadingState label="Loading your account" />
      </Column>
    </Screen>
  );
}
