import { isEasyWorkout, type PlannedWorkout } from '@fettle/domain/planning';
import type { Intensity } from '@fettle/domain/training-records';
import type { ComponentProps, ReactNode } from 'react';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { colors } from '../../theme.ts';
import { Pill } from '../ui/index.ts';

const INTENSITY_PILLS: Record<Intensity, ComponentProps<typeof Pill>> = {
  high: { label: 'High intensity', icon: 'flash', color: colors.orange },
  moderate: { label: 'Moderate intensity', color: colors.amber },
  low: { label: 'Low intensity', icon: 'leaf', color: colors.blue },
};

export function IntensityPill({
  session,
}: {
  session: PlannedWorkout & { intensity: Intensity };
}): ReactNode {
  const catalog = useCatalog();
  // `high` means the full session, which would be a misleading label for a walk.
  if (session.intensity === 'high' && isEasyWorkout(session, catalog)) {
    return <Pill label="Full session" color={colors.green} />;
  }
  return <Pill {...INTENSITY_PILLS[session.intensity]} />;
}
