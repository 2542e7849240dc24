import { type BodyEstimates, isBodyScanAllowed } from '@fettle/domain/body-scan';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors } from '../../theme.ts';
import { CameraSession } from '../camera/CameraSession.tsx';
import { CenteredMessage } from '../camera/CenteredMessage.tsx';
import { Button, DetailScreen } from '../ui/index.ts';
import { ScanCamera } from './ScanCamera.tsx';
import { ScanGuide } from './ScanGuide.tsx';
import { ScanReview } from './ScanReview.tsx';

type Step =
  | { name: 'guide' | 'camera' | 'implausible' }
  | { name: 'review'; estimates: BodyEstimates };

const TAPE_ALTERNATIVE = {
  label: 'Measure with a tape instead',
  onPress: () => router.replace('/tests/waistToHeightRatio'),
};

export function NewScanScreen(): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'guide' });
  if (!isBodyScanAllowed(useProfile())) return <Redirect href="/body-scan" />;

  function showGuide(): void {
    setStep({ name: 'guide' });
  }

  function showEstimates(estimates: BodyEstimates | null): void {
    setStep(estimates ? { name: 'review', estimates } : { name: 'implausible' });
  }

  switch (step.name) {
    case 'guide':
      return <ScanGuide onStart={() => setStep({ name: 'camera' })} />;
    case 'camera':
      return (
        <CameraSession
          title="New scan"
          alternative={TAPE_ALTERNATIVE}
          onBack={showGuide}
          renderCamera={(camera) => <ScanCamera camera={camera} onComplete={showEstimates} />}
        />
      );
    case 'review':
      return <ScanReview estimates={step.estimates} onRetake={showGuide} />;
    case 'implausible':
      return (
        <DetailScreen title="New scan" footer={<Button label="Start again" onPress={showGuide} />}>
          <CenteredMessage
            icon="help"
            color={colors.amber}
            title="Those numbers don’t add up"
            message="Nothing was saved. Check your height and weight, then scan again."
          />
        </DetailScreen>
      );
  }
}
