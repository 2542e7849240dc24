import { groupByKey } from '../common/index.ts';
import { findExercise } from '../exercises/index.ts';
import { countLiftingDays } from '../planning/day-kinds.ts';
import { computeMeanRpe } from '../planning/intensity.ts';
import type { Member } from '../planning/member.ts';
import type { SetLog } from '../training-records/index.ts';
import type { AiPlanRequest } from './schema.ts';

export function buildAiPlanRequest(member: Member, recentSets: readonly SetLog[]): AiPlanRequest {
  const countedSets = recentSets.filter(
    (set) => set.kind !== 'warmUp' && findExercise(set.exerciseCode),
  );
  const setsByCode = groupByKey(countedSets, (set) => set.exerciseCode);
  return {
    goalPath: member.goalPath,
    equipment: member.equipment,
    sessionMin: member.sessionMin,
    workoutCount: countLiftingDays(member),
    recentActivity: [...setsByCode].map(([code, sets]) => ({
      code,
      setCount: sets.length,
      heaviestKg: Math.max(...sets.map((set) => set.kg)),
      meanRpe: computeMeanRpe(sets),
    })),
  };
}
