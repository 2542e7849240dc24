import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ConflictResolution } from '../../components/shell/ConflictResolution.tsx';
import { NavigationSync } from '../../components/shell/NavigationSync.tsx';
import { SocialBackgroundTasks } from '../../components/social/SocialBackgroundTasks.tsx';
import { ServerStateProvider } from '../../providers/ServerStateProvider.tsx';
import { UserSessionProvider } from '../../providers/UserSessionProvider.tsx';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  return (
    <UserSessionProvider>
      <ServerStateProvider>
        <NavigationSync />
        <ConflictResolution />
        <SocialBackgroundTasks />
        <Stack screenOptions={{ headerShown: false }} />
      </ServerStateProvider>
    </UserSessionProvider>
  );
}
