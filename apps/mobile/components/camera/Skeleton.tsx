import { BODY_SIDES, findKeypoint, type Keypoint, type Pose } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { colors } from '../../theme.ts';

/** The joints of one side, in the order in which they are connected. */
const JOINT_CHAIN = ['wrist', 'elbow', 'shoulder', 'hip', 'knee', 'ankle'] as const;
const TRUNK_JOINTS = ['shoulder', 'hip'] as const;

function formatSegment(start?: Keypoint | null, end?: Keypoint | null): string {
  return start && end ? `M${start.x} ${start.y}L${end.x} ${end.y}` : '';
}

/** Draws the detected joints as two paths, because it is updated on every camera frame. */
export function Skeleton({ pose, color }: { pose: Pose; color: string }): ReactNode {
  const chains = BODY_SIDES.map((side) =>
    JOINT_CHAIN.map((joint) => findKeypoint(pose, joint, side)),
  );
  const limbSegments = chains.flatMap((chain) =>
    chain.map((keypoint, index) => formatSegment(keypoint, chain[index + 1])),
  );
  const trunkSegments = TRUNK_JOINTS.map((joint) =>
    formatSegment(findKeypoint(pose, joint, 'left'), findKeypoint(pose, joint, 'right')),
  );
  // With round caps, a very short segment is a dot.
  const dots = chains
    .flat()
    .map((keypoint) => (keypoint ? `M${keypoint.x} ${keypoint.y}h0.1` : ''));

  return (
    <G fill="none" strokeLinecap="round">
      <Path d={[...limbSegments, ...trunkSegments].join('')} stroke={color} strokeWidth={2.5} />
      <Path d={dots.join('')} stroke={colors.text} strokeWidth={5} />
    </G>
  );
}
