import type { Profile } from '@fettle/domain/profile';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useIsSetupComplete } from '../../hooks/auth/useIsSetupComplete.ts';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useLocalValue } from '../../hooks/useLocalValue.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { FailureScreen } from '../shell/FailureScreen.tsx';
import { Column, LoadingState, Logo, Screen } from '../ui/index.ts';
import { OnboardingScreen } from './OnboardingScreen.tsx';
import { PasskeyOfferScreen } from './PasskeyOfferScreen.tsx';

const WAS_PASSKEY_OFFERED = { key: 'was-passkey-offered', defaultValue: false };

/** Waits for the first sync, which determines whether the account needs onboarding. */
export function SetupFlow(): ReactNode {
  const userSession = useUserSession();
  const { lastSyncedAt, phase } = useSyncStatus();
  const isSetupComplete = useIsSetupComplete(userSession);
  const { passkeys } = useServices();
  const [wasPasskeyOffered, setWasPasskeyOffered] = useLocalValue(WAS_PASSKEY_OFFERED);
  const [destination, setDestination] = useState('/');

  function saveProfile(profile: Profile): Promise<void> {
    setDestination('/assess');
    return userSession.store.updateProfile(profile);
  }

  if (isSetupComplete) return <Redirect href={destination} />;
  if (lastSyncedAt !== null) {
    if (wasPasskeyOffered || !passkeys.isSupported())
      return <OnboardingScreen onComplete={saveProfile} />;
    return <PasskeyOfferScreen onDone={() => setWasPasskeyOffered(true)} />;
  }
  if (phase === 'failed') {
    return (
      <FailureScreen
        message="We couldn’t load your account. Check your connection."
        onRetry={() => userSession.syncClient.runSync()}
      />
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
