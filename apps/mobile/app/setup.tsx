import type { ReactNode } from 'react';
import { SetupFlow } from '../components/onboarding/SetupFlow.tsx';
import { UserSessionProvider } from '../providers/UserSessionProvider.tsx';

export default function SetupRoute(): ReactNode {
  return (
    <UserSessionProvider>
      <SetupFlow />
    </UserSessionProvider>
  );
}
