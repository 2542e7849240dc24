import { createContext, use, useSyncExternalStore } from 'react';
import type { AuthController, AuthState } from './auth-controller.ts';
import type { UserSession } from './user-session.ts';

export const AuthContext = createContext<AuthController | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);

export function useAuthController(): AuthController {
  const controller = use(AuthContext);
  if (!controller) throw new Error('useAuthController requires an AuthContext ancestor');
  return controller;
}

export function useAuthState(): AuthState {
  const controller = useAuthController();
  return useSyncExternalStore(controller.subscribe, () => controller.getState());
}

export function useUserSession(): UserSession {
  const userSession = use(UserSessionContext);
  if (!userSession) throw new Error('useUserSession requires a UserSessionProvider ancestor');
  return userSession;
}
