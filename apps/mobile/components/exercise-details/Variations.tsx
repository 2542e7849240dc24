import type { Exercise } from '@fettle/domain/exercises';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { ListCard, Pill, SectionHeader } from '../ui/index.ts';
import { ExerciseRow } from '../exercises/ExerciseRow.tsx';

function VariationRow({ code, label }: { code: string; label: string }): ReactNode {
  return (
    <ExerciseRow
      exercise={useCatalog().getExercise(code)}
      trailing={<Pill label={label} />}
      onSelect={() => router.navigate(`/exercises/${code}`)}
    />
  );
}

export function Variations({
  exercise: { easierCode, harderCode },
}: {
  exercise: Exercise;
}): ReactNode {
  if (easierCode === undefined && harderCode === undefined) return null;
  return (
    <>
      <SectionHeader title="Variations" />
      <ListCard>
        {easierCode !== undefined && <VariationRow code={easierCode} label="Easier" />}
        {harderCode !== undefined && <VariationRow code={harderCode} label="Harder" />}
      </ListCard>
    </>
  );
}
