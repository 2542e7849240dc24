import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the Android back action with `onBack`. With `undefined`, the default applies. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
