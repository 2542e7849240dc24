import type { PlannedExercise } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { Text } from '../ui/index.ts';

export function SupersetLabel({ entry: { supersetNo } }: { entry: PlannedExercise }): ReactNode {
  if (!supersetNo) return null;
  return (
    <Text variant="overline" color={colors.blue}>
      Superset {supersetNo}
    </Text>
  );
}
