import { formatTimestamp } from '@fettle/domain/common';
import type { TrainingSession } from '@fettle/domain/training-records';
import { countSets, listExerciseLogs } from '@fettle/domain/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useSessionSetLogs } from '../../hooks/workout/useSessionSetLogs.ts';
import { spacing } from '../../theme.ts';
import { Button, Card, PageTitle, Row } from '../ui/index.ts';
import { FinishButton } from './FinishButton.tsx';
import { SetProgressBar } from './SetProgressBar.tsx';

export function ResumeCard({ session }: { session: TrainingSession }): ReactNode {
  const today = useToday();
  const catalog = useCatalog();
  const setLogs = useSessionSetLogs([session]);
  if (!setLogs) return null;

  const exerciseLogs = listExerciseLogs(session, setLogs, catalog);
  const setCounts = countSets(exerciseLogs);
  const { doneCount, totalCount } = setCounts;

  return (
    <Card gap={spacing.lg}>
      <PageTitle
        overline={`In progress · started ${formatTimestamp(session.startedAt, today)}`}
        title={session.name}
        description={
          doneCount < totalCount ? `Set ${doneCount + 1} of ${totalCount} is next` : 'No sets left'
        }
      />
      <SetProgressBar exerciseLogs={exerciseLogs} />
      <Row>
        <Button
          label="Resume"
          icon="play"
          flex={2}
          onPress={() => router.navigate(`/workout/${session.id}`)}
        />
        <FinishButton
          label="Finish"
          variant="secondary"
          flex={1}
          session={session}
          setCounts={setCounts}
          onFinished={() => router.navigate(`/summary/${session.id}`)}
        />
      </Row>
    </Card>
  );
}
