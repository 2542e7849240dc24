import type { HealthStore } from '@fettle/mobile/providers/services/health-store.ts';

export class FakeHealthStore implements HealthStore {}
