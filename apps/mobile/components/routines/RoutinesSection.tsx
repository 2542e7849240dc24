import { formatCount, formatDate, formatList } from '@fettle/domain/common';
import { WEEKDAY_LABELS } from '@fettle/domain/profile';
import { listRoutineWeekdays, offerRoutine, sortRoutines } from '@fettle/domain/routines';
import {
  listFinishedSessions,
  type Routine,
  type TrainingSession,
} from '@fettle/domain/training-records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useStartOwnWorkout } from '../../hooks/routines/useStartOwnWorkout.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { Poster } from '../media/Poster.tsx';
import { Button, ListCard, ListRow, Row, SectionHeader, Text, Touchable } from '../ui/index.ts';
import { UnusedEdits } from './UnusedEdits.tsx';

/** Formats `Mon, Thu · 5 exercises`, or `5 exercises · last done 14 Dec` without a weekday. */
function describeRoutine(
  { id, exercises, weekdays }: Routine,
  sessions: readonly TrainingSession[],
): string {
  const size = formatCount(exercises.length, 'exercise');
  if (weekdays.length > 0)
    return `${weekdays.map((day) => WEEKDAY_LABELS[day]).join(', ')} · ${size}`;
  const last = listFinishedSessions(sessions).find(({ routineId }) => routineId === id);
  return last ? `${size} · last done ${formatDate(last.date, 'd MMM')}` : size;
}

/** Offers to drop the planned days once the routines fill as many days as the member trains. */
function RoutinesOnlyOffer({ routines }: { routines: readonly Routine[] }): ReactNode {
  const { store } = useUserSession();
  const { showToast } = useToasts();
  const { trainingWeekdays } = useProfile();
  const routineWeekdays = listRoutineWeekdays(routines);
  const plannedWeekdays = trainingWeekdays.filter((day) => !routineWeekdays.includes(day));
  if (plannedWeekdays.length === 0 || routineWeekdays.length < trainingWeekdays.length) return null;

  async function dropPlannedDays(): Promise<void> {
    await store.updateProfile({ trainingWeekdays: routineWeekdays });
    showToast({
      message: 'Your week now has only your routines.',
      action: { label: 'Undo', onPress: () => store.updateProfile({ trainingWeekdays }) },
    });
  }

  return (
    <Row justify="space-between">
      <Text variant="caption">
        We still plan {formatList(plannedWeekdays.map((day) => WEEKDAY_LABELS[day]))} for you.
      </Text>
      <Button label="Rest instead" variant="text" size="small" onPress={dropPlannedDays} />
    </Row>
  );
}

export function RoutinesSection({ week }: { week: WeekPlan }): ReactNode {
  const routines = sortRoutines(useRecords('routines'));
  const startWorkout = useStartOwnWorkout(week);
  return (
    <>
      <SectionHeader
        title="Your routines"
        action={{ label: 'New', icon: 'add', onPress: () => router.navigate('/routines/new') }}
      />
      <ListCard>
        {routines.map((routine) => (
          <Row key={routine.id}>
            <Touchable
              accessibilityHint="Edits this routine"
              onPress={() => router.navigate(`/routines/${routine.id}`)}
              style={styles.routine}
            >
              <ListRow
                leading={<Poster clipCode={routine.exercises[0]?.code ?? ''} size={44} />}
                title={routine.name}
                description={describeRoutine(routine, week.sessions)}
              />
            </Touchable>
            <Button
              label="Start"
              aria-label={`Start ${routine.name}`}
              variant="secondary"
              size="small"
              isDisabled={!startWorkout}
              onPress={() => startWorkout?.(offerRoutine(routine, week))}
            />
          </Row>
        ))}
        {routines.length === 0 && (
          <ListRow
            title="Have a workout of your own?"
            description="Save it as a routine, and we’ll work out your next loads."
          />
        )}
      </ListCard>
      <RoutinesOnlyOffer routines={routines} />
      <UnusedEdits week={week} />
    </>
  );
}

const styles = StyleSheet.create({ routine: { flex: 1 } });
