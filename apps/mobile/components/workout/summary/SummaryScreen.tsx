import { formatDate } from '@fettle/domain/common';
import { listExerciseLogs, type LoggedWorkout } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { colors } from '../../../theme.ts';
import { SessionNote } from '../../notes/SessionNote.tsx';
import { SaveRoutineButton } from './SaveRoutineButton.tsx';
import { ConnectivityNotice } from '../../shell/ConnectivityNotice.tsx';
import {
  Button,
  Column,
  HexagonBadge,
  navigateBack,
  PageTitle,
  Row,
  Screen,
} from '../../ui/index.ts';
import { WorkoutTotals } from '../WorkoutTotals.tsx';
import { ExerciseResults } from './ExerciseResults.tsx';
import { NextTargets } from './NextTargets.tsx';
import { RatingPrompt } from './RatingPrompt.tsx';
import { RecordsCard } from './RecordsCard.tsx';
import { ShareWorkoutButton } from './ShareWorkoutButton.tsx';

export function SummaryScreen(workout: LoggedWorkout): ReactNode {
  const { session, setLogs } = workout;
  const exerciseLogs = listExerciseLogs(session, setLogs, useCatalog());
  const footer = (
    <Row>
      <Column flex={1}>
        <Button label="Done" onPress={navigateBack} />
      </Column>
      <ShareWorkoutButton workout={workout} shape="square" size={56} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <ConnectivityNotice />
      <PageTitle
        overline={`${session.name} · ${formatDate(session.date, 'd MMMM')}`}
        title="Workout complete"
        trailing={<HexagonBadge icon="checkmark" color={colors.green} />}
      />
      <WorkoutTotals {...workout} />
      <RatingPrompt exerciseLogs={exerciseLogs} />
      <RecordsCard session={session} exerciseLogs={exerciseLogs} />
      <NextTargets
        performed={exerciseLogs.filter((log) => log.sets.length > 0).map((log) => log.prescription)}
        hint={session.intensity === 'low' ? 'Light sets change nothing' : undefined}
      />
      <ExerciseResults exerciseLogs={exerciseLogs} />
      <SessionNote session={session} />
      <SaveRoutineButton session={session} />
    </Screen>
  );
}
