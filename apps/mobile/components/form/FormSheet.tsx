import { type ComponentProps, type ReactNode, useState } from 'react';
import { DiscardDialog } from './unsaved-changes.tsx';
import { Sheet } from '../ui/index.ts';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  hasUnsavedChanges: () => boolean;
}

/** A sheet that asks for confirmation before it closes with unsaved changes. */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  children,
  ...props
}: FormSheetProps): ReactNode {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges()) setIsDiscardOpen(true);
    else onClose();
  }

  return (
    <Sheet {...props} onClose={requestClose}>
      {children}
      {isDiscardOpen && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscardOpen(false)} />
      )}
    </Sheet>
  );
}
