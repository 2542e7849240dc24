import type { ReactNode } from 'react';
import type { CameraProblem } from '../../hooks/camera/useCameraAccess.ts';
import { useSpokenPrompt } from '../../hooks/camera/useSpokenPrompt.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors } from '../../theme.ts';
import { Button, DetailScreen, type IconName } from '../ui/index.ts';
import { CenteredMessage } from './CenteredMessage.tsx';

const PROBLEM_CONTENT: Record<CameraProblem, { icon: IconName; title: string; message: string }> = {
  denied: {
    icon: 'videocam-off',
    title: 'Camera access is off',
    message:
      'Allow Fettle to use the camera in your phone’s settings. Images never leave your phone.',
  },
  unsupported: {
    icon: 'phone-portrait',
    title: 'This phone can’t track you reliably',
    message: 'It didn’t pass our accuracy check, and we’d rather not give you a wrong number.',
  },
  tooSlow: {
    icon: 'speedometer',
    title: 'The camera can’t keep up',
    message:
      'It would miss some of your reps. Closing other apps or turning off battery saver may help.',
  },
  failed: {
    icon: 'alert',
    title: 'The camera stopped working',
    message: 'Close any other app that’s using it, then try again.',
  },
};

export interface CameraAlternative {
  label: string;
  onPress: () => void;
}

interface CameraProblemScreenProps {
  title: string;
  problem: CameraProblem;
  alternative: CameraAlternative;
  onRetry: () => void;
  onBack: () => void;
}

export function CameraProblemScreen({
  title,
  problem,
  alternative,
  onRetry,
  onBack,
}: CameraProblemScreenProps): ReactNode {
  const { poseCamera } = useServices();
  const content = PROBLEM_CONTENT[problem];
  const isUserAway = problem === 'tooSlow' || problem === 'failed';
  useSpokenPrompt(isUserAway ? content.title : null);

  const footer =
    problem === 'denied' ? (
      <>
        <Button label="Open settings" icon="settings" onPress={() => poseCamera.openSettings()} />
        <Button {...alternative} variant="outlined" />
      </>
    ) : (
      <>
        <Button {...alternative} />
        <Button label="Try again" variant="outlined" onPress={onRetry} />
      </>
    );
  return (
    <DetailScreen title={title} onBack={onBack} footer={footer}>
      <CenteredMessage {...content} color={colors.amber} />
    </DetailScreen>
  );
}
