import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AuthContext } from './auth-context.ts';
import { AuthController } from './auth-controller.ts';
import { ServicesContext } from './services-context.ts';
import type { AppServices } from './services/app-services.ts';
import { TapContext, TapTracker } from './tap-context.ts';
import { ToastContext, ToastController } from './toast-context.ts';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [authController] = useState(() => new AuthController(services));
  const [toastController] = useState(() => new ToastController());
  const [tapTracker] = useState(() => new TapTracker());

  useEffect(() => void authController.restoreSession(), [authController]);

  return (
    <ServicesContext value={services}>
      <AuthContext value={authController}>
        <ToastContext value={toastController}>
          <TapContext value={tapTracker}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </TapContext>
        </ToastContext>
      </AuthContext>
    </ServicesContext>
  );
}
