import type { HealthStore } from '../../providers/services/health-store.ts';

export function createHealthStore(): HealthStore {
  return {};
}
