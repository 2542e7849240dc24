import type { ReactNode } from 'react';
import { useAssessmentOverview } from '../../../hooks/assessment/useAssessmentOverview.ts';
import { DetailScreen } from '../../ui/index.ts';
import { StartTestButton } from '../StartTestButton.tsx';
import { WellnessCard } from '../WellnessCard.tsx';
import { ContributionsCard } from './ContributionsCard.tsx';
import { FormulaCard } from './FormulaCard.tsx';
import { LargestGainCard } from './LargestGainCard.tsx';
import { WellnessHistoryCard } from './WellnessHistoryCard.tsx';
import { ShareWellnessButton } from './ShareWellnessButton.tsx';

export function WellnessAgeScreen(): ReactNode {
  const overview = useAssessmentOverview();
  const { wellnessAge, domainScores, suggestion } = overview;

  if (wellnessAge === null) {
    const test = suggestion?.preferredTest;
    return (
      <DetailScreen title="Wellness age" footer={test && <StartTestButton test={test} />}>
        <WellnessCard overview={overview} />
        <FormulaCard />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title="Wellness age"
      footer={<ShareWellnessButton wellnessAge={wellnessAge} domainScores={domainScores} />}
    >
      <WellnessCard overview={overview} />
      <ContributionsCard wellnessAge={wellnessAge} domainScores={domainScores} />
      <LargestGainCard overview={overview} />
      <WellnessHistoryCard wellnessAge={wellnessAge} />
      <FormulaCard />
    </DetailScreen>
  );
}
