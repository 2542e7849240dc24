import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { getFitnessTest, TEST_CODES } from '@fettle/domain/assessment';
import { sumValues } from '@fettle/domain/common';
import { EXERCISES } from '@fettle/domain/exercises';
import { findClip, getTestClipCode } from '@fettle/mobile/components/media/clips.ts';
import { expect, test } from 'vitest';

const CLIP_DIRECTORY = 'apps/mobile/assets/clips';

const exerciseClipCodes = EXERCISES.map((exercise) => exercise.code);
const testClipCodes = TEST_CODES.flatMap((code) =>
  getFitnessTest(code).protocols.map((protocol) => getTestClipCode(code, protocol.variant)),
);
const mediaFileNames = readdirSync(CLIP_DIRECTORY).filter((name) => /\.(jpg|mp4)$/.test(name));

test('every exercise has a clip', () => {
  expect(exerciseClipCodes.filter((code) => !findClip(code))).toEqual([]);
});

test('every variant of every fitness test has a clip', () => {
  expect(testClipCodes.filter((code) => !findClip(code))).toEqual([]);
});

test('the media files are exactly a video, a poster and a thumbnail for each clip in use', () => {
  const expectedFileNames = [...exerciseClipCodes, ...testClipCodes].flatMap((code) => [
    `${code}.mp4`,
    `${code}-poster.jpg`,
    `${code}-thumbnail.jpg`,
  ]);

  expect(new Set(mediaFileNames)).toEqual(new Set(expectedFileNames));
});

test('the media files total less than 20 MB', () => {
  const byteCount = sumValues(mediaFileNames, (name) => statSync(join(CLIP_DIRECTORY, name)).size);

  expect(byteCount).toBeLessThan(20_000_000);
});

test.each([
  ['pushUp', 'toes', 'pushUp'],
  ['pushUp', 'knees', 'kneePushUp'],
  ['vo2Max', 'walk', 'briskWalk'],
  ['vo2Max', 'run', 'easyRun'],
])('the %s test in the variant %s has the clip %s', (testCode, variant, expectedClipCode) => {
  expect(getTestClipCode(testCode, variant)).toBe(expectedClipCode);
});
