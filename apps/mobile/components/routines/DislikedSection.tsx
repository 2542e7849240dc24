import type { ReactNode } from 'react';
import { useDislikedExercises } from '../../hooks/routines/useDislikedExercises.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { Poster } from '../media/Poster.tsx';
import { Button, ListCard, ListRow, SectionHeader } from '../ui/index.ts';

export function DislikedSection(): ReactNode {
  const catalog = useCatalog();
  const { dislikedCodes, setDisliked } = useDislikedExercises();
  if (dislikedCodes.length === 0) return null;
  return (
    <>
      <SectionHeader title="Not suggested" />
      <ListCard>
        {dislikedCodes.map(catalog.getExercise).map(({ code, name }) => (
          <ListRow
            key={code}
            leading={<Poster clipCode={code} size={44} />}
            title={name}
            trailing={
              <Button
                label="Allow"
                aria-label={`Allow ${name}`}
                variant="secondary"
                size="small"
                onPress={() => setDisliked(code, false)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
