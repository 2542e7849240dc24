import type { ReactNode } from 'react';
import { SessionScreen } from '../../../components/history/SessionScreen.tsx';
import { FinishedSessionRoute } from '../../../components/workout/SessionRoute.tsx';

export default function SessionDetailRoute(): ReactNode {
  return <FinishedSessionRoute>{(workout) => <SessionScreen {...workout} />}</FinishedSessionRoute>;
}
