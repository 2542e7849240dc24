import { listNextTargets } from '@fettle/domain/loads';
import type { SessionExercise } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { useLoadContext } from '../../../hooks/workout/useLoadContext.ts';
import { ListCard, SectionHeader } from '../../ui/index.ts';
import { NextTargetRow } from './NextTargetRow.tsx';

interface NextTargetsProps {
  performed: readonly SessionExercise[];
  hint?: string;
}

/** What follows each of the `performed` exercises, with its reason and a way to change it. */
export function NextTargets({ performed, hint }: NextTargetsProps): ReactNode {
  const context = useLoadContext();
  const targets = listNextTargets(performed, context);
  if (targets.length === 0) return null;
  return (
    <>
      <SectionHeader title="Next time" hint={hint} />
      <ListCard>
        {targets.map((target) => (
          <NextTargetRow key={target.last.code} {...target} context={context} />
        ))}
      </ListCard>
    </>
  );
}
