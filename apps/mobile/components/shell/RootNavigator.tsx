import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useIsSetupComplete } from '../../hooks/auth/useIsSetupComplete.ts';
import { useBackgroundSync } from '../../hooks/sync/useBackgroundSync.ts';
import { useAuthState } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.action, background: colors.page },
};

export function RootNavigator(): ReactNode {
  const authState = useAuthState();
  const userSession = authState.status === 'signedIn' ? authState.userSession : null;
  const isSetupComplete = useIsSetupComplete(userSession);
  useBackgroundSync(userSession);

  const isSignedIn = userSession !== null;
  return (
    <SafeAreaProvider>
      <ThemeProvider value={NAVIGATION_THEME}>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSetupComplete} redirectTo={isSignedIn ? 'setup' : 'welcome'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn} redirectTo="welcome">
            <Stack.Screen name="setup" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn} redirectTo="setup">
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
