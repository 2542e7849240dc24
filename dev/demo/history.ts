import type { Change } from '@fettle/domain/sync';
import { buildActivityHistory } from './activities.ts';
import { buildAssessmentHistory, buildCheckUpHistory } from './assessments.ts';
import { buildBodyScanHistory } from './body-scans.ts';
import type { DemoMember } from './member.ts';
import { buildNutritionHistory } from './nutrition.ts';
import { buildOwnTraining } from './own-training.ts';
import { buildTrainingHistory } from './training.ts';

export function buildDemoHistory(member: DemoMember): Change[] {
  return [
    ...buildAssessmentHistory(member),
    ...buildCheckUpHistory(member),
    ...buildBodyScanHistory(member),
    ...buildTrainingHistory(member),
    ...buildOwnTraining(member),
    ...buildActivityHistory(member),
    ...buildNutritionHistory(member),
  ];
}
