export interface CameraTestResult {
  count: number;
  cameraVerified: boolean;
}

/** Only the count that the camera produced is verified. */
export function buildCameraTestResult(cameraCount: number, count: number): CameraTestResult {
  return { count, cameraVerified: count === cameraCount };
}
