import type { CameraCount, CameraTestConfig, CameraTestResult } from '@fettle/domain/pose';
import { type ReactNode, useState } from 'react';
import { CameraSession } from './CameraSession.tsx';
import { CountReview } from './CountReview.tsx';
import { LiveCameraTest } from './LiveCameraTest.tsx';
import { PlacementGuide } from './PlacementGuide.tsx';
import type { GuidedCameraTest } from './prompts.ts';

type Step = { name: 'guide' } | { name: 'camera' } | { name: 'review'; count: CameraCount };

interface CameraTestScreenProps extends CameraTestConfig {
  title: string;
  /** Guides a push-up from the knees. */
  isKneeling: boolean;
  /** Offers neither typed entry nor editing of the count. */
  isCameraOnly?: boolean;
  onComplete: (result: CameraTestResult) => unknown;
  /** Called when the user leaves, or chooses typed entry. */
  onCancel: () => void;
}

export function CameraTestScreen({
  title,
  isKneeling,
  isCameraOnly = false,
  onComplete,
  onCancel,
  movement,
  durationSeconds,
}: CameraTestScreenProps): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'guide' });
  const config: GuidedCameraTest = {
    movement,
    durationSeconds,
    startPosition: isKneeling ? 'kneePushUp' : movement,
  };

  switch (step.name) {
    case 'guide':
      return (
        <PlacementGuide
          {...config}
          title={title}
          onStart={() => setStep({ name: 'camera' })}
          onBack={onCancel}
        />
      );
    case 'camera':
      return (
        <CameraSession
          title={title}
          alternative={{
            label: isCameraOnly ? 'Go back' : 'Type my count instead',
            onPress: onCancel,
          }}
          onBack={() => setStep({ name: 'guide' })}
          renderCamera={(camera) => (
            <LiveCameraTest
              {...config}
              camera={camera}
              onFinish={(count) => setStep({ name: 'review', count })}
            />
          )}
        />
      );
    case 'review':
      return (
        <CountReview
          title={title}
          cameraCount={step.count}
          isEditable={!isCameraOnly}
          onSave={onComplete}
          onDiscard={() => setStep({ name: 'guide' })}
        />
      );
  }
}
