import { formatList, type LocalDate, sortByKey } from '../common/index.ts';
import { describeScreeningFlags, type Profile, type ScreeningFlag } from '../profile/index.ts';
import { computeLimits, findTestRestriction, type MemberLimits } from '../screening/index.ts';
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

export interface AssessedMember extends TestSubject, MemberLimits {
  weightKg: number;
}

export interface TestOffer {
  test: FitnessTest;
  /** The protocols that the user can choose from. Empty if the test is not offered. */
  protocols: TestProtocol[];
  /** The sentence that tells the user why the test, or one of its protocols, is not offered. */
  exclusion: string | null;
}

export function buildAssessedMember(
  profile: Profile,
  age: number,
  date: LocalDate,
): AssessedMember {
  const { sex, heightCm, weightKg } = profile;
  return { ...computeLimits({ ...profile, age }, date), sex, age, heightCm, weightKg };
}

export function isPregnant({ flags }: AssessedMember): boolean {
  return flags.includes('pregnancy');
}

function listExcludingFlags(
  { excludedBy = [] }: TestProtocol,
  flags: ScreeningFlag[],
): ScreeningFlag[] {
  return flags.filter((flag) => excludedBy === 'anyFlag' || excludedBy.includes(flag));
}

function isProtocolAllowed(protocol: TestProtocol, member: AssessedMember): boolean {
  if (findTestRestriction(member, protocol) !== null) return false;
  return listExcludingFlags(protocol, member.flags).length === 0;
}

function describeExclusion(
  excluded: readonly TestProtocol[],
  member: AssessedMember,
): string | null {
  const [protocol] = excluded;
  if (!protocol) return null;
  const restriction = findTestRestriction(member, protocol);
  if (restriction !== null) return restriction;

  const labels = excluded.flatMap(({ variant }) => (variant ? TEST_VARIANT_LABELS[variant] : []));
  const subject = labels.length > 0 ? `the ${formatList(labels)}` : 'this test';
  const cause = describeScreeningFlags(listExcludingFlags(protocol, member.flags));
  return `For your safety we’ve left out ${subject}, because you told us about ${cause}.`;
}

/** Selects protocols by `fixedVariant` or else by sex, and applies the safety rules. */
export function selectTestProtocols(
  test: FitnessTest,
  member: AssessedMember,
  fixedVariant: TestVariant | null = null,
): TestOffer {
  const { sex, age } = member;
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
  const protocols = candidates.filter((protocol) => isProtocolAllowed(protocol, member));
  const excluded = candidates.filter((protocol) => !protocols.includes(protocol));
  return { test, protocols, exclusion: describeExclusion(excluded, member) };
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
  const isChangedByPregnancy = test.domain === 'bodyComposition' || protocol.usesHeartRate;
  if (isChangedByPregnancy && flags.includes('pregnancy')) return 'pregnancy';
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
  const tests = listTestOffers(domain, member)
    .filter(({ test, protocols }) =>
      protocols.some((protocol) => findScreeningReason(test, protocol, member.flags) === null),
    )
    .map((offer) => offer.test);
  return sortByKey(tests, ({ minPreferredAge = Infinity }) =>
    member.age >= minPreferredAge ? 0 : 1,
  );
}
