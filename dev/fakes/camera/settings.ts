export interface FakeCameraSettings {
  phone: 'working' | 'denied' | 'failedCheck' | 'slow' | 'cameraInUse';
  /** `outOfFrame` is too near to the phone in a test, and absent from a scan photo. */
  person: 'inPosition' | 'outOfFrame' | 'badPose' | 'absent';
  /** The person stops after this many repetitions. */
  repetitionCount: number;
  /** A test runs this many times faster than real time. An integer. */
  playbackRate: number;
}
