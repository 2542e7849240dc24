export * from './camera-test.ts';
export * from './frame-rate.ts';
export * from './keypoints.ts';
export { CAMERA_MOVEMENTS, type CameraMovement } from './movements.ts';
export { countRepetitions } from './repetition-counter.ts';
export type { PositionProblem } from './start-position.ts';
export * from './test-result.ts';
