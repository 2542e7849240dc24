import type { AssessmentResult } from '@fettle/domain/assessment';
import type { GroupView } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useGroups } from '../../hooks/social/useGroups.ts';
import { useResultSharing } from '../../hooks/social/useResultSharing.ts';
import { ListCard, SectionHeader } from '../ui/index.ts';
import { QueryFallback, StaleNotice } from './common/QueryStates.tsx';
import { SharingSwitchRow } from './common/SharingSwitchRow.tsx';
import { GroupIcon } from './groups/GroupIcon.tsx';

function GroupSwitches({
  result,
  groups,
}: {
  result: AssessmentResult;
  groups: GroupView[];
}): ReactNode {
  const { shares, setSharing } = useResultSharing(result, groups);
  if (!shares.data) return <QueryFallback query={shares} />;

  const sharedGroupIds = shares.data.map(({ groupId }) => groupId);
  return (
    <>
      <StaleNotice query={shares} />
      <ListCard>
        {groups.map((group) => (
          <SharingSwitchRow
            key={group.id}
            title={group.name}
            description={group.isOwner ? 'You run this group' : `Only ${group.ownerName} sees it`}
            leading={<GroupIcon name={group.name} />}
            value={sharedGroupIds.includes(group.id)}
            onChange={(isShared) => setSharing(group.id, isShared)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** One share switch for each of the user's groups. Renders nothing for a user without groups. */
export function ResultSharing({ result }: { result: AssessmentResult }): ReactNode {
  const groups = useGroups().data ?? [];
  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeader title="Share with your trainer" />
      <GroupSwitches key={result.id} result={result} groups={groups} />
    </>
  );
}
