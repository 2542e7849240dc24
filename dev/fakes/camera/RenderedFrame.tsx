import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import armsDown from './frames/armsDown.jpg';
import emptyRoom from './frames/emptyRoom.jpg';
import front from './frames/front.jpg';
import pushUp from './frames/pushUp.jpg';
import side from './frames/side.jpg';
import sitToStand from './frames/sitToStand.jpg';
import squat from './frames/squat.jpg';

/** The image of a movement is a sprite sheet with its frames in one row. */
const IMAGES = { armsDown, emptyRoom, front, side, pushUp, sitToStand, squat };

interface RenderedFrameProps {
  name: keyof typeof IMAGES;
  index?: number;
  frameCount?: number;
  zoom?: number;
}

export function RenderedFrame({
  name,
  index = 0,
  frameCount = 1,
  zoom = 1,
}: RenderedFrameProps): ReactNode {
  return (
    <View
      testID="camera-image"
      style={[StyleSheet.absoluteFill, styles.frame, { transform: [{ scale: zoom }] }]}
    >
      <Image
        source={IMAGES[name]}
        resizeMode="stretch"
        style={{ height: '100%', width: `${frameCount * 100}%`, left: `${index * -100}%` }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
