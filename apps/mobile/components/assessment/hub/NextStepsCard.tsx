import type { AssessmentOverview } from '@fettle/domain/assessment';
import { formatCount, formatDate } from '@fettle/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { CheckUpController } from '../../../hooks/assessment/useCheckUp.ts';
import { useCheckUpSummaries } from '../../../hooks/assessment/useCheckUpSummaries.ts';
import { colors } from '../../../theme.ts';
import { IconTile, ListCard, ListRow } from '../../ui/index.ts';
import { openCheckUpReport } from '../navigation.ts';
import { SuggestionRow } from '../SuggestionRow.tsx';

interface NextStepsCardProps {
  overview: AssessmentOverview;
  checkUp: CheckUpController;
}

function describeCheckUp(checkUp: CheckUpController): { title: string; description: string } {
  const pendingCount = checkUp.pendingTests.length;
  if (!checkUp.isStarted) {
    const description =
      pendingCount === checkUp.steps.length
        ? 'Every area in about 20 minutes'
        : 'The tests that suit you';
    return { title: 'Full check-up', description };
  }
  if (pendingCount === 0 && !checkUp.hasResults) {
    return { title: 'Your check-up', description: 'Nothing tested yet' };
  }
  if (pendingCount === 0) return { title: 'Check-up complete', description: 'See how you did' };
  return {
    title: 'Resume your check-up',
    description: `${formatCount(pendingCount, 'test')} to go`,
  };
}

export function NextStepsCard({ overview, checkUp }: NextStepsCardProps): ReactNode {
  const latestReport = useCheckUpSummaries().at(-1);
  return (
    <ListCard>
      {!checkUp.isStarted && <SuggestionRow overview={overview} />}
      <ListRow
        {...describeCheckUp(checkUp)}
        leading={<IconTile name="clipboard" color={colors.action} />}
        onPress={() => router.navigate('/check-up')}
      />
      {latestReport && !checkUp.isStarted && (
        <ListRow
          leading={<IconTile name="document-text" color={colors.blue} />}
          title="Your last check-up"
          description={formatDate(latestReport.lastResult.takenOn, 'd MMMM yyyy')}
          onPress={() => openCheckUpReport(latestReport.record.id)}
        />
      )}
    </ListCard>
  );
}
