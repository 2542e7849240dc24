import type { ReactNode } from 'react';
import { useDislikedExercises } from '../../hooks/routines/useDislikedExercises.ts';
import { ListCard, SwitchRow } from '../ui/index.ts';

export function DislikeSwitch({ code }: { code: string }): ReactNode {
  const { dislikedCodes, setDisliked } = useDislikedExercises();
  return (
    <ListCard>
      <SwitchRow
        title="Don’t suggest this again"
        description="Your plan uses another exercise instead."
        value={dislikedCodes.includes(code)}
        onChange={(isDisliked) => setDisliked(code, isDisliked)}
      />
    </ListCard>
  );
}
