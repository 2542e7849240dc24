import type { CameraViews, PoseCamera } from '@fettle/mobile/providers/services/pose-camera.ts';
import type { FakeCameraSettings } from './settings.ts';
import { createFakeViews } from './views.tsx';

const MODEL_LOAD_MS = 1000;

/** Plays rendered frames, and emits what the real models detected in them. */
export class FakePoseCamera implements PoseCamera {
  readonly settings: FakeCameraSettings = {
    phone: 'working',
    person: 'inPosition',
    repetitionCount: 14,
    playbackRate: 1,
  };
  hasOpenedSettings = false;

  async hasPermission(): Promise<boolean> {
    return this.settings.phone !== 'denied';
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  async loadViews(): Promise<CameraViews | null> {
    await new Promise((resolve) => setTimeout(resolve, MODEL_LOAD_MS));
    return this.settings.phone === 'failedCheck' ? null : createFakeViews(this.settings);
  }

  /** Takes effect at the next frame or photo. */
  updateSettings(settings: Partial<FakeCameraSettings>): void {
    Object.assign(this.settings, settings);
  }
}
