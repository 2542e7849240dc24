import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 740;

/** True when the active workout needs its compact layout to keep the set form in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
