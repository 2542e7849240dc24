import type { Profile } from '@fettle/domain/profile';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useIsSetupComplete } from '../../hooks/auth/useIsSetupComplete.ts';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useLocalValue } from '../../hooks/useLocalValue.ts';
import { saveBodyWeight } from '../../hooks/weight/weight-store.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { FirstSyncScreen } from './FirstSyncScreen.tsx';
import { OnboardingScreen } from './OnboardingScreen.tsx';
import { PasskeyOfferScreen } from './PasskeyOfferScreen.tsx';

const WAS_PASSKEY_OFFERED = { key: 'was-passkey-offered', defaultValue: false };

/** Waits for the first sync, which determines whether the account needs onboarding. */
export function SetupFlow(): ReactNode {
  const userSession = useUserSession();
  const { lastSyncedAt } = useSyncStatus();
  const isSetupComplete = useIsSetupComplete(userSession);
  const today = useToday();
  const { passkeys } = useServices();
  const [wasPasskeyOffered, setWasPasskeyOffered] = useLocalValue(WAS_PASSKEY_OFFERED);
  const [destination, setDestination] = useState('/');

  async function saveProfile(profile: Profile): Promise<void> {
    setDestination('/assess');
    await userSession.store.updateProfile(profile);
    await saveBodyWeight(userSession.store, today, profile.weightKg);
  }

  if (isSetupComplete) return <Redirect href={destination} />;
  if (lastSyncedAt === null) return <FirstSyncScreen />;
  if (passkeys.isSupported() && !wasPasskeyOffered) {
    return <PasskeyOfferScreen onDone={() => setWasPasskeyOffered(true)} />;
  }
  return <OnboardingScreen onComplete={saveProfile} />;
}
