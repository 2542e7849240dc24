import { formatTimedValues } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import type { TimedEntry } from '../../../hooks/assessment/useTimedEntry.ts';
import { ConfirmDialog, Notice } from '../../ui/index.ts';

export function UnrecordedTimeNotice({
  timedEntry: { unrecordedTime, acceptValues },
}: {
  timedEntry: TimedEntry;
}): ReactNode {
  if (unrecordedTime === null) return null;
  if (unrecordedTime.type === 'timeout') {
    return <Notice tone="warning" icon="stopwatch" message={unrecordedTime.message} />;
  }
  const { timedValues, enteredValues } = unrecordedTime;
  const newTime = formatTimedValues(timedValues);
  const enteredTime = formatTimedValues(enteredValues);
  return (
    <ConfirmDialog
      title={`Use ${newTime} instead?`}
      message={`It would replace the ${enteredTime} that you already have.`}
      confirmLabel={`Use ${newTime}`}
      cancelLabel={`Keep ${enteredTime}`}
      onConfirm={() => acceptValues(timedValues)}
      onClose={() => acceptValues({})}
    />
  );
}
