import { createContext, type ReactNode, use, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const IsInsideModalContext = createContext(false);

interface OverlayProps {
  type: 'sheet' | 'dialog';
  /** The accessible name. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Displays `children` above everything else while it is mounted. */
export function Overlay({ type, label, onClose, children }: OverlayProps): ReactNode {
  const isInsideModal = use(IsInsideModalContext);
  useEffect(() => Keyboard.dismiss(), []);

  // On iOS, only the outermost sheet is a `Modal`. UIKit does not present one beside another, and
  // leaves the outer one on screen if two nested ones are unmounted together.
  if (Platform.OS === 'ios' && (type === 'dialog' || isInsideModal)) {
    return (
      <FullWindowOverlay>
        <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      // An opaque modal detaches the navigator on iOS, which then defers its transitions.
      transparent
      animationType={type === 'sheet' ? 'slide' : 'fade'}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
