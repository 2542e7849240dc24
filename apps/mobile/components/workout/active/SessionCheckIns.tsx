import { CHECK_IN_EFFECTS } from '@fettle/domain/planning';
import type { CheckIn } from '@fettle/domain/training-records';
import { type ReactNode, useState } from 'react';
import { CheckInChips } from '../../planning/CheckInChips.tsx';
import { ConfirmDialog } from '../../ui/index.ts';

interface SessionCheckInsProps {
  applied: readonly CheckIn[];
  onApply: (checkIns: CheckIn[]) => Promise<void>;
}

/** A check-in cannot be removed from a started session, so a tap asks first. */
export function SessionCheckIns({ applied, onApply }: SessionCheckInsProps): ReactNode {
  const [pendingCheckIn, setPendingCheckIn] = useState<CheckIn | null>(null);
  return (
    <>
      <CheckInChips checkIns={applied} onToggle={setPendingCheckIn} />
      {pendingCheckIn && !applied.includes(pendingCheckIn) && (
        <ConfirmDialog
          title="Adjust the rest of this workout?"
          message={`${CHECK_IN_EFFECTS[pendingCheckIn]} The sets you’ve logged stay as they are.`}
          confirmLabel="Adjust"
          onConfirm={() => onApply([pendingCheckIn])}
          onClose={() => setPendingCheckIn(null)}
        />
      )}
    </>
  );
}
