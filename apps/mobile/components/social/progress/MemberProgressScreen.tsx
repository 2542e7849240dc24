import { formatCount } from '@fettle/domain/common';
import { groupResultsByTest, type MemberProgress } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { Avatar, DetailScreen, EmptyState, PageTitle } from '../../ui/index.ts';
import { ScoreDisclaimer } from './ScoreDisclaimer.tsx';
import { TestTrendCard } from './TestTrendCard.tsx';

export function MemberProgressScreen({ member }: { member: MemberProgress }): ReactNode {
  const { displayName, results } = member;
  return (
    <DetailScreen title="Shared progress">
      <PageTitle
        title={displayName}
        description={`${formatCount(results.length, 'result')} · six-month trends`}
        trailing={<Avatar name={displayName} size={56} />}
      />
      {groupResultsByTest(results).map((testResults) => (
        <TestTrendCard key={testResults[0]?.resultId} results={testResults} />
      ))}
      {results.length === 0 && (
        <EmptyState
          icon="trending-up"
          color={colors.green}
          title="Nothing shared"
          message="They can share a result with a switch on its page."
        />
      )}
      <ScoreDisclaimer />
    </DetailScreen>
  );
}
