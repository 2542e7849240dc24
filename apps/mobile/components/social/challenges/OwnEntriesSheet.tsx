import { formatTestValue } from '@fettle/domain/assessment';
import { formatTimestamp } from '@fettle/domain/common';
import type { ChallengeView } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useOwnEntries } from '../../../hooks/social/useChallenges.ts';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useToday } from '../../../hooks/useClock.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors } from '../../../theme.ts';
import { IconTile, ListCard, Sheet, Text } from '../../ui/index.ts';
import { StaleNotice } from '../common/QueryStates.tsx';
import { SharingSwitchRow } from '../common/SharingSwitchRow.tsx';

const VERIFIED_ICON = { name: 'shield-checkmark', color: colors.green } as const;
const MANUAL_ICON = { name: 'create', color: colors.mutedText } as const;

interface OwnEntriesSheetProps {
  challenge: ChallengeView;
  onClose: () => void;
}

export function OwnEntriesSheet({ challenge, onClose }: OwnEntriesSheetProps): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  const { runMutation } = useSocialMutations();
  const entries = useOwnEntries(challenge.id);
  return (
    <Sheet title="Your entries" onClose={onClose}>
      <StaleNotice query={entries} />
      <Text color={colors.mutedText}>
        Switch an entry on to share it with {challenge.groupName}. Your best shared entry sets your
        rank.
      </Text>
      <ListCard>
        {entries.data?.map((entry) => (
          <SharingSwitchRow
            key={entry.id}
            title={formatTestValue(challenge.testCode, entry.value, units)}
            description={`${entry.cameraVerified ? 'Camera verified' : 'Typed in'} · ${formatTimestamp(entry.submittedAt, today)}`}
            leading={<IconTile {...(entry.cameraVerified ? VERIFIED_ICON : MANUAL_ICON)} />}
            value={entry.shared}
            onChange={(shared) => runMutation((client) => client.setEntrySharing(entry, shared))}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
