import {
  type ChallengeView,
  formatChallengePeriod,
  MAX_CHALLENGE_ENTRY_COUNT,
} from '@fettle/domain/social';
import { type ReactNode, useState } from 'react';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import type { OwnEntry } from '../../../hooks/social/useOwnEntries.ts';
import { colors } from '../../../theme.ts';
import { HexagonBadge, IconTile, ListCard, ListRow, PageTitle } from '../../ui/index.ts';
import { TestSummaryRow } from '../common/TestSummaryRow.tsx';
import { OwnEntriesSheet } from './OwnEntriesSheet.tsx';

function describeEntries(entries: OwnEntry[]): string {
  const sharedCount = entries.filter(({ shared }) => shared).length;
  return `${entries.length} of ${MAX_CHALLENGE_ENTRY_COUNT} used · ${sharedCount || 'none'} shared`;
}

interface ChallengeSummaryProps {
  challenge: ChallengeView;
  entries: OwnEntry[];
}

export function ChallengeSummary({ challenge, entries }: ChallengeSummaryProps): ReactNode {
  const timing = formatChallengePeriod(challenge, useCurrentInstant());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PageTitle
        title={challenge.name}
        description={`${challenge.groupName} · ${timing}`}
        trailing={<HexagonBadge icon="trophy" color={colors.amber} />}
      />
      <ListCard>
        <TestSummaryRow test={challenge} />
        {entries.length > 0 && (
          <ListRow
            title="Your entries"
            description={describeEntries(entries)}
            leading={<IconTile name="list" size={44} />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <OwnEntriesSheet challenge={challenge} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
