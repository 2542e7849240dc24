import type { ChallengeView } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useOwnEntries } from '../../../hooks/social/useOwnEntries.ts';
import { colors } from '../../../theme.ts';
import { EmptyState, ListCard, Sheet, Text } from '../../ui/index.ts';
import { StaleNotice } from '../common/QueryStates.tsx';
import { OwnEntryRow } from './OwnEntryRow.tsx';

interface OwnEntriesSheetProps {
  challenge: ChallengeView;
  onClose: () => void;
}

export function OwnEntriesSheet({ challenge, onClose }: OwnEntriesSheetProps): ReactNode {
  const { query, entries, setEntrySharing, deleteEntry } = useOwnEntries(challenge.id);
  return (
    <Sheet title="Your entries" onClose={onClose}>
      <StaleNotice query={query} />
      <Text color={colors.mutedText}>
        Switch an entry on to share it with {challenge.groupName}. Your best shared entry sets your
        rank.
      </Text>
      {entries.length === 0 ? (
        <EmptyState icon="list" title="No entries" message="Close this to see the challenge." />
      ) : (
        <ListCard>
          {entries.map((entry) => (
            <OwnEntryRow
              key={entry.id}
              entry={entry}
              testCode={challenge.testCode}
              onShare={(shared) => setEntrySharing(entry.id, shared)}
              onDelete={() => deleteEntry(entry.id)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
