import { PlatformPressable } from 'expo-router/react-navigation';
import type { ComponentProps, ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useTapFilter } from '../../providers/tap-context.ts';

/** The tab bar takes the position of a footer button when that button closes its screen. */
export function TabButton({
  onPress,
  ...props
}: ComponentProps<typeof PlatformPressable>): ReactNode {
  const acceptTap = useTapFilter();
  return (
    <PlatformPressable
      {...props}
      onPress={(event) => {
        if (acceptTap(event as GestureResponderEvent)) onPress?.(event);
      }}
    />
  );
}
