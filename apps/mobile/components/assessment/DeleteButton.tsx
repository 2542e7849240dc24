import { type ReactNode, useState } from 'react';
import { useToasts } from '../../providers/toast-context.ts';
import { Button, ConfirmDialog, navigateBack } from '../ui/index.ts';

interface DeleteButtonProps {
  noun: 'Result' | 'Report';
  /** Says what the deletion removes. */
  message: string;
  onDelete: () => Promise<unknown>;
}

/** Deletes the record that the screen shows, after a confirmation, and closes the screen. */
export function DeleteButton({ noun, message, onDelete }: DeleteButtonProps): ReactNode {
  const { showToast, showError } = useToasts();
  const [isConfirming, setIsConfirming] = useState(false);

  /** Closes the screen first, which would otherwise show its not-found state while it closes. */
  function deleteRecord(): void {
    navigateBack();
    onDelete().then(() => showToast({ message: `${noun} deleted` }), showError);
  }

  return (
    <>
      <Button
        label={`Delete ${noun.toLowerCase()}`}
        icon="trash-outline"
        variant="destructive"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${noun.toLowerCase()}?`}
          message={message}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteRecord}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
