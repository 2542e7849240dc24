import { groupByKey } from '../common/index.ts';
import { findExercise } from '../exercises/index.ts';
import { computeMeanRpe } from '../planning/intensity.ts';
import { countLiftingDays } from '../planning/splits.ts';
import type { Trainee } from '../planning/trainee.ts';
import type { SetLog } from '../workout/schema.ts';
import type { AiPlanRequest } from './schema.ts';

export function buildAiPlanRequest(trainee: Trainee, recentSets: readonly SetLog[]): AiPlanRequest {
  const countedSets = recentSets.filter(
    (set) => set.kind !== 'warmUp' && findExercise(set.exerciseCode),
  );
  const setsByCode = groupByKey(countedSets, (set) => set.exerciseCode);
  return {
    goalPath: trainee.goalPath,
    equipment: trainee.equipment,
    sessionMin: trainee.sessionMin,
    workoutCount: countLiftingDays(trainee),
    recentActivity: [...setsByCode].map(([code, sets]) => ({
      code,
      setCount: sets.length,
      heaviestKg: Math.max(...sets.map((set) => set.kg)),
      meanRpe: computeMeanRpe(sets),
    })),
  };
}
