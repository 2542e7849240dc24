import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../ui/index.ts';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

interface UnsavedChangesGuard {
  /** Render this inside the screen. */
  discardDialog: ReactNode;
  /** Calls `navigate` without the confirmation. Use it after saving. */
  leaveScreen: (navigate: () => void) => void;
}

/** Asks for confirmation before the screen is closed while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedAction, setBlockedAction] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeaving, setBlockedAction);

  function leaveScreen(navigate: () => void): void {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  }

  const discardDialog = blockedAction && (
    <DiscardDialog
      onDiscard={() => leaveScreen(blockedAction.repeat)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen };
}
