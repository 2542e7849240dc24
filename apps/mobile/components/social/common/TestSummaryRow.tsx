import { formatTestName, getTestProtocol } from '@fettle/domain/assessment';
import type { CompetitionTest } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { getTestClipCode } from '../../media/clips.ts';
import { Poster } from '../../media/Poster.tsx';
import { ListRow } from '../../ui/index.ts';

export function TestPoster({ test }: { test: CompetitionTest }): ReactNode {
  return <Poster clipCode={getTestClipCode(test.testCode, test.variant)} size={44} />;
}

export function TestSummaryRow({
  test,
  onPress,
}: {
  test: CompetitionTest;
  onPress?: () => void;
}): ReactNode {
  return (
    <ListRow
      title={formatTestName(test.testCode, test.variant)}
      description={getTestProtocol(test.testCode, test.variant).summary}
      leading={<TestPoster test={test} />}
      onPress={onPress}
    />
  );
}
