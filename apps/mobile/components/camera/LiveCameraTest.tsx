import { type CameraTestConfig, isTrackingLost } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraTest } from '../../hooks/camera/useCameraTest.ts';
import { useSpokenPrompt } from '../../hooks/camera/useSpokenPrompt.ts';
import { applyOpacity, colors, spacing } from '../../theme.ts';
import { Button, Text } from '../ui/index.ts';
import type { OpenCamera } from './CameraSession.tsx';
import { CameraStage, FrameOverlay } from './CameraStage.tsx';
import { CameraTestReadout } from './CameraTestReadout.tsx';
import { getSpokenText, TRACKING_LOST_MESSAGE } from './prompts.ts';
import { Skeleton } from './Skeleton.tsx';
import { StartPositionFigure } from './StartPositionFigure.tsx';

/** The problem changes quickly while the user walks into position. */
const POSITION_PROMPT_DELAY_MS = 2000;

interface LiveCameraTestProps extends CameraTestConfig {
  camera: OpenCamera;
  onFinish: (count: number) => void;
}

export function LiveCameraTest({ camera, onFinish, ...config }: LiveCameraTestProps): ReactNode {
  const { movement } = config;
  const { state, pose, handleFrame } = useCameraTest({
    ...config,
    onFinish,
    onTooSlow: () => camera.reportProblem('tooSlow'),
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
      <camera.PoseView movement={movement} onFrame={handleFrame} onError={camera.reportError} />
      <FrameOverlay>
        {isOutOfPosition && (
          <StartPositionFigure movement={movement} color={applyOpacity(colors.text, 0.55)} />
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
          onPress={() => onFinish(state.counter.count)}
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
