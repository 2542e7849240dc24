import { formatRelativeDate, toLocalDate } from '@fettle/domain/common';
import { getMemberTrend, type MemberProgress } from '@fettle/domain/social';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../../hooks/useClock.ts';
import { Avatar, ListRow } from '../../ui/index.ts';
import { TrendPill } from './TrendPill.tsx';

interface MemberProgressRowProps {
  groupId: string;
  /** Has the newest result of each test. */
  member: MemberProgress;
}

export function MemberProgressRow({ groupId, member }: MemberProgressRowProps): ReactNode {
  const today = useToday();
  const { userId, displayName, results } = member;
  const date = results[0] && formatRelativeDate(toLocalDate(results[0].takenAt), today);
  return (
    <ListRow
      title={displayName}
      description={date}
      leading={<Avatar name={displayName} size={40} />}
      trailing={<TrendPill trend={getMemberTrend(results)} />}
      onPress={() => router.navigate(`/groups/${groupId}/progress/${userId}`)}
    />
  );
}
