import { formatCount } from '@fettle/domain/common';
import {
  countSets,
  formatSessionDate,
  listExerciseLogs,
  type LoggedWorkout,
} from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { colors } from '../../theme.ts';
import { ConfirmDialog, IconButton } from '../ui/index.ts';

export function DeleteSessionButton({ session, setLogs }: LoggedWorkout): ReactNode {
  const { store } = useUserSession();
  const date = formatSessionDate(session.date, useToday());
  const [isConfirming, setIsConfirming] = useState(false);
  const { doneCount } = countSets(listExerciseLogs(session, setLogs, useCatalog()));
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete the workout of ${date}`}
        color={colors.mutedText}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this workout?"
          message={`${session.name} on ${date} and its ${formatCount(doneCount, 'set')} will be gone for good, and will no longer count towards your next loads.`}
          confirmLabel="Delete workout"
          isDestructive
          onConfirm={() => store.deleteRecord('trainingSessions', session)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
