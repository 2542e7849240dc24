import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AuthContext } from './auth-context.ts';
import { AuthController } from './auth-controller.ts';
import { ServicesContext } from './services-context.ts';
import type { AppServices } from './services/app-services.ts';
import { ToastContext, ToastController } from './toast-context.ts';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [authController] = useState(() => new AuthController(services));
  const [toastController] = useState(() => new ToastController());

  useEffect(() => void authController.restoreSession(), [authController]);

  return (
    <ServicesContext value={services}>
      <AuthContext value={authController}>
        <ToastContext value={toastController}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ToastContext>
      </AuthContext>
    </ServicesContext>
  );
}
