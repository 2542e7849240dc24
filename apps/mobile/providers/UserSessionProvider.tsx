import type { ReactNode } from 'react';
import { useAuthState, UserSessionContext } from './auth-context.ts';

/** Renders `children` only while a user is signed in. */
export function UserSessionProvider({ children }: { children: ReactNode }): ReactNode {
  const authState = useAuthState();
  if (authState.status !== 'signedIn') return null;
  return <UserSessionContext value={authState.userSession}>{children}</UserSessionContext>;
}
