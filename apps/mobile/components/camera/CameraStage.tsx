import { CAMERA_FRAME_SIZE } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';
import { colors, radii, spacing } from '../../theme.ts';
import { Column } from '../ui/index.ts';

const ASPECT_RATIO = CAMERA_FRAME_SIZE.width / CAMERA_FRAME_SIZE.height;
/** The height of the screen's header and the readout. */
const RESERVED_HEIGHT = 250;

/** Does not use `onLayout`, because a GL context keeps the size of the first layout. */
function useViewportWidth(): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  return Math.min(width - 2 * spacing.md, maxHeight * ASPECT_RATIO);
}

interface CameraStageProps {
  /** The colour of the border, which shows the state from a distance. */
  color?: string;
  readout: ReactNode;
  /** The camera view and its overlays. */
  children: ReactNode;
}

/** The largest viewport that shows the whole camera frame, above a readout. */
export function CameraStage({
  color = colors.border,
  readout,
  children,
}: CameraStageProps): ReactNode {
  const width = useViewportWidth();
  return (
    <Column flex={1} style={styles.stage}>
      <View style={[styles.viewport, { width, height: width / ASPECT_RATIO }]}>
        {children}
        <View style={[StyleSheet.absoluteFill, styles.border, { borderColor: color }]} />
      </View>
      <Column flex={1} justify="center">
        {readout}
      </Column>
    </Column>
  );
}

/** An SVG over the viewport, in the coordinates of a camera frame. */
export function FrameOverlay({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = CAMERA_FRAME_SIZE;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: spacing.md, marginTop: spacing.md },
  viewport: {
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  border: { borderRadius: radii.xl, borderWidth: 4, pointerEvents: 'none' },
});
