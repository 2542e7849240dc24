import type { Person } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { colors } from '../../../theme.ts';
import { ConfirmDialog, IconButton } from '../../ui/index.ts';

interface RemovePersonButtonProps {
  person: Person;
  /** The consequences, shown in the confirmation dialog. */
  warning: string;
  onRemove: () => Promise<unknown>;
}

export function RemovePersonButton({
  person,
  warning,
  onRemove,
}: RemovePersonButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="person-remove-outline"
        label={`Remove ${person.displayName}`}
        color={colors.mutedText}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${person.displayName}?`}
          message={warning}
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
