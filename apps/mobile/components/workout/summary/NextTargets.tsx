import { hasNextTarget, replanExercise } from '@fettle/domain/loads';
import type { SessionExercise } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useLoadContext } from '../../../hooks/workout/useLoadContext.ts';
import { useMember } from '../../../hooks/workout/useMember.ts';
import { usePrescriptions } from '../../../hooks/workout/usePrescriptions.ts';
import { ListCard, LoadingState, SectionHeader } from '../../ui/index.ts';
import { NextTargetRow } from './NextTargetRow.tsx';

interface NextTargetsProps {
  performed: readonly SessionExercise[];
  hint?: string;
}

/** What follows each of the `performed` exercises, with its reason and a way to change it. */
export function NextTargets({ performed, hint }: NextTargetsProps): ReactNode {
  const member = useMember();
  const progressive = performed.filter(hasNextTarget);
  const exercises = progressive.map((exercise) => replanExercise(exercise, member));
  const prescriptions = usePrescriptions({ exercises, intensity: 'high', checkIns: [] });
  const codes = [...progressive, ...(prescriptions ?? [])].map(({ code }) => code);
  const context = useLoadContext({ plannedCodes: exercises.map(({ code }) => code), codes });

  if (progressive.length === 0) return null;
  if (!prescriptions || !context) return <LoadingState />;
  return (
    <>
      <SectionHeader title="Next time" hint={hint} />
      <ListCard>
        {progressive.map((last, index) => {
          const next = prescriptions[index];
          return (
            next && <NextTargetRow key={last.code} last={last} next={next} context={context} />
          );
        })}
      </ListCard>
    </>
  );
}
