import {
  type AssessmentResult,
  describeAsymmetry,
  findResultPrompt,
  hasKnownDomain,
  isKnownTest,
  isScoredResult,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAssessmentOverview } from '../../../hooks/assessment/useAssessmentOverview.ts';
import { useCheckUp } from '../../../hooks/assessment/useCheckUp.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { Button, DetailScreen, ListCard, Notice } from '../../ui/index.ts';
import { returnToHub } from '../navigation.ts';
import { PregnancyNote } from '../PregnancyNote.tsx';
import { RiskPromptCard } from '../RiskPromptCard.tsx';
import { SuggestionRow } from '../SuggestionRow.tsx';
import { AdviceCard } from './AdviceCard.tsx';
import { DeleteResultButton } from './DeleteResultButton.tsx';
import { EvidenceCard } from './EvidenceCard.tsx';
import { ProgressCard } from './ProgressCard.tsx';
import { ResultActions } from './ResultActions.tsx';
import { ScoreCard } from './ScoreCard.tsx';
import { UnknownResultScreen } from './UnknownResultScreen.tsx';
import { UnscoredCard } from './UnscoredCard.tsx';
import { WellnessEffectCard } from './WellnessEffectCard.tsx';

function SuggestionCard(): ReactNode {
  const overview = useAssessmentOverview();
  if (useCheckUp().isStarted) return null;
  return (
    <ListCard>
      <SuggestionRow overview={overview} />
    </ListCard>
  );
}

interface ResultScreenProps {
  result: AssessmentResult;
  /** The controls that share `result` with a trainer. */
  sharing: ReactNode;
}

export function ResultScreen({ result, sharing }: ResultScreenProps): ReactNode {
  const { units } = useProfile();
  if (!isKnownTest(result.testCode, result.variant) || !hasKnownDomain(result)) {
    return <UnknownResultScreen result={result} />;
  }
  const isScored = isScoredResult(result);
  // What to do about a risk prompt matters more than the wellness age, so it comes first.
  const hasPrompt = findResultPrompt(result) !== null;
  const asymmetry = describeAsymmetry(result, units);
  return (
    <DetailScreen
      title="Your result"
      headerAction={<Button label="Done" variant="text" size="small" onPress={returnToHub} />}
      footer={<ResultActions result={result} />}
    >
      {isScored ? <ScoreCard result={result} /> : <UnscoredCard result={result} />}
      {isScored && <PregnancyNote results={[result]} />}
      <RiskPromptCard results={[result]} />
      {asymmetry !== null && (
        <Notice icon="swap-horizontal" title="Your two sides differ" message={asymmetry} />
      )}
      {!hasPrompt && <WellnessEffectCard result={result} />}
      <ProgressCard result={result} />
      {isScored && <AdviceCard result={result} />}
      {hasPrompt && <WellnessEffectCard result={result} />}
      <SuggestionCard />
      {isScored && <EvidenceCard result={result} />}
      {sharing}
      <DeleteResultButton result={result} />
    </DetailScreen>
  );
}
