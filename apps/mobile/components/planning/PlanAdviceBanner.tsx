import type { ReactNode } from 'react';
import { AdviceBanner } from '../profile/AdviceNotice.tsx';

export function PlanAdviceBanner(): ReactNode {
  return <AdviceBanner effect="Workouts stay at moderate intensity or below." />;
}
