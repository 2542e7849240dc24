import { describeTargetChange, type TargetChange } from '@fettle/domain/loads';
import type { SessionExercise } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors } from '../../theme.ts';
import { Pill } from '../ui/index.ts';

export const CHANGE_COLORS: Record<TargetChange['direction'], string> = {
  up: colors.green,
  down: colors.amber,
  hold: colors.mutedText,
  new: colors.blue,
};

export function ChangePill({ prescription }: { prescription: SessionExercise }): ReactNode {
  const { direction, label } = describeTargetChange(prescription, useProfile().units);
  return direction === 'new' ? null : <Pill label={label} color={CHANGE_COLORS[direction]} />;
}
