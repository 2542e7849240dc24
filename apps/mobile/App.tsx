import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { LaunchGate } from './components/shell/LaunchGate.tsx';
import { AppProviders } from './providers/AppProviders.tsx';
import type { AppServices } from './providers/services/app-services.ts';

const ROUTES = require.context('./app');
const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

interface AppProps {
  services: AppServices;
  /** Called when the first screen has been rendered. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      {(areFontsLoaded || fontError) && (
        <LaunchGate onReady={onReady}>
          <ExpoRoot context={ROUTES} />
        </LaunchGate>
      )}
    </AppProviders>
  );
}
