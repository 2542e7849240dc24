export { CAMERA_MOVEMENTS, type CameraMovement } from './movements.ts';
