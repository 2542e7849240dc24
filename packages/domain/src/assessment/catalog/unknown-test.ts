// A record that a newer version of the app has synced can name a test or a variant that is not in
// the catalogue. These placeholders keep it readable. They are never offered or scored.
import type { FitnessTest, TestCode, TestProtocol, TestVariant } from '../fitness-test.ts';
import { buildCountEntry, buildFixedUnits } from './builders.ts';

const UNKNOWN_QUANTITY = {
  displayUnits: buildFixedUnits('', 2),
  plausibleRange: { min: -Infinity, max: Infinity },
};

/** Formats `sidePlank60s` as `Side plank 60s`. */
export function formatUnknownCode(code: string): string {
  const words = code.replace(/([a-z])([A-Z\d])/g, '$1 $2').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function buildUnknownProtocol(variant: TestVariant | null): TestProtocol {
  return {
    ...buildCountEntry(UNKNOWN_QUANTITY),
    variant,
    summary: 'Update Fettle to take this test',
    equipment: [],
    steps: [],
    safetyNote: '',
    timerPhases: [],
  };
}

export function buildUnknownTest(code: TestCode): FitnessTest {
  return {
    ...UNKNOWN_QUANTITY,
    code,
    name: formatUnknownCode(code),
    domain: 'functional',
    unit: '',
    scaleLabels: { low: 'Lower', high: 'Higher' },
    higherIsBetter: true,
    isPerformanceTest: false,
    camera: null,
    protocols: [buildUnknownProtocol(null)],
  };
}
