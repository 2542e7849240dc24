import type { ReactNode } from 'react';
import { Button, Row } from '../ui/index.ts';
import { SubmitButton } from './SubmitButton.tsx';

interface SheetActionsProps {
  submitLabel?: string;
  /** Adds a Delete button. */
  onDelete?: () => unknown;
}

export function SheetActions({ submitLabel = 'Save', onDelete }: SheetActionsProps): ReactNode {
  return (
    <Row>
      {onDelete && <Button label="Delete" variant="destructive" flex={1} onPress={onDelete} />}
      <SubmitButton label={submitLabel} flex={2} />
    </Row>
  );
}
