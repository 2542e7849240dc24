import {
  type AssessmentResult,
  FITNESS_DOMAIN_LABELS,
  isScoredResult,
  type ScoredResult,
} from '@fettle/domain/assessment';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type CheckUpController, useCheckUp } from '../../../hooks/assessment/useCheckUp.ts';
import { Button, IconButton, Row } from '../../ui/index.ts';
import { leaveCheckUp, returnToHub } from '../navigation.ts';
import { ResultShareSheet } from './ResultShareSheet.tsx';

function ContinueCheckUpButton({ checkUp }: { checkUp: CheckUpController }): ReactNode {
  const [nextTest] = checkUp.pendingTests;
  if (!nextTest) {
    return (
      <Button
        label="Finish check-up"
        flex={1}
        onPress={() => checkUp.endCheckUp().then(leaveCheckUp)}
      />
    );
  }
  return (
    <Button
      label={`Next: ${FITNESS_DOMAIN_LABELS[nextTest.domain]}`}
      flex={1}
      onPress={() => router.replace(`/tests/${nextTest.code}`)}
    />
  );
}

interface ShareResultButtonProps {
  result: ScoredResult;
  isIconOnly?: boolean;
}

function ShareResultButton({ result, isIconOnly }: ShareResultButtonProps): ReactNode {
  const [isSharing, setIsSharing] = useState(false);
  const buttonProps = {
    label: 'Share result',
    icon: 'share-outline',
    onPress: () => setIsSharing(true),
  } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} shape="square" size={56} />
      ) : (
        <Button {...buttonProps} />
      )}
      {isSharing && <ResultShareSheet result={result} onClose={() => setIsSharing(false)} />}
    </>
  );
}

/** Sharing is the main action, unless `result` is a step of the check-up in progress. */
export function ResultActions({ result }: { result: AssessmentResult }): ReactNode {
  const checkUp = useCheckUp();
  const isCheckUpStep = checkUp.steps.some(
    (step) => step.state === 'done' && step.result.id === result.id,
  );
  if (isCheckUpStep) {
    return (
      <Row>
        {isScoredResult(result) && <ShareResultButton result={result} isIconOnly />}
        <ContinueCheckUpButton checkUp={checkUp} />
      </Row>
    );
  }
  if (isScoredResult(result)) return <ShareResultButton result={result} />;
  return <Button label="See all areas" onPress={returnToHub} />;
}
