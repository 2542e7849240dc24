import { formatSets } from '@fettle/domain/training-records';
import { countUnloggedSets, type ExerciseLog } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { ListCard, ListRow, Pill, SectionHeader } from '../../ui/index.ts';

function ResultPill({ log }: { log: ExerciseLog }): ReactNode {
  if (log.prescription.isReplaced) return <Pill label="Swapped" />;
  if (log.sets.length === 0) return <Pill label="Skipped" />;
  const unloggedCount = countUnloggedSets(log);
  if (unloggedCount > 0) return <Pill label={`${unloggedCount} skipped`} />;
  return <Pill label="Done" color={colors.green} />;
}

/** What was done and skipped in a finished workout. */
export function ExerciseResults({
  exerciseLogs,
}: {
  exerciseLogs: readonly ExerciseLog[];
}): ReactNode {
  const { units } = useProfile();
  return (
    <>
      <SectionHeader title="This workout" />
      <ListCard>
        {exerciseLogs.map((log) => (
          <ListRow
            key={log.exercise.code}
            title={log.exercise.name}
            description={
              log.sets.length > 0 ? formatSets(log.exercise, log.sets, units) : undefined
            }
            leading={<Poster clipCode={log.exercise.code} size={44} />}
            trailing={<ResultPill log={log} />}
          />
        ))}
      </ListCard>
    </>
  );
}
