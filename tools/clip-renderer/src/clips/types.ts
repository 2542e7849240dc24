import type { Pose } from '../pose/types.ts';
import type { Prop } from '../props/types.ts';

/** The direction of the view. The distance and the target are fitted to the motion. */
export interface CameraView {
  /** Degrees about +Y: 0 views from +Z (the front), 90 from +X (the figure's left). */
  azimuth: number;
  /** Degrees above the horizontal. */
  elevation?: number;
  /** Degrees added to `azimuth` as the progress goes from 0 to 1. It animates a static hold. */
  orbit?: number;
  /** For a close-up: anything below this height may be out of frame. */
  cropHeight?: number;
}

export interface Clip {
  /** The duration of one loop. */
  durationSeconds: number;
  /**
   * By default the progress eases from 0 to 1 and back. In a cyclic clip it increases linearly, and
   * the pose at 1 equals the pose at 0.
   */
  isCyclic?: boolean;
  /** The progress of the thumbnail and of the first frame. The default is 1. */
  posterProgress?: number;
  isBarefoot?: boolean;
  /** For a clip with a surface or a bar behind the head, which the ponytail would intersect. */
  hasHairBun?: boolean;
  camera: CameraView;
  /** Props that the video keeps in frame. */
  props?: Prop[];
  /** Props that may be cropped. */
  scenery?: Prop[];
  getPose: (progress: number) => Pose;
}

/** A key is the code of an exercise or a test, and the base name of the output files. */
export type ClipsByCode = Record<string, Clip>;
