import { getMassUnit } from '@fettle/domain/common';
import { calibrateExercise, type LiftValues } from '@fettle/domain/loads';
import { EFFORT_CEILING, findCeilingReason } from '@fettle/domain/screening';
import {
  calibrationInputSchema,
  formatLoad,
  formatLoadValue,
} from '@fettle/domain/training-records';
import { formatEstimateValue } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useExerciseSetting } from '../../hooks/workout/useExerciseSetting.ts';
import { useMember } from '../../hooks/workout/useMember.ts';
import { colors } from '../../theme.ts';
import { MetricTile, Notice, Row } from '../ui/index.ts';

/** The estimate and the start load of `lift`, once both of its fields are valid. */
export function LiftResult({ lift }: { lift: LiftValues }): ReactNode {
  const member = useMember();
  const { units } = member;
  const exercise = useCatalog().getExercise(lift.exerciseCode);
  const { limits } = useExerciseSetting(exercise);
  const input = calibrationInputSchema.safeParse(lift);
  const result = input.success ? calibrateExercise(exercise, input.data, limits) : null;
  useAnnouncement(result && `Start load ${formatLoad(result.startLoadKg, units)}`);
  if (!result) return null;

  const { symbol } = getMassUnit(units);
  const { est1RM, startLoadKg, isUnderEmptyBar } = result;
  const ceilingReason = findCeilingReason(member.limits, exercise);
  return (
    <>
      <Row aria-live="polite">
        <MetricTile
          label="Estimated 1RM"
          value={formatEstimateValue(est1RM, units)}
          unit={symbol}
        />
        <MetricTile
          label="Start load"
          value={formatLoadValue(startLoadKg, units)}
          unit={symbol}
          color={colors.green}
        />
      </Row>
      {ceilingReason !== null && (
        <Notice message={`${EFFORT_CEILING.instruction}. ${ceilingReason}`} />
      )}
      {isUnderEmptyBar && (
        <Notice message="That’s lighter than the empty bar, so you’ll start with an easier version, such as dumbbells." />
      )}
    </>
  );
}
