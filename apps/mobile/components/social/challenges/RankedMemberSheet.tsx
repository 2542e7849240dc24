import { formatTestValue } from '@fettle/domain/assessment';
import type { ChallengeView, RankingRow } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { useSocialMutations } from '../../../hooks/social/useSocialMutations.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { type PersonAction, PersonSheet } from '../people/PersonSheet.tsx';

interface RankedMemberSheetProps {
  challenge: ChallengeView;
  /** The row as it was tapped. A refetched row can hold the member's next entry. */
  row: RankingRow;
  onClose: () => void;
}

export function RankedMemberSheet({ challenge, row, onClose }: RankedMemberSheetProps): ReactNode {
  const { runMutation } = useSocialMutations();
  const isOwner = challenge.groupOwnerId === useUserSession().account.id;
  const value = formatTestValue(challenge.testCode, row.value, useProfile().units);
  const entryKey = { challengeId: challenge.id, userId: row.userId, id: row.entryId };
  const removal: PersonAction = {
    title: 'Remove this entry',
    description: `${value} · ${row.cameraVerified ? 'camera verified' : 'typed in'}`,
    icon: 'trash',
    dialog: {
      title: `Remove ${value}?`,
      message: `We’ll tell ${row.displayName}. Their next best shared entry, if they have one, sets their rank.`,
      confirmLabel: 'Remove',
    },
    onConfirm: () => runMutation((client) => client.deleteEntry(entryKey)),
  };
  return <PersonSheet person={row} actions={isOwner ? [removal] : []} onClose={onClose} />;
}
