import { convertEditToRoutine, listUnusedEdits } from '@fettle/domain/routines';
import type { ReactNode } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { Button, ListCard, ListRow } from '../ui/index.ts';

/** The edited workouts that this week lacks, until the member saves them as routines. */
export function UnusedEdits({ week }: { week: WeekPlan }): ReactNode {
  const { generateId } = useServices();
  const { store } = useUserSession();
  const routineNames = useRecords('routines').map(({ name }) => name);
  const edits = listUnusedEdits(week.plan, useRecords('workoutEdits')).filter(
    ({ name }) => !routineNames.includes(name),
  );
  if (edits.length === 0) return null;
  return (
    <ListCard>
      {edits.map((edit) => (
        <ListRow
          key={edit.id}
          title={edit.name}
          description="Your edited workout isn’t in this week. Keep it as a routine?"
          trailing={
            <Button
              label="Save"
              aria-label={`Save ${edit.name} as a routine`}
              variant="secondary"
              size="small"
              onPress={() =>
                store.saveRecord('routines', { ...convertEditToRoutine(edit), id: generateId() })
              }
            />
          }
        />
      ))}
    </ListCard>
  );
}
