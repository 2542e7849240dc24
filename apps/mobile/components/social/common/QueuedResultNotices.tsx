import type { ReactNode } from 'react';
import { getTargetId, type QueuedResult } from '../../../api/result-queue.ts';
import { useResultQueue } from '../../../hooks/social/useResultQueue.ts';
import { Column, IconButton, Notice, Row } from '../../ui/index.ts';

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
      {rejectedResults.filter(matchesTarget).map(({ id, label, rejection }) => (
        <Row key={id}>
          <Column flex={1}>
            <Notice
              tone="error"
              title="Your result didn’t count"
              message={`${label}. ${rejection}`}
            />
          </Column>
          <IconButton
            icon="close"
            label="Dismiss"
            shape="circle"
            onPress={() => dismissResult(id)}
          />
        </Row>
      ))}
    </>
  );
}
