import { expect, test } from 'vitest';
import { buildPose } from '../../../../test/support/poses.ts';
import { estimateBody, measurePhoto } from './measurement.ts';

type Joints = Parameters<typeof buildPose>[0];
type Rectangle = [left: number, top: number, right: number, bottom: number, probability?: number];

// The person is 200 px and 200 cm tall, from row 20 to row 220, and centred on column 100.
const SUBJECT = { sex: 'male', heightCm: 200, weightKg: 95 } as const;
const WIDTH = 200;
const FRONT_BODY: Rectangle = [83, 20, 117, 220];
const SIDE_BODY: Rectangle = [88, 20, 112, 220];
const AXIS_JOINTS: Joints = { ear: [100, 35], hip: [100, 118], ankle: [100, 212] };

function buildFrontPose(overrides: Joints = {}) {
  return buildPose(
    { ...AXIS_JOINTS, shoulder: [120, 56], elbow: [138, 85], wrist: [155, 110], ...overrides },
    { shoulder: [80, 56], elbow: [62, 85], wrist: [45, 110] },
  );
}

function buildSidePose(overrides: Joints = {}) {
  return buildPose({ ...AXIS_JOINTS, shoulder: [100, 56], wrist: [40, 35], ...overrides });
}

function buildSilhouette({
  pose = buildFrontPose(),
  rectangles = [FRONT_BODY],
  height = 240,
} = {}) {
  const mask = new Float32Array(WIDTH * height);
  for (const [left, top, right, bottom, probability = 1] of rectangles) {
    for (let y = top; y < bottom; y++) mask.fill(probability, y * WIDTH + left, y * WIDTH + right);
  }
  return { width: WIDTH, height, mask, pose };
}

test('measures each site at its own height', () => {
  const chest: Rectangle = [84, 68, 112, 78];
  const hip: Rectangle = [88, 114, 114, 124];
  const silhouette = buildSilhouette({
    pose: buildSidePose(),
    rectangles: [SIDE_BODY, chest, hip],
  });

  expect(measurePhoto('side', silhouette, SUBJECT)).toEqual({
    widthsCm: { chest: 28, waist: 24, hip: 26 },
  });
});

test('scales widths by the height of the subject', () => {
  const measurement = measurePhoto('front', buildSilhouette(), { ...SUBJECT, heightCm: 150 });

  expect(measurement).toMatchObject({ widthsCm: { waist: 25.5, hip: 25.5 } });
});

test('excludes an arm that is separate from the trunk', () => {
  const silhouette = buildSilhouette({ rectangles: [FRONT_BODY, [135, 80, 160, 125]] });

  expect(measurePhoto('front', silhouette, SUBJECT)).toMatchObject({ widthsCm: { waist: 34 } });
});

test.each<[string, string, Parameters<typeof buildSilhouette>[0]]>([
  ['nobody', 'noPerson', { pose: [] }],
  ['no ankles', 'outOfFrame', { pose: buildFrontPose({ ankle: undefined }) }],
  ['cropped feet', 'outOfFrame', { height: 216 }],
  ['a cropped head', 'outOfFrame', { rectangles: [[83, 0, 117, 220]] }],
  ['a small person', 'tooFar', { height: 500 }],
  ['a leaning person', 'notUpright', { pose: buildFrontPose({ ankle: [130, 212] }) }],
  ['a crouching person', 'notUpright', { pose: buildFrontPose({ hip: [100, 150] }) }],
  ['a side-on person', 'notFacing', { pose: buildSidePose() }],
  ['a hand on a hip', 'armsTooClose', { pose: buildFrontPose({ wrist: [115, 115] }) }],
  ['an elbow at the waist', 'armsTooClose', { pose: buildFrontPose({ elbow: [115, 100] }) }],
  ['an empty mask', 'unclearOutline', { rectangles: [] }],
  ['a waist of 6 cm', 'unclearOutline', { rectangles: [[97, 20, 103, 220]] }],
  ['a blurred edge', 'unclearOutline', { rectangles: [FRONT_BODY, [117, 90, 127, 110, 0.4]] }],
])('refuses a front photo with %s as %s', (_description, problem, options) => {
  expect(measurePhoto('front', buildSilhouette(options), SUBJECT)).toEqual({ problem });
});

test.each([
  ['a person who faces the camera', 'notSideways', buildFrontPose()],
  ['lowered arms', 'armsTooLow', buildSidePose({ wrist: [50, 80] })],
])('refuses a side photo with %s as %s', (_description, problem, pose) => {
  expect(measurePhoto('side', buildSilhouette({ pose }), SUBJECT)).toEqual({ problem });
});

test('gives no estimates if the body fat would be negative', () => {
  const widthsCm = { chest: 14, waist: 14, hip: 14 };

  expect(
    estimateBody({ ...SUBJECT, weightKg: 40 }, { front: widthsCm, side: widthsCm }),
  ).toBeNull();
});
