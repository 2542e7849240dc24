import type { ReactNode } from 'react';
import { getTargetId, type QueuedResult } from '../../../api/result-queue.ts';
import { useResultQueue } from '../../../hooks/social/useResultQueue.ts';
import { Notice } from '../../ui/index.ts';
import { DismissibleNotice } from './DismissibleNotice.tsx';

function describeRejection({ label, rejection, assessmentResult }: QueuedResult): string {
  const message = `${label}. ${rejection}`;
  return assessmentResult ? `${message} We’ve saved it with your results in Assess.` : message;
}

/** Lists the unsent results, or only those of the duel or challenge `targetId`. */
export function QueuedResultNotices({ targetId }: { targetId?: string }): ReactNode {
  const { pendingResults, rejectedResults, dismissResult } = useResultQueue();

  function matchesTarget(result: QueuedResult): boolean {
    return targetId === undefined || getTargetId(result) === targetId;
  }

  return (
    <>
      {pendingResults.filter(matchesTarget).map(({ id, label }) => (
        <Notice
          key={id}
          icon="cloud-upload"
          title="Saved on this phone"
          message={`${label}, waiting to be sent.`}
        />
      ))}
      {rejectedResults.filter(matchesTarget).map((result) => (
        <DismissibleNotice
          key={result.id}
          title="Your result didn’t count"
          message={describeRejection(result)}
          onDismiss={() => dismissResult(result.id)}
        />
      ))}
    </>
  );
}
