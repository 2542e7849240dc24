import type { AssessmentResult } from '@fettle/domain/assessment';
import { type GroupView, isShareDefaultApplicable } from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useCurrentInstant } from '../../hooks/social/useCurrentInstant.ts';
import { useGroups } from '../../hooks/social/useGroups.ts';
import { useResultSharing } from '../../hooks/social/useResultSharing.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { Button, ListCard, SectionHeader } from '../ui/index.ts';
import { QueryFallback, StaleNotice } from './common/QueryStates.tsx';
import { SharingSwitchRow } from './common/SharingSwitchRow.tsx';
import { GroupIcon } from './groups/GroupIcon.tsx';

interface GroupSwitchesProps {
  groups: GroupView[];
  selectedIds: string[];
  onChange: (groupId: string, isSelected: boolean) => unknown;
}

function GroupSwitches({ groups, selectedIds, onChange }: GroupSwitchesProps): ReactNode {
  return (
    <ListCard>
      {groups.map((group) => (
        <SharingSwitchRow
          key={group.id}
          title={group.name}
          description={group.isOwner ? 'You run this group' : `Only ${group.ownerName} sees it`}
          leading={<GroupIcon name={group.name} />}
          value={selectedIds.includes(group.id)}
          onChange={(isSelected) => onChange(group.id, isSelected)}
        />
      ))}
    </ListCard>
  );
}

interface PresetSwitchesProps {
  groups: GroupView[];
  onConfirm: (groupIds: string[]) => Promise<void>;
}

/** Switches that start on, and have no effect until they are confirmed. */
function PresetSwitches({ groups, onConfirm }: PresetSwitchesProps): ReactNode {
  const [selectedIds, setSelectedIds] = useState(groups.map(({ id }) => id));

  function updateSelection(groupId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== groupId);
    setSelectedIds(isSelected ? [...otherIds, groupId] : otherIds);
  }

  return (
    <>
      <GroupSwitches groups={groups} selectedIds={selectedIds} onChange={updateSelection} />
      <Button
        label="Confirm and share"
        variant="secondary"
        size="medium"
        isDisabled={selectedIds.length === 0}
        onPress={() => onConfirm(selectedIds)}
      />
    </>
  );
}

function SharingSection({
  result,
  groups,
}: {
  result: AssessmentResult;
  groups: GroupView[];
}): ReactNode {
  const { sharesResultsByDefault } = useProfile();
  const currentTime = useCurrentInstant();
  const { shares, shareResult, unshareResult } = useResultSharing(result.id);
  const [isPreset, setIsPreset] = useState(
    sharesResultsByDefault && isShareDefaultApplicable(result.takenAt, currentTime),
  );
  const isPrivate = shares.data?.length === 0;

  async function confirmPreset(groupIds: string[]): Promise<void> {
    await shareResult(groupIds);
    setIsPreset(false);
  }

  function renderSwitches(): ReactNode {
    if (!shares.data) return <QueryFallback query={shares} />;
    if (isPreset && isPrivate) return <PresetSwitches groups={groups} onConfirm={confirmPreset} />;
    return (
      <GroupSwitches
        groups={groups}
        selectedIds={shares.data.map(({ groupId }) => groupId)}
        onChange={(groupId, isShared) =>
          isShared ? shareResult([groupId]) : unshareResult(groupId)
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="Share with your trainer" hint={isPrivate ? 'Not shared' : undefined} />
      <StaleNotice query={shares} />
      {renderSwitches()}
    </>
  );
}

/** One share switch for each of the user's groups. Renders nothing for a user without groups. */
export function ResultSharing({ result }: { result: AssessmentResult }): ReactNode {
  const groups = useGroups().data ?? [];
  if (groups.length === 0) return null;
  return <SharingSection key={result.id} result={result} groups={groups} />;
}
