import type { PoseCamera } from '../../providers/services/pose-camera.ts';

export function createPoseCamera(): PoseCamera {
  return {};
}
