import type { Keypoint, PoseFrame } from '@fettle/domain/pose';

type Transform = (frames: PoseFrame[]) => PoseFrame[];

const RANDOM_TRIAL_COUNT = 10;
let randomState = 1;

/** The Park-Miller generator, so that every run reports the same figures. Returns 0 to 1. */
function generateRandomNumber(): number {
  randomState = (randomState * 16_807) % 2_147_483_647;
  return randomState / 2_147_483_647;
}

function displaceKeypoint({ x, y, score }: Keypoint, maxOffsetPx: number): Keypoint {
  return {
    x: x + (generateRandomNumber() * 2 - 1) * maxOffsetPx,
    y: y + (generateRandomNumber() * 2 - 1) * maxOffsetPx,
    score,
  };
}

function mapKeypoints(transformKeypoint: (keypoint: Keypoint) => Keypoint): Transform {
  return (frames) =>
    frames.map((frame) => ({ ...frame, keypoints: frame.keypoints.map(transformKeypoint) }));
}

function scaleImage(xFactor: number, yFactor: number): Transform {
  return mapKeypoints(({ x, y, score }) => ({ x: x * xFactor, y: y * yFactor, score }));
}

function rotateImage(degrees: number): Transform {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return mapKeypoints(({ x, y, score }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
    score,
  }));
}

function scaleTime(factor: number): Transform {
  return (frames) => frames.map((frame) => ({ ...frame, timestampMs: frame.timestampMs * factor }));
}

/** Returns one transform for each offset at which every `stride`th frame can be kept. */
function listSubsamplings(stride: number): Transform[] {
  return Array.from(
    { length: stride },
    (_, offset) => (frames) => frames.filter((_frame, index) => index % stride === offset),
  );
}

function repeatTransform(transform: Transform): Transform[] {
  return Array.from({ length: RANDOM_TRIAL_COUNT }, () => transform);
}

/** Distortions of a trace recorded at 12 frames/s. None changes its repetition count. */
export const TRACE_VARIANTS: Record<string, Transform[]> = {
  '12 frames/s': listSubsamplings(1),
  '6 frames/s': listSubsamplings(2),
  '4 frames/s': listSubsamplings(3),
  'mirrored or scaled': [scaleImage(-1, 1), scaleImage(0.4, 0.4), scaleImage(4, 4)],
  'aspect ratio off by 4:3': [scaleImage(3 / 4, 1), scaleImage(4 / 3, 1)],
  'tilted by 10°': [rotateImage(-10), rotateImage(10)],
  'half or double speed': [scaleTime(2), scaleTime(0.5)],
  'noise of ±4 px': repeatTransform(mapKeypoints((keypoint) => displaceKeypoint(keypoint, 4))),
  '2% of keypoints off by up to 60 px': repeatTransform(
    mapKeypoints((keypoint) =>
      generateRandomNumber() < 0.02 ? displaceKeypoint(keypoint, 60) : keypoint,
    ),
  ),
  '20% of keypoints missing': repeatTransform(
    mapKeypoints((keypoint) =>
      generateRandomNumber() < 0.2 ? { ...keypoint, score: 0 } : keypoint,
    ),
  ),
  '30% of frames dropped': repeatTransform((frames) =>
    frames.filter(() => generateRandomNumber() >= 0.3),
  ),
};
