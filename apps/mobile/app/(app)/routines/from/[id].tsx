import { buildSessionRoutine } from '@fettle/domain/routines';
import type { ReactNode } from 'react';
import { RoutineEditor } from '../../../../components/routines/RoutineEditor.tsx';
import { SessionRoute } from '../../../../components/workout/SessionRoute.tsx';
import { useCatalog } from '../../../../hooks/workout/useCatalog.ts';

export default function SessionRoutineRoute(): ReactNode {
  const catalog = useCatalog();
  return (
    <SessionRoute>
      {(workout) => <RoutineEditor prefill={buildSessionRoutine(workout, catalog)} />}
    </SessionRoute>
  );
}
