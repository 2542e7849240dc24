import { type ReactNode, useEffect, useId, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useToasts } from '../../providers/toast-context.ts';
import { colors, radii, spacing } from '../../theme.ts';
import { Button } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

/** Displays the current toast if this is the viewport that was mounted last. */
export function ToastViewport(): ReactNode {
  const toasts = useToasts();
  const viewportId = useId();
  const toast = useSyncExternalStore(toasts.subscribe, () => toasts.getToast(viewportId));
  useEffect(() => toasts.registerViewport(viewportId), [toasts, viewportId]);
  if (!toast) return null;

  const { message, isError, action } = toast;
  function runToastAction(): unknown {
    toasts.hideToast();
    return action?.onPress();
  }

  return (
    <Row style={[styles.toast, !action && styles.transparentToTouch]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? colors.red : colors.green}
      />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button label={action.label} variant="text" size="small" onPress={runToastAction} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 48,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
  transparentToTouch: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
});
