import type { FitnessTest, TestCode, TestProtocol, TestVariant } from '../fitness-test.ts';
import { BALANCE_TESTS } from './balance.ts';
import { BODY_COMPOSITION_TESTS } from './body-composition.ts';
import { CARDIO_TESTS } from './cardio.ts';
import { FLEXIBILITY_TESTS } from './flexibility.ts';
import { FUNCTIONAL_TESTS } from './functional.ts';
import { STRENGTH_TESTS } from './strength.ts';
import { buildUnknownProtocol, buildUnknownTest } from './unknown-test.ts';

/** Within a domain, tests are in order of preference, and those without equipment come first. */
export const FITNESS_TESTS: readonly FitnessTest[] = [
  ...STRENGTH_TESTS,
  ...CARDIO_TESTS,
  ...FLEXIBILITY_TESTS,
  ...BALANCE_TESTS,
  ...BODY_COMPOSITION_TESTS,
  ...FUNCTIONAL_TESTS,
];

export function findFitnessTest(testCode: string): FitnessTest | undefined {
  return FITNESS_TESTS.find((test) => test.code === testCode);
}

/** Returns a placeholder if `testCode` is not in the catalogue, so that its records stay readable. */
export function getFitnessTest(testCode: TestCode): FitnessTest {
  return findFitnessTest(testCode) ?? buildUnknownTest(testCode);
}

/** Returns an empty list for a test that has a single protocol. */
export function listTestVariants(testCode: TestCode): TestVariant[] {
  return getFitnessTest(testCode).protocols.flatMap((protocol) => protocol.variant ?? []);
}

/** Returns `undefined` if `variant` is not valid for the test. */
export function findTestProtocol(
  testCode: TestCode,
  variant: TestVariant | null,
): TestProtocol | undefined {
  return findFitnessTest(testCode)?.protocols.find((protocol) => protocol.variant === variant);
}

/** Returns a placeholder if the catalogue lacks `testCode` or its `variant`. */
export function getTestProtocol(testCode: TestCode, variant: TestVariant | null): TestProtocol {
  return findTestProtocol(testCode, variant) ?? buildUnknownProtocol(variant);
}

/** False for a test or a variant that only a newer version of the app has. */
export function isKnownTest(testCode: TestCode, variant: TestVariant | null): boolean {
  return findTestProtocol(testCode, variant) !== undefined;
}

export function isPlausibleTestValue(testCode: TestCode, rawValue: number): boolean {
  const { min, max, isInteger } = getFitnessTest(testCode).plausibleRange;
  return rawValue >= min && rawValue <= max && (!isInteger || Number.isInteger(rawValue));
}
