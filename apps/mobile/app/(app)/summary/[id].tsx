import type { ReactNode } from 'react';
import { FinishedSessionRoute } from '../../../components/workout/SessionRoute.tsx';
import { SummaryScreen } from '../../../components/workout/summary/SummaryScreen.tsx';

export default function SummaryRoute(): ReactNode {
  return <FinishedSessionRoute>{(workout) => <SummaryScreen {...workout} />}</FinishedSessionRoute>;
}
