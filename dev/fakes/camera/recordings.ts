// The images in frames/ show the figure of tools/clip-renderer. The tables hold the real models'
// output for them, from tools/camera/record-fake-camera.ts.
import { SCAN_PHOTO_SIZE, type Silhouette } from '@fettle/domain/body-scan';
import type { CameraMovement, Pose } from '@fettle/domain/pose';
import poseRows from './poses.table.json' with { type: 'json' };
import { decodeMask, type PhotoName } from './recording-format.ts';
import silhouetteRows from './silhouettes.table.json' with { type: 'json' };

/** Returns the poses from the start of `movement` to its turnaround. */
export function listRecordedPoses(movement: CameraMovement): Pose[] {
  return poseRows.filter((row) => row.movement === movement).map((row) => row.pose);
}

export function getRecordedSilhouette(name: PhotoName): Silhouette {
  const row = silhouetteRows.find((candidate) => candidate.name === name);
  if (!row) throw new Error(`silhouettes.table.json has no row with the name ${name}`);
  return { ...SCAN_PHOTO_SIZE, pose: row.pose, mask: decodeMask(row.runLengths) };
}

/**
 * Returns the index of the frame to show after `repetitions`, which may be fractional. One
 * repetition plays `frameCount` frames forward and then backward.
 */
export function getFrameIndex(repetitions: number, frameCount: number): number {
  const progress = 1 - Math.abs(1 - 2 * (repetitions % 1));
  return Math.round(progress * (frameCount - 1));
}
