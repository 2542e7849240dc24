import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '../../providers/toast-context.ts';
import { colors, radii, spacing } from '../../theme.ts';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { Column } from './Layout.tsx';
import { Notice } from './Notice.tsx';
import { Overlay } from './Overlay.tsx';
import { Text } from './Text.tsx';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A rejection is shown in the dialog, which then stays open. */
  onConfirm: () => unknown;
  /** Called on cancel, and after `onConfirm` has succeeded. */
  onClose: () => void;
}

/** A modal question, open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmAction(): Promise<void> {
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <Overlay type="dialog" label={title} onClose={onClose}>
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.content}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <Card
          gap={spacing.lg}
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Column gap={spacing.sm}>
            <Text variant="headline" role="heading">
              {title}
            </Text>
            <Text color={colors.mutedText}>{message}</Text>
          </Column>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <Column gap={spacing.sm}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              size="medium"
              onPress={confirmAction}
            />
            <Button label={cancelLabel} variant="secondary" size="medium" onPress={onClose} />
          </Column>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { padding: spacing.gutter, borderRadius: radii.xl },
});
