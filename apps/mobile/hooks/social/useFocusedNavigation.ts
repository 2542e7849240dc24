import { useNavigation } from 'expo-router';

/**
 * Returns a function that calls `navigate` only while this screen is focused. The user can leave
 * during a request, and navigating afterwards would replace another screen.
 */
export function useFocusedNavigation(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
