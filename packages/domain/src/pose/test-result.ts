export type CountProblem =
  | 'outOfFrame'
  | 'endedEarly'
  | 'noRepetitions'
  | 'tooSlow'
  | 'interrupted';

export interface CameraCount {
  count: number;
  /** Why `count` is not that of a complete test, or `null` if it is. */
  problem: CountProblem | null;
}

export interface CameraTestResult {
  count: number;
  cameraVerified: boolean;
}

/** Only the count that the camera produced in a complete test is verified. */
export function buildCameraTestResult(cameraCount: CameraCount, count: number): CameraTestResult {
  return { count, cameraVerified: cameraCount.problem === null && count === cameraCount.count };
}
