import {
  type AssessmentResult,
  FITNESS_DOMAIN_LABELS,
  type FitnessTest,
  isScoredResult,
} from '@fettle/domain/assessment';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useCheckUp } from '../../../hooks/assessment/useCheckUp.ts';
import { Button, IconButton, Row } from '../../ui/index.ts';
import { returnToHub } from '../navigation.ts';
import { ResultShareSheet } from './ResultShareSheet.tsx';

function ContinueCheckUpButton({ nextTest }: { nextTest: FitnessTest | undefined }): ReactNode {
  if (!nextTest) {
    return (
      <Button label="Finish check-up" flex={1} onPress={() => router.dismissTo('/check-up')} />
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

/** Sharing is the main action, unless `result` is a step of the check-up in progress. */
export function ResultActions({ result }: { result: AssessmentResult }): ReactNode {
  const { steps, pendingTests } = useCheckUp();
  const [isSharing, setIsSharing] = useState(false);
  const isCheckUpStep = steps.some((step) => step.state === 'done' && step.result.id === result.id);
  const isScored = isScoredResult(result);
  const shareProps = {
    label: 'Share result',
    icon: 'share-outline',
    onPress: () => setIsSharing(true),
  } as const;

  return (
    <Row>
      {isCheckUpStep && isScored && <IconButton {...shareProps} shape="square" size={56} />}
      {isCheckUpStep && <ContinueCheckUpButton nextTest={pendingTests[0]} />}
      {!isCheckUpStep && isScored && <Button {...shareProps} flex={1} />}
      {!isCheckUpStep && !isScored && (
        <Button label="See all areas" flex={1} onPress={returnToHub} />
      )}
      {isSharing && isScored && (
        <ResultShareSheet result={result} onClose={() => setIsSharing(false)} />
      )}
    </Row>
  );
}
