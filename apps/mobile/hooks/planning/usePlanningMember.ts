import { buildPlanningMember, type Member } from '@fettle/domain/planning';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useRecords } from '../useRecords.ts';
import { useMember } from '../workout/useMember.ts';
import { useTrainingHistory } from '../workout/useTrainingHistory.ts';

export function usePlanningMember(): Member {
  const member = useMember();
  const today = useToday();
  const history = useTrainingHistory();
  const results = useRecords('assessmentResults');
  const calibrations = useRecords('calibrations');
  const routines = useRecords('routines');
  const workoutEdits = useRecords('workoutEdits');
  return useMemo(
    () => ({
      ...buildPlanningMember({ member, today, history, results, calibrations }),
      routines,
      workoutEdits,
    }),
    [member, today, history, results, calibrations, routines, workoutEdits],
  );
}
