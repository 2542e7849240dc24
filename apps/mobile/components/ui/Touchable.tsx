import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.ts';
import { useTapFilter } from '../../providers/tap-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { MIN_TOUCH_SIZE } from '../../theme.ts';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children' | 'disabled'
> {
  /** While a returned promise is pending, taps are ignored. A rejection is shown as a toast. */
  onPress: () => unknown;
  isDisabled?: boolean;
  /** Accepts a rapid series of taps, as a stepper needs. */
  isRepeatable?: boolean;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The base of every tappable control: minimum height, feedback and double-tap protection. */
export function Touchable({
  onPress,
  isDisabled,
  isRepeatable,
  style,
  ...props
}: TouchableProps): ReactNode {
  const { runAction } = useAsyncAction(onPress);
  const { hideError } = useToasts();
  const acceptTap = useTapFilter(isRepeatable);

  function handlePress(event: GestureResponderEvent): void {
    if (!acceptTap(event)) return;
    hideError();
    void selectionAsync();
    runAction();
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
