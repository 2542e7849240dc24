import { CLIP_ASSETS } from '../../assets/clips/index.ts';

/** Asset ids. `poster` is the first frame of `video`, and `thumbnail` is square. */
export interface Clip {
  video: number;
  poster: number;
  thumbnail: number;
}

const CLIPS_BY_CODE = new Map<string, Clip>(Object.entries(CLIP_ASSETS));

/** A key is a test code, or `testCode:variant`. Any other test's clip has the code of the test. */
const TEST_CLIP_CODES = new Map([
  ['pushUp:knees', 'kneePushUp'],
  ['benchPressRatio', 'benchPress'],
  ['vo2Max', 'easyRun'],
  ['vo2Max:walk', 'briskWalk'],
  ['chairStand30s', 'chairSitToStand'],
  ['sitToStand1Min', 'chairSitToStand'],
  ['squat60s', 'bodyweightSquat'],
]);

/** Returns `undefined` for a member's own exercise, and for a code from a newer release. */
export function findClip(clipCode: string): Clip | undefined {
  return CLIPS_BY_CODE.get(clipCode);
}

export function getTestClipCode(testCode: string, variant: string | null): string {
  return TEST_CLIP_CODES.get(`${testCode}:${variant}`) ?? TEST_CLIP_CODES.get(testCode) ?? testCode;
}
