import { type AssessmentResult, isScoredResult } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { ResultSharing } from '../../social/ResultSharing.tsx';
import { Button, DetailScreen } from '../../ui/index.ts';
import { returnToHub } from '../navigation.ts';
import { AdviceCard } from './AdviceCard.tsx';
import { DeleteResultButton } from './DeleteResultButton.tsx';
import { EvidenceCard } from './EvidenceCard.tsx';
import { ProgressCard } from './ProgressCard.tsx';
import { ResultActions } from './ResultActions.tsx';
import { ScoreCard } from './ScoreCard.tsx';
import { UnscoredCard } from './UnscoredCard.tsx';
import { WellnessEffectCard } from './WellnessEffectCard.tsx';

export function ResultScreen({ result }: { result: AssessmentResult }): ReactNode {
  const isScored = isScoredResult(result);
  return (
    <DetailScreen
      title="Your result"
      headerAction={<Button label="Done" variant="text" size="small" onPress={returnToHub} />}
      footer={<ResultActions result={result} />}
    >
      {isScored ? <ScoreCard result={result} /> : <UnscoredCard result={result} />}
      <WellnessEffectCard result={result} />
      <ProgressCard result={result} />
      {isScored && <AdviceCard domain={result.domain} />}
      {isScored && <EvidenceCard result={result} />}
      <ResultSharing result={result} />
      <DeleteResultButton result={result} />
    </DetailScreen>
  );
}
