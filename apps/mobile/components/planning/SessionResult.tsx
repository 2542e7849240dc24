import { formatCount } from '@fettle/domain/common';
import type { TrainingSession } from '@fettle/domain/training-records';
import {
  countSets,
  getDurationMin,
  hasUnratedSets,
  listExerciseLogs,
} from '@fettle/domain/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useSessionSetLogs } from '../../hooks/workout/useSessionSetLogs.ts';
import { colors, spacing } from '../../theme.ts';
import { SessionLines } from '../workout/SessionLines.tsx';
import { Button, Column, IconTile, ListRow } from '../ui/index.ts';
import { Inset } from './Inset.tsx';

export function SessionResult({ session }: { session: TrainingSession }): ReactNode {
  const catalog = useCatalog();
  const setLogs = useSessionSetLogs([session]);
  if (!setLogs) return null;
  const exerciseLogs = listExerciseLogs(session, setLogs, catalog);
  const { doneCount } = countSets(exerciseLogs);
  return (
    <Column gap={spacing.md}>
      <Inset>
        <ListRow
          leading={<IconTile name="barbell" color={colors.green} />}
          title={session.name}
          description={`${formatCount(doneCount, 'set')} · ${getDurationMin(session)} min`}
          onPress={() => router.navigate(`/history/${session.id}`)}
        />
      </Inset>
      <SessionLines session={session} setLogs={setLogs} />
      {exerciseLogs.some(hasUnratedSets) && (
        <Button
          label="Rate your effort"
          icon="speedometer-outline"
          size="medium"
          onPress={() => router.navigate(`/summary/${session.id}`)}
        />
      )}
    </Column>
  );
}
