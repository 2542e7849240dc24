import { type AssessmentOverview, FITNESS_DOMAIN_LABELS } from '@fettle/domain/assessment';
import { formatCount, formatDate } from '@fettle/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { CheckUpController } from '../../../hooks/assessment/useCheckUp.ts';
import { colors } from '../../../theme.ts';
import { IconTile, ListCard, ListRow } from '../../ui/index.ts';
import { DomainIcon } from '../DomainIcon.tsx';
import { openTest } from '../navigation.ts';

interface NextStepsCardProps {
  overview: AssessmentOverview;
  checkUp: CheckUpController;
}

function SuggestionRow({ overview }: { overview: AssessmentOverview }): ReactNode {
  const { suggestion, testedCount, nextRetestOn } = overview;
  if (testedCount === 0) {
    return (
      <ListRow
        leading={<IconTile name="speedometer" />}
        title="No assessments yet — start with any test"
      />
    );
  }
  const test = suggestion?.preferredTest;
  if (!test) {
    return (
      <ListRow
        leading={<IconTile name="checkmark-circle" color={colors.green} />}
        title="You’re up to date"
        description={nextRetestOn && `Next retest from ${formatDate(nextRetestOn, 'd MMMM')}`}
      />
    );
  }
  const area = FITNESS_DOMAIN_LABELS[test.domain].toLowerCase();
  return (
    <ListRow
      leading={<DomainIcon domain={test.domain} />}
      title={suggestion.isRetestDue ? `Time to retest your ${area}` : `Test your ${area} next`}
      description={test.name}
      onPress={() => openTest(test.code)}
    />
  );
}

function describeCheckUp({ isStarted, pendingTests }: CheckUpController): {
  title: string;
  description: string;
} {
  if (!isStarted) {
    return { title: 'Full check-up', description: 'Every area in about 20 minutes' };
  }
  const [nextTest] = pendingTests;
  if (!nextTest) return { title: 'Check-up complete', description: 'See how you did' };
  return {
    title: 'Resume your check-up',
    description: `${formatCount(pendingTests.length, 'test')} left. Next: ${nextTest.name}`,
  };
}

export function NextStepsCard({ overview, checkUp }: NextStepsCardProps): ReactNode {
  const hasSuggestionRow = !checkUp.isStarted || overview.testedCount === 0;
  return (
    <ListCard>
      {hasSuggestionRow && <SuggestionRow overview={overview} />}
      <ListRow
        {...describeCheckUp(checkUp)}
        leading={<IconTile name="clipboard" color={colors.action} />}
        onPress={() => router.push('/check-up')}
      />
    </ListCard>
  );
}
