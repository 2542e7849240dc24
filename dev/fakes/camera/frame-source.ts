import { clampToRange } from '@fettle/domain/common';
import {
  CAMERA_FRAME_SIZE,
  type CameraMovement,
  type Keypoint,
  type PoseFrame,
} from '@fettle/domain/pose';
import { getFrameIndex, listRecordedPoses } from './recordings.ts';
import type { FakeCameraSettings } from './settings.ts';

/** The person holds the start position until the countdown is over. */
const START_DELAY_MS = 4500;
const REPETITION_MS = 1280;

export interface FakeFrame extends PoseFrame {
  /** The index in the movement's sprite sheet, or `null` for the empty room. */
  imageIndex: number | null;
  /** The magnification about the centre of the frame. */
  zoom: number;
}

function zoomKeypoint({ x, y, score }: Keypoint, zoom: number): Keypoint {
  const centerX = CAMERA_FRAME_SIZE.width / 2;
  const centerY = CAMERA_FRAME_SIZE.height / 2;
  return { x: centerX + (x - centerX) * zoom, y: centerY + (y - centerY) * zoom, score };
}

export function getFrameIntervalMs({ phone }: FakeCameraSettings): number {
  return phone === 'slow' ? 340 : 80;
}

/** Creates a function that returns the next frame of a person who performs `movement`. */
export function createFrameSource(
  movement: CameraMovement,
  settings: FakeCameraSettings,
): () => FakeFrame {
  const poses = listRecordedPoses(movement);
  let timestampMs = 0;
  let inPositionMs = 0;

  return function getNextFrame() {
    const { person, repetitionCount } = settings;
    timestampMs += getFrameIntervalMs(settings);
    if (person === 'absent') return { timestampMs, keypoints: [], imageIndex: null, zoom: 1 };
    if (person === 'inPosition') inPositionMs += getFrameIntervalMs(settings);

    const repetitions = clampToRange((inPositionMs - START_DELAY_MS) / REPETITION_MS, {
      min: 0,
      max: repetitionCount,
    });
    const imageIndex = getFrameIndex(person === 'badPose' ? 0.5 : repetitions, poses.length);
    const zoom = person === 'outOfFrame' ? 2 : 1;
    const keypoints = (poses[imageIndex] ?? []).map((keypoint) => zoomKeypoint(keypoint, zoom));
    return { timestampMs, keypoints, imageIndex, zoom };
  };
}
