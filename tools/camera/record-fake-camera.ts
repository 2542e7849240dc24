// Usage: node tools/camera/record-fake-camera.ts
// Stores the models' output for the fake camera's frames, so that the preview needs no TensorFlow.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { roundToDecimals } from '@fettle/domain/common';
import { CAMERA_MOVEMENTS } from '@fettle/domain/pose';
import { encodeMask, PHOTO_NAMES } from '../../dev/fakes/camera/recording-format.ts';
import {
  FAKE_CAMERA_DIRECTORY,
  poseEstimator,
  readMovementFrames,
  segmentPhoto,
} from './node-pipeline.ts';

function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? roundToDecimals(value, 2) : value;
}

function writeTable(name: string, rows: object[]): void {
  const lines = rows.map((row) => JSON.stringify(row, roundNumbers));
  writeFileSync(join(FAKE_CAMERA_DIRECTORY, `${name}.table.json`), `[\n${lines.join(',\n')}\n]\n`);
}

const poseRows = [];
for (const movement of CAMERA_MOVEMENTS) {
  for (const frame of readMovementFrames(movement)) {
    poseRows.push({ movement, pose: await poseEstimator.estimateStillPose(frame) });
  }
}
writeTable('poses', poseRows);

const silhouetteRows = [];
for (const name of PHOTO_NAMES) {
  const { pose, mask } = await segmentPhoto(name);
  silhouetteRows.push({ name, pose, runLengths: encodeMask(mask) });
}
writeTable('silhouettes', silhouetteRows);
