import {
  describeScreeningFlags,
  listScreeningFlags,
  type Profile,
  type ScreeningFlag,
} from '../profile/index.ts';
import { findFitnessTest, FITNESS_TESTS } from './catalog/index.ts';
import {
  type FitnessDomain,
  type FitnessTest,
  TEST_VARIANT_LABELS,
  type TestProtocol,
  type TestSubject,
  type TestVariant,
} from './fitness-test.ts';
import { getMinNormAge, listNormTables } from './norms.ts';
import type { UnscoredReason } from './schema.ts';

export interface AssessedMember extends TestSubject {
  weightKg: number;
  flags: ScreeningFlag[];
}

export interface TestOffer {
  test: FitnessTest;
  /** The protocols that the user can choose from. Empty if the test is not offered. */
  protocols: TestProtocol[];
  /** The sentence that tells the user why the test, or one of its protocols, is not offered. */
  exclusion: string | null;
}

export function buildAssessedMember(profile: Profile, age: number): AssessedMember {
  const { sex, heightCm, weightKg } = profile;
  return { sex, age, heightCm, weightKg, flags: listScreeningFlags(profile) };
}

function listExcludingFlags({ excludedBy }: TestProtocol, flags: ScreeningFlag[]): ScreeningFlag[] {
  return flags.filter((flag) => excludedBy === 'anyFlag' || excludedBy === flag);
}

function describeExclusion(protocol: TestProtocol, flags: ScreeningFlag[]): string {
  const subject = protocol.variant ? `the ${TEST_VARIANT_LABELS[protocol.variant]}` : 'this test';
  const cause = describeScreeningFlags(listExcludingFlags(protocol, flags));
  return `For your safety we’ve left out ${subject}, because you told us about ${cause}.`;
}

/** Selects protocols by `fixedVariant` or else by sex, and applies the safety rules. */
export function selectTestProtocols(
  test: FitnessTest,
  { sex, age, flags }: AssessedMember,
  fixedVariant: TestVariant | null = null,
): TestOffer {
  if (test.ageLimit && age > test.ageLimit.maxAge) {
    return { test, protocols: [], exclusion: test.ageLimit.explanation };
  }
  const candidates = test.protocols.filter(({ variant, normSex }) => {
    if (fixedVariant !== null) return variant === fixedVariant;
    return normSex === undefined || sex === 'unspecified' || normSex === sex;
  });
  if (candidates.length === 0 || !findFitnessTest(test.code)) {
    return { test, protocols: [], exclusion: 'Update Fettle to take this test.' };
  }
  const protocols = candidates.filter(
    (protocol) => listExcludingFlags(protocol, flags).length === 0,
  );
  const excluded = candidates.find((protocol) => !protocols.includes(protocol));
  return { test, protocols, exclusion: excluded ? describeExclusion(excluded, flags) : null };
}

/** Like `selectTestProtocols`, but also requires norms for the member's age. */
export function resolveTestOffer(test: FitnessTest, member: AssessedMember): TestOffer {
  if (listNormTables(test.code, member.age).length === 0) {
    return {
      test,
      protocols: [],
      exclusion: 'There’s no comparison data for your age.',
    };
  }
  return selectTestProtocols(test, member);
}

/** Returns an offer for each test of `domain`, except those whose norms begin at a later age. */
export function listTestOffers(domain: FitnessDomain, member: AssessedMember): TestOffer[] {
  return FITNESS_TESTS.filter((test) => test.domain === domain)
    .filter((test) => getMinNormAge(test.code) <= member.age)
    .map((test) => resolveTestOffer(test, member));
}

/** Returns the screening flag that leaves every result of `protocol` unscored, if any. */
export function findScreeningReason(
  test: FitnessTest,
  protocol: TestProtocol,
  flags: ScreeningFlag[],
): UnscoredReason | null {
  if (test.domain === 'bodyComposition' && flags.includes('pregnancy')) return 'pregnancy';
  if (protocol.usesHeartRate && flags.includes('betaBlocker')) return 'betaBlocker';
  return null;
}

/** Returns the screening flag that leaves an offered test of `domain` unscored, if any. */
export function findDomainScreeningReason(
  domain: FitnessDomain,
  member: AssessedMember,
): UnscoredReason | undefined {
  return listTestOffers(domain, member)
    .flatMap(({ test, protocols }) =>
      protocols.map((protocol) => findScreeningReason(test, protocol, member.flags)),
    )
    .find((reason) => reason !== null);
}

/** Returns the offered tests of `domain` that can give a score, in order of preference. */
export function listScorableTests(domain: FitnessDomain, member: AssessedMember): FitnessTest[] {
  return listTestOffers(domain, member)
    .filter(({ test, protocols }) =>
      protocols.some((protocol) => findScreeningReason(test, protocol, member.flags) === null),
    )
    .map((offer) => offer.test);
}
