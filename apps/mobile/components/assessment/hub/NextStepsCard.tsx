import type { AssessmentOverview } from '@fettle/domain/assessment';
import { formatCount } from '@fettle/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { CheckUpController } from '../../../hooks/assessment/useCheckUp.ts';
import { colors } from '../../../theme.ts';
import { IconTile, ListCard, ListRow } from '../../ui/index.ts';
import { SuggestionRow } from '../SuggestionRow.tsx';

interface NextStepsCardProps {
  overview: AssessmentOverview;
  checkUp: CheckUpController;
}

function describeCheckUp(checkUp: CheckUpController): { title: string; description: string } {
  const pendingCount = checkUp.pendingTests.length;
  if (!checkUp.isStarted) {
    return { title: 'Full check-up', description: 'Every area in about 20 minutes' };
  }
  if (pendingCount === 0) return { title: 'Check-up complete', description: 'See how you did' };
  return {
    title: 'Resume your check-up',
    description: `${formatCount(pendingCount, 'test')} to go`,
  };
}

export function NextStepsCard({ overview, checkUp }: NextStepsCardProps): ReactNode {
  return (
    <ListCard>
      {!checkUp.isStarted && <SuggestionRow overview={overview} />}
      <ListRow
        {...describeCheckUp(checkUp)}
        leading={<IconTile name="clipboard" color={colors.action} />}
        onPress={() => router.navigate('/check-up')}
      />
    </ListCard>
  );
}
