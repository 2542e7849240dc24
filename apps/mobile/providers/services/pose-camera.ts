import type { ScanView, Silhouette } from '@fettle/domain/body-scan';
import type { CameraMovement, PoseFrame } from '@fettle/domain/pose';
import type { ComponentType, Ref } from 'react';

export interface PoseViewProps {
  /** What the user has been asked to do. */
  movement: CameraMovement;
  /** Keypoints are in `CAMERA_FRAME_SIZE` pixels, and mirrored like the displayed image. */
  onFrame: (frame: PoseFrame) => void;
  onError: (error: unknown) => void;
}

export interface PhotoViewHandle {
  /** Takes a photo and runs the models on it. The photo is discarded, also on failure. */
  captureSilhouette: () => Promise<Silhouette>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoViewHandle>;
  /** How the user has been asked to stand. */
  view: ScanView;
  /** Called when a photo can be taken. */
  onReady: () => void;
  onError: (error: unknown) => void;
}

/** Each view fills a parent with an aspect ratio of 3:4, and runs the camera while mounted. */
export interface CameraViews {
  PoseView: ComponentType<PoseViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}

export interface PoseCamera {
  hasPermission: () => Promise<boolean>;
  /** Prompts if the system allows it. Resolves to whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Loads and warms up the models. Resolves to `null` if they fail the known-answer check. */
  loadViews: () => Promise<CameraViews | null>;
}
