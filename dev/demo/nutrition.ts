import type { Change } from '@fettle/domain/sync';
import type { DemoMember } from './member.ts';

export function buildNutritionHistory(_member: DemoMember): Change[] {
  return [];
}
