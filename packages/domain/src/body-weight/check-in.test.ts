import { expect, test } from 'vitest';
import { buildMealPlanContext } from '../../../../test/support/records/nutrition.ts';
import { computeTargetsOnDate } from '../nutrition/plan-context.ts';
import type { Profile } from '../profile/index.ts';
import { answerTargetOffer, offerTargetChange } from './check-in.ts';

const TODAY = '2027-01-07';
const SMALL_WOMAN = { sex: 'female', heightCm: 150, weightKg: 50 } as const;

function buildEstimate(kcal: number, isSettled = true) {
  return { kcal, standardErrorKcal: 40, weeklyChangeKg: -0.2, dayCount: 28, isSettled };
}

/** The default member's formula gives 2,379 kcal, and a fat-loss target of 1,903. */
function buildContext(
  profile: Partial<Profile> = {},
  checkIns = [{ date: '2026-01-01', correctionKcal: 0 }],
) {
  return buildMealPlanContext({ goalPath: 'fatLoss', ...profile }, { checkIns });
}

test.each([
  [2000, 1803],
  [2290, 1833],
  [2400, 1903],
  [2750, 2003],
])('an expenditure of %i kcal offers %i kcal', (kcal, expectedKcal) => {
  expect(offerTargetChange(buildEstimate(kcal), buildContext(), TODAY)?.offeredKcal).toBe(
    expectedKcal,
  );
});

test('the reason names the rate, the aim and the expenditure', () => {
  expect(offerTargetChange(buildEstimate(1972), buildContext(), TODAY)?.reason).toBe(
    'You’re losing 0.2 kg a week, and the aim is to lose 0.4 kg a week. Your last 4 weeks of meals and weights suggest you burn about 1,970 kcal a day.',
  );
});

test('an offer stops at the minimum', () => {
  const context = buildContext({}, [{ date: '2026-12-01', correctionKcal: -370 }]);

  expect(offerTargetChange(buildEstimate(1700), context, TODAY)?.offeredKcal).toBe(1500);
});

test.each(['pregnancy', 'glp1'] as const)('no lower target is offered with flag %s', (flag) => {
  const offer = offerTargetChange(
    buildEstimate(1900),
    buildContext({ screeningFlags: [flag] }),
    TODAY,
  )!;

  expect(offer.offeredKcal).toBe(offer.currentKcal);
});

test('a fast loss in the first weeks does not raise the target', () => {
  expect(offerTargetChange(buildEstimate(2750, false), buildContext(), TODAY)?.offeredKcal).toBe(
    1903,
  );
});

test.each([
  ['2027-01-01', false],
  ['2026-12-31', true],
])('after an answer on %s, a check-in is due on 7 January: %s', (date, isDue) => {
  const context = buildContext({}, [{ date, correctionKcal: 0 }]);

  expect(offerTargetChange(buildEstimate(2000), context, TODAY) !== null).toBe(isDue);
});

test.each([
  [TODAY, 1803],
  ['2027-01-06', 1903],
])('after today’s accepted offer, the target of %s is %i kcal', (date, expectedKcal) => {
  const answer = answerTargetOffer(1803, buildContext(), TODAY);

  expect(computeTargetsOnDate(date, buildContext({}, [answer])).targets.kcal).toBe(expectedKcal);
});

test('an accepted increase counts from the minimum', () => {
  const answer = answerTargetOffer(1300, buildContext(SMALL_WOMAN), TODAY);

  expect(computeTargetsOnDate(TODAY, buildContext(SMALL_WOMAN, [answer])).targets.kcal).toBe(1300);
});
