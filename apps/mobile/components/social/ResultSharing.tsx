import type { AssessmentResult } from '@fettle/domain/assessment';
import type { GroupView } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useGroups } from '../../hooks/social/useGroups.ts';
import { useResultSharing } from '../../hooks/social/useResultSharing.ts';
import { ListCard, SectionHeader } from '../ui/index.ts';
import { QueryFallback, StaleNotice } from './common/QueryStates.tsx';
import { SharingSwitchRow } from './common/SharingSwitchRow.tsx';
import { GroupIcon } from './groups/GroupIcon.tsx';

function SharingSection({
  resultId,
  groups,
}: {
  resultId: string;
  groups: GroupView[];
}): ReactNode {
  const { shares, shareResult, unshareResult } = useResultSharing(resultId);
  const sharedGroupIds = shares.data?.map(({ groupId }) => groupId);
  return (
    <>
      <SectionHeader
        title="Share with your trainer"
        hint={sharedGroupIds?.length === 0 ? 'Not shared' : undefined}
      />
      <StaleNotice query={shares} />
      {sharedGroupIds ? (
        <ListCard>
          {groups.map(({ id, name, isOwner, ownerName }) => (
            <SharingSwitchRow
              key={id}
              title={name}
              description={isOwner ? 'You run this group' : `Only ${ownerName} sees it`}
              leading={<GroupIcon name={name} />}
              value={sharedGroupIds.includes(id)}
              onChange={(isShared) => (isShared ? shareResult([id]) : unshareResult(id))}
            />
          ))}
        </ListCard>
      ) : (
        <QueryFallback query={shares} />
      )}
    </>
  );
}

/** One share switch for each of the member's groups. Renders nothing without groups. */
export function ResultSharing({ result }: { result: AssessmentResult }): ReactNode {
  const groups = useGroups().data ?? [];
  if (groups.length === 0) return null;
  return <SharingSection key={result.id} resultId={result.id} groups={groups} />;
}
