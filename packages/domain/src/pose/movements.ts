export const CAMERA_MOVEMENTS = ['pushUp', 'squat', 'sitToStand'] as const;
export type CameraMovement = (typeof CAMERA_MOVEMENTS)[number];
