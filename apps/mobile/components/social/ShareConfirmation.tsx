import { type GroupView, isShareDefaultApplicable } from '@fettle/domain/social';
import { usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useCurrentInstant } from '../../hooks/social/useCurrentInstant.ts';
import { useGroups } from '../../hooks/social/useGroups.ts';
import { useResultSharing } from '../../hooks/social/useResultSharing.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { ConfirmDialog } from '../ui/index.ts';

interface ExitDialogProps {
  resultId: string;
  isResultDeleted: boolean;
  groups: GroupView[];
}

function ExitDialog({ resultId, isResultDeleted, groups }: ExitDialogProps): ReactNode {
  const { shares, shareResult } = useResultSharing(resultId);
  const [isAnswered, setIsAnswered] = useState(false);
  const [blockedAction, setBlockedAction] = useState<{ repeat: () => void } | null>(null);
  const needsAnswer = !shares.data?.length && !isAnswered && !isResultDeleted;
  const disablePrevention = usePreventRemove(needsAnswer, setBlockedAction);

  function repeatBlockedAction(): void {
    disablePrevention();
    blockedAction?.repeat();
  }

  function closeDialog(): void {
    setIsAnswered(true);
    repeatBlockedAction();
  }

  // Deleting a result closes its screen first, which is blocked like any other exit.
  const repeatAfterDeletion = useEffectEvent(repeatBlockedAction);
  useEffect(() => {
    if (isResultDeleted && blockedAction) repeatAfterDeletion();
  }, [isResultDeleted, blockedAction]);

  if (!blockedAction || isAnswered || isResultDeleted) return null;
  const recipients = groups.map(({ name, ownerName }) => `${ownerName} (${name})`).join(', ');
  return (
    <ConfirmDialog
      title={groups.length === 1 ? 'Share with your trainer?' : 'Share with your trainers?'}
      message={`Only ${recipients} will see this result. You can also choose later, on the result’s page.`}
      confirmLabel="Confirm and share"
      cancelLabel="Keep private"
      onConfirm={() => shareResult(groups.map(({ id }) => id))}
      onClose={closeDialog}
    />
  );
}

/** With "Share test results" on, asks to share a new result when the member leaves its screen. */
export function ShareConfirmation({ resultId }: { resultId: string }): ReactNode {
  const result = useRecords('assessmentResults').find(({ id }) => id === resultId);
  const { sharesResultsByDefault } = useProfile();
  const currentTime = useCurrentInstant();
  // Read once, because the member can stay on the screen after the result stops being new.
  const [isNewResult] = useState(result && isShareDefaultApplicable(result.takenAt, currentTime));
  const groups = useGroups().data?.filter(({ isOwner }) => !isOwner) ?? [];

  if (!sharesResultsByDefault || !isNewResult || groups.length === 0) return null;
  return <ExitDialog resultId={resultId} isResultDeleted={!result} groups={groups} />;
}
