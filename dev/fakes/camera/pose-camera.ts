import type { PoseCamera } from '@fettle/mobile/providers/services/pose-camera.ts';

export class FakePoseCamera implements PoseCamera {}
