import type { Change } from '@fettle/domain/sync';
import type { DemoMember } from './member.ts';

export function buildAssessmentHistory(_member: DemoMember): Change[] {
  return [];
}
