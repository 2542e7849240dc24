import { describeTargetChange, type TargetChange } from '@fettle/domain/loads';
import type { SessionExercise } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { colors } from '../../theme.ts';
import { Pill } from '../ui/index.ts';

export const CHANGE_COLORS: Record<TargetChange['direction'], string> = {
  up: colors.green,
  down: colors.amber,
};

export function ChangePill({ prescription }: { prescription: SessionExercise }): ReactNode {
  const exercise = useCatalog().getExercise(prescription.code);
  const change = describeTargetChange(exercise, prescription, useProfile().units);
  if (change) return <Pill label={change.label} color={CHANGE_COLORS[change.direction]} />;
  return prescription.previous && <Pill label="Hold" />;
}
