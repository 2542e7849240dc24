import { expect, test } from 'vitest';
import {
  buildScreenedMember,
  buildTestMember,
} from '../../../../test/support/records/assessment.ts';
import { type Profile, SEXES } from '../profile/index.ts';
import {
  type AssessedMember,
  listScorableTests,
  listTestOffers,
  resolveTestOffer,
  selectTestProtocols,
} from './availability.ts';
import { getFitnessTest } from './catalog/index.ts';
import { FITNESS_DOMAINS, type FitnessDomain, type TestCode } from './fitness-test.ts';

function listOfferedCodes(domain: FitnessDomain, overrides: Partial<AssessedMember>) {
  return listTestOffers(domain, buildTestMember(overrides))
    .filter((offer) => offer.protocols.length > 0)
    .map((offer) => offer.test.code);
}

function resolveOffer(testCode: TestCode, overrides: Partial<AssessedMember>) {
  const { protocols, exclusion } = resolveTestOffer(
    getFitnessTest(testCode),
    buildTestMember(overrides),
  );
  return { variants: protocols.map((protocol) => protocol.variant), exclusion };
}

test.each(FITNESS_DOMAINS)('every adult is offered a %s test', (domain) => {
  for (const sex of SEXES) {
    for (let age = 18; age <= 120; age++) {
      expect(listOfferedCodes(domain, { sex, age })).not.toEqual([]);
    }
  }
});

test.each(FITNESS_DOMAINS)('%s tests without equipment are listed first', (domain) => {
  const equipmentFlags = listTestOffers(domain, buildTestMember()).map((offer) =>
    Math.sign(offer.test.protocols[0].equipment.length),
  );

  expect(equipmentFlags).toEqual([...equipmentFlags].sort((left, right) => left - right));
});

test.each([
  ['strength', 59, ['pushUp', 'gripStrength', 'benchPressRatio']],
  ['strength', 60, ['pushUp', 'armCurl', 'gripStrength', 'benchPressRatio']],
  ['strength', 70, ['armCurl', 'gripStrength']],
  ['cardio', 70, ['twoMinuteStep', 'restingHeartRate']],
  ['balance', 59, ['singleLegStanceEyesClosed', 'functionalReach']],
  ['balance', 60, ['singleLegStanceEyesOpen', 'functionalReach']],
  ['functional', 40, ['sitToStand1Min', 'chairStand30s']],
] as const)('the %s tests at age %d are %j', (domain, age, expected) => {
  expect(listOfferedCodes(domain, { age })).toEqual(expected);
});

test.each([
  ['male', ['toes']],
  ['female', ['knees']],
  ['unspecified', ['toes', 'knees']],
] as const)('the push-up variants for sex %s are %j', (sex, expected) => {
  expect(resolveOffer('pushUp', { sex }).variants).toEqual(expected);
});

test.each([
  [40, []],
  [70, ['pushUp', 'benchPressRatio']],
])('the strength tests listed as excluded at age %d are %j', (age, expected) => {
  const offers = listTestOffers('strength', buildTestMember({ age }));

  expect(offers.filter((offer) => offer.exclusion).map((offer) => offer.test.code)).toEqual(
    expected,
  );
});

test('a fixed variant applies to any sex and needs no norms', () => {
  const offer = selectTestProtocols(
    getFitnessTest('pushUp'),
    buildTestMember({ age: 75 }),
    'knees',
  );

  expect(offer.protocols).toMatchObject([{ variant: 'knees' }]);
});

test('any screening flag hides the runs and says why', () => {
  expect(resolveOffer('vo2Max', { flags: ['injury'] })).toEqual({
    variants: ['walk'],
    exclusion:
      'For your safety we’ve left out the 12-minute run, 1.5-mile run and 5 km run, because you told us about an injury.',
  });
});

test('pregnancy hides the eyes-closed balance test and says why', () => {
  expect(resolveOffer('singleLegStanceEyesClosed', { flags: ['injury', 'pregnancy'] })).toEqual({
    variants: [],
    exclusion: 'For your safety we’ve left out this test, because you told us about pregnancy.',
  });
});

test('no cardio test can be scored at 40 with a beta blocker', () => {
  expect(listScorableTests('cardio', buildTestMember({ flags: ['betaBlocker'] }))).toEqual([]);
});

test.each<[string, Partial<Profile>, TestCode[]]>([
  [
    'a third trimester',
    { screeningFlags: ['pregnancy'], dueDate: '2027-02-10' },
    ['kneeToWall', 'functionalReach'],
  ],
  [
    'a warning symptom',
    { hasWarningSymptom: true },
    [
      'restingHeartRate',
      'sitAndReach',
      'kneeToWall',
      'functionalReach',
      'waistToHeightRatio',
      'bmi',
    ],
  ],
])('with %s, only the suitable tests are scored', (_, profile, expected) => {
  const member = buildScreenedMember({ sex: 'female', ...profile });
  const tests = FITNESS_DOMAINS.flatMap((domain) => listScorableTests(domain, member));

  expect(tests.map(({ code }) => code)).toEqual(expected);
});

test.each<[TestCode, Partial<Profile>, boolean]>([
  ['pushUp', { hasWarningSymptom: true, hasMedicalClearance: true }, true],
  ['pushUp', { childbirthDate: '2026-12-20' }, false],
  ['pushUp', { screeningFlags: ['injury'], injuredAreas: ['wrist'] }, false],
  ['pushUp', { screeningFlags: ['injury'], injuredAreas: ['knee'] }, true],
  ['chairStand30s', { screeningFlags: ['injury'], injuredAreas: ['knee'] }, false],
  ['singleLegStanceEyesClosed', { hasRecentFall: true }, false],
])('%s with %j is offered: %s', (testCode, profile, expected) => {
  expect(resolveOffer(testCode, buildScreenedMember(profile)).variants.length > 0).toBe(expected);
});

test.each([
  [59, 'sitToStand1Min'],
  [60, 'chairStand30s'],
])('at age %i the preferred movement test is %s', (age, expectedCode) => {
  expect(listScorableTests('functional', buildTestMember({ age }))[0]?.code).toBe(expectedCode);
});
