import { type CameraCount, finishCounting, isTrackingLost } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraTest } from '../../hooks/camera/useCameraTest.ts';
import { useSpokenPrompt } from '../../hooks/camera/useSpokenPrompt.ts';
import { applyOpacity, colors, spacing } from '../../theme.ts';
import { Button, Text } from '../ui/index.ts';
import type { OpenCamera } from './CameraSession.tsx';
import { CameraStage, FrameOverlay } from './CameraStage.tsx';
import { CameraTestReadout } from './CameraTestReadout.tsx';
import { getSpokenText, type GuidedCameraTest, TRACKING_LOST_MESSAGE } from './prompts.ts';
import { Skeleton } from './Skeleton.tsx';
import { StartPositionFigure } from './StartPositionFigure.tsx';

/** The problem changes quickly while the user walks into position. */
const POSITION_PROMPT_DELAY_MS = 2000;

interface LiveCameraTestProps extends GuidedCameraTest {
  camera: OpenCamera;
  onFinish: (count: CameraCount) => void;
}

export function LiveCameraTest({ camera, onFinish, ...config }: LiveCameraTestProps): ReactNode {
  const { movement, startPosition } = config;
  const { state, pose, handleFrame, handleError } = useCameraTest({
    ...config,
    onFinish,
    onTooSlow: () => camera.reportProblem('tooSlow'),
    onError: camera.reportError,
  });
  const isPositioning = state.phase === 'positioning';
  useSpokenPrompt(getSpokenText(config, state), isPositioning ? POSITION_PROMPT_DELAY_MS : 0);

  const isOutOfPosition = isPositioning && state.problem !== null;
  const color = isOutOfPosition || isTrackingLost(state) ? colors.amber : colors.green;
  return (
    <CameraStage
      color={color}
      readout={<CameraTestReadout {...config} state={state} color={color} />}
    >
      <camera.PoseView movement={movement} onFrame={handleFrame} onError={handleError} />
      <FrameOverlay>
        {isOutOfPosition && (
          <StartPositionFigure
            startPosition={startPosition}
            color={applyOpacity(colors.text, 0.55)}
          />
        )}
        <Skeleton pose={pose} color={color} />
      </FrameOverlay>
      {isTrackingLost(state) && (
        <Text variant="title" align="center" color={colors.inverseText} style={styles.warning}>
          {TRACKING_LOST_MESSAGE}
        </Text>
      )}
      {state.phase === 'counting' && (
        <Button
          label="Finish"
          icon="stop"
          variant="secondary"
          size="small"
          onPress={() => onFinish(finishCounting(config, state))}
          style={styles.finishButton}
        />
      )}
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.md,
    backgroundColor: colors.amber,
  },
  finishButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
