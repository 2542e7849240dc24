import { type ReactNode, useState } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { ListCard, ListRow, SwitchRow } from '../ui/index.ts';
import { OwnExerciseSheet } from '../exercises/OwnExerciseSheet.tsx';

export function OwnExerciseActions({ code }: { code: string }): ReactNode {
  const { store } = useUserSession();
  const record = useRecords('ownExercises').find(({ id }) => id === code);
  const [isEditing, setIsEditing] = useState(false);
  if (!record) return null;
  return (
    <>
      <ListCard>
        <ListRow
          title="Edit exercise"
          description="Name, muscles and equipment"
          onPress={() => setIsEditing(true)}
        />
        <SwitchRow
          title="Archived"
          description="Hides it from searches. Its history and your routines keep it."
          value={record.isArchived}
          onChange={(isArchived) => store.saveRecord('ownExercises', { ...record, isArchived })}
        />
      </ListCard>
      {isEditing && <OwnExerciseSheet record={record} onClose={() => setIsEditing(false)} />}
    </>
  );
}
