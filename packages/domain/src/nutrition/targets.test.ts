import { expect, test } from 'vitest';
import { buildProfile } from '../../../../test/support/users.ts';
import { type Profile, suggestTrainingWeekdays } from '../profile/index.ts';
import { computeNutritionTargets } from './targets.ts';

const DATE = '2027-01-07';

/** The default is a man of 40, 180 cm and 80 kg who trains three days a week. */
function getTargets(overrides: Partial<Profile>, age = 40) {
  return computeNutritionTargets(buildProfile(overrides), age, DATE).targets;
}

test.each([
  ['male', 1730],
  ['female', 1564],
  ['unspecified', 1647],
] as const)('resting energy for sex %s is %i kcal', (sex, expectedKcal) => {
  expect(computeNutritionTargets(buildProfile({ sex }), 40, DATE).restingKcal).toBe(expectedKcal);
});

test.each([
  [3, 2379],
  [4, 2682],
  [6, 2984],
])('%i training days give %i kcal', (dayCount, expectedKcal) => {
  expect(getTargets({ trainingWeekdays: suggestTrainingWeekdays(dayCount) }).kcal).toBe(
    expectedKcal,
  );
});

test.each([
  ['fatLoss', { kcal: 1903, proteinG: 128, carbsG: 206, fatG: 63 }],
  ['muscleGain', { kcal: 2617, proteinG: 144, carbsG: 315, fatG: 87 }],
  ['health', { kcal: 2379, proteinG: 96, carbsG: 321, fatG: 79 }],
] as const)('computes the targets of goal %s', (goalPath, expectedTargets) => {
  expect(getTargets({ goalPath })).toEqual(expectedTargets);
});

test('limits the deficit to 500 kcal', () => {
  const profile = buildProfile({ goalPath: 'fatLoss', weightKg: 130 });

  expect(computeNutritionTargets(profile, 40, DATE).adjustment.kcal).toBe(-500);
});

test.each<[string, Partial<Profile>]>([
  ['pregnancy', { screeningFlags: ['pregnancy'] }],
  ['lowWeight', { weightKg: 59 }],
])('fat loss has no deficit for reason %s', (reason, overrides) => {
  const profile = buildProfile({ goalPath: 'fatLoss', ...overrides });

  expect(computeNutritionTargets(profile, 40, DATE).adjustment).toEqual({ kcal: 0, reason });
});

test.each([
  [2, 2719],
  [3, 2829],
] as const)('trimester %i gives %i kcal', (pregnancyTrimester, expectedKcal) => {
  expect(getTargets({ screeningFlags: ['pregnancy'], pregnancyTrimester }).kcal).toBe(expectedKcal);
});

test.each([
  ['female', 1200],
  ['male', 1500],
  ['unspecified', 1500],
] as const)('the minimum for sex %s is %i kcal', (sex, expectedKcal) => {
  expect(getTargets({ sex, goalPath: 'fatLoss', heightCm: 150, weightKg: 50 }, 75).kcal).toBe(
    expectedKcal,
  );
});

test('above BMI 30, protein follows the weight at BMI 30', () => {
  expect(getTargets({ goalPath: 'fatLoss', weightKg: 150 }).proteinG).toBe(156);
});

test.each([
  [60, 80],
  [90, 108],
  [115, 120],
])('on GLP-1 therapy, %i kg gives %i g of protein', (weightKg, expectedGrams) => {
  expect(getTargets({ screeningFlags: ['glp1'], heightCm: 200, weightKg }).proteinG).toBe(
    expectedGrams,
  );
});

test('fat loss on GLP-1 therapy has the ordinary deficit', () => {
  expect(getTargets({ goalPath: 'fatLoss', screeningFlags: ['glp1'] }).kcal).toBe(1903);
});

test.each([
  ['female', 1200],
  ['male', 1800],
  ['unspecified', 1800],
] as const)('the minimum with a GLP-1 medication for sex %s is %i kcal', (sex, expectedKcal) => {
  const medications: Profile['medications'] = [{ rxcui: null, name: 'Ozempic', classes: ['glp1'] }];

  expect(
    getTargets({ sex, medications, goalPath: 'fatLoss', heightCm: 150, weightKg: 50 }, 75).kcal,
  ).toBe(expectedKcal);
});

test('the pregnancy target follows the due date, not the stored trimester', () => {
  expect(
    getTargets({ screeningFlags: ['pregnancy'], pregnancyTrimester: 1, dueDate: '2027-02-01' })
      .kcal,
  ).toBe(2829);
});

test('an accepted reduction does not apply in pregnancy', () => {
  const profile = buildProfile({ screeningFlags: ['pregnancy'] });

  expect(computeNutritionTargets(profile, 40, DATE, -300).targets.kcal).toBe(2379);
});
