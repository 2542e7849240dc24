import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { type CameraProblem, useCameraAccess } from '../../hooks/camera/useCameraAccess.ts';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.ts';
import { useAndroidBack } from '../../hooks/useAndroidBack.ts';
import { useServices } from '../../providers/services-context.ts';
import type { CameraViews } from '../../providers/services/pose-camera.ts';
import { colors } from '../../theme.ts';
import { DetailScreen } from '../ui/index.ts';
import { type CameraAlternative, CameraProblemScreen } from './CameraProblemScreen.tsx';
import { CameraStage } from './CameraStage.tsx';
import { DistantPrompt } from './DistantText.tsx';

export interface OpenCamera extends CameraViews {
  reportProblem: (problem: CameraProblem) => void;
  reportError: (error: unknown) => void;
}

interface CameraSessionProps {
  title: string;
  /** Offered if the camera cannot be used. */
  alternative: CameraAlternative;
  onBack: () => void;
  /** Its result is unmounted while the screen is hidden, which stops the camera. */
  renderCamera: (camera: OpenCamera) => ReactNode;
}

/** A screen that opens the camera, or explains why it cannot. */
export function CameraSession({ renderCamera, ...screenProps }: CameraSessionProps): ReactNode {
  const { title, onBack } = screenProps;
  const { keepScreenAwake } = useServices();
  const { access, retryAccess, ...reporters } = useCameraAccess();
  const isRunning = useIsScreenVisible() && access.status === 'ready';
  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [isRunning, keepScreenAwake]);
  useAndroidBack(onBack);

  if (access.status !== 'loading' && access.status !== 'ready') {
    return <CameraProblemScreen {...screenProps} problem={access.status} onRetry={retryAccess} />;
  }
  return (
    <DetailScreen title={title} onBack={onBack} isScrollable={false}>
      {isRunning ? (
        renderCamera({ ...access.views, ...reporters })
      ) : (
        <CameraStage
          readout={<DistantPrompt title="Getting ready" detail="This takes a few seconds." />}
        >
          <ActivityIndicator size="large" color={colors.action} aria-hidden />
        </CameraStage>
      )}
    </DetailScreen>
  );
}
