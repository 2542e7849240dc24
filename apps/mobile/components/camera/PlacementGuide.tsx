import type { ReactNode } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors } from '../../theme.ts';
import { Button, DetailScreen, IconCaption, NumberedSteps, PageTitle } from '../ui/index.ts';
import { PlacementDiagram } from './PlacementDiagram.tsx';
import {
  CAMERA_DISTANCE_LABELS,
  type GuidedCameraTest,
  START_POSITION_PROMPTS,
} from './prompts.ts';

interface PlacementGuideProps extends GuidedCameraTest {
  title: string;
  onStart: () => void;
  onBack: () => void;
}

export function PlacementGuide({
  title,
  startPosition,
  durationSeconds,
  onStart,
  onBack,
}: PlacementGuideProps): ReactNode {
  const distanceLabel = CAMERA_DISTANCE_LABELS[useProfile().units];
  const ending = durationSeconds === null ? 'when you stop' : `after ${durationSeconds} seconds`;
  useAndroidBack(onBack);

  return (
    <DetailScreen
      title={title}
      onBack={onBack}
      footer={<Button label="Open camera" icon="camera" onPress={onStart} />}
    >
      <PageTitle title="Set up your phone" description="After that, it’s all hands-free." />
      <PlacementDiagram startPosition={startPosition} distanceLabel={distanceLabel} />
      <NumberedSteps
        color={colors.orange}
        steps={[
          {
            title: 'Prop the phone upright',
            detail: 'Low down, screen facing you, sound on.',
          },
          START_POSITION_PROMPTS[startPosition],
          {
            title: 'Wait for “Go”',
            detail: `Each rep ticks. It ends ${ending}.`,
          },
        ]}
      />
      <IconCaption icon="sunny-outline" text="Use good light, with nobody else in view." />
      <IconCaption
        icon="lock-closed-outline"
        text="Nothing is recorded. Only your count is kept."
      />
    </DetailScreen>
  );
}
