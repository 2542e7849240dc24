import type { BodyScan } from '@fettle/domain/body-scan';
import { buildRecordFields, TEST_INSTANT } from './common.ts';

export function buildBodyScan(overrides: Partial<BodyScan> = {}): BodyScan {
  return {
    ...buildRecordFields(),
    chestCm: 102,
    waistCm: 84,
    hipCm: 99,
    estBodyFatPct: 21.1,
    at: TEST_INSTANT,
    ...overrides,
  };
}
