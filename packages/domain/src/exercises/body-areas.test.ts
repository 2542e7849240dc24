import { expect, test } from 'vitest';
import { loadsArea } from './body-areas.ts';
import { getExercise } from './catalog.ts';

test.each([
  ['legExtension', 'knee'],
  ['chairSitToStand', 'knee'],
  ['gluteBridge', 'lowerBack'],
  ['gobletSquat', 'wrist'],
  ['machineRow', 'shoulder'],
] as const)('%s loads the area %s', (code, area) => {
  expect(loadsArea(getExercise(code), area)).toBe(true);
});

test.each([
  ['benchPress', 'knee'],
  ['legPress', 'wrist'],
  ['bodyweightSquat', 'shoulder'],
  ['dumbbellCurl', 'ankle'],
] as const)('%s does not load the area %s', (code, area) => {
  expect(loadsArea(getExercise(code), area)).toBe(false);
});
