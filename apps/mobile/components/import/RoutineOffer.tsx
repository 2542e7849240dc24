import type { LocalDate } from '@fettle/domain/common';
import { buildSessionRoutine } from '@fettle/domain/routines';
import type { ReactNode } from 'react';
import { useDatedRecords, useRecords } from '../../hooks/useRecords.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { colors } from '../../theme.ts';
import { Button, ListRow, Pill } from '../ui/index.ts';

interface RoutineOfferProps {
  sessionId: string;
  date: LocalDate;
}

export function RoutineOffer({ sessionId, date }: RoutineOfferProps): ReactNode {
  const { generateId } = useServices();
  const { store } = useUserSession();
  const catalog = useCatalog();
  const routines = useRecords('routines');
  const range = { from: date, to: date };
  const session = useDatedRecords('trainingSessions', range)?.find(({ id }) => id === sessionId);
  const setLogs = useDatedRecords('setLogs', range);
  if (!session || !setLogs) return null;

  const routine = buildSessionRoutine({ session, setLogs }, catalog);
  if (routine.exercises.length === 0) return null;
  return (
    <ListRow
      title={routine.name}
      description={routine.exercises.map(({ code }) => catalog.getExercise(code).name).join(', ')}
      trailing={
        routines.some(({ name }) => name === routine.name) ? (
          <Pill icon="checkmark" label="Saved" color={colors.green} />
        ) : (
          <Button
            label="Save"
            aria-label={`Save ${routine.name} as a routine`}
            variant="secondary"
            size="small"
            onPress={() => store.saveRecord('routines', { ...routine, id: generateId() })}
          />
        )
      }
    />
  );
}
