import { formatCount, formatDate } from '@fettle/domain/common';
import {
  estimateMinutes,
  getCurrentWorkout,
  getWorkoutKey,
  listWeekWorkouts,
  type WeekWorkout,
} from '@fettle/domain/planning';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useWorkoutTargets } from '../../hooks/planning/useWorkoutTargets.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { colors, spacing } from '../../theme.ts';
import { Poster } from '../media/Poster.tsx';
import { PrescriptionList } from '../planning/PrescriptionList.tsx';
import {
  Button,
  Column,
  Icon,
  ListCard,
  ListRow,
  Pill,
  SectionHeader,
  Touchable,
} from '../ui/index.ts';

const STATUS_PILLS = {
  done: { label: 'Done', color: colors.green },
  missed: { label: 'Missed', color: colors.amber },
};

function WorkoutRow({ week, item }: { week: WeekPlan; item: WeekWorkout }): ReactNode {
  const catalog = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  const { date, status } = item;
  const workout = getCurrentWorkout(item.workout, week);
  const { routineId, editId } = workout;
  const exercises = useWorkoutTargets(workout, week);
  const minutes = estimateMinutes({ ...workout, exercises }, catalog);
  const summary = `${formatDate(date, 'EEE')} · ${formatCount(exercises.length, 'exercise')} · ${minutes}\u00a0min`;
  const posterExercise = exercises.find(({ role }) => role === 'main') ?? exercises[0];
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          leading={<Poster clipCode={posterExercise?.code ?? ''} size={44} />}
          title={workout.name}
          description={status === 'planned' ? summary : formatDate(date, 'EEEE')}
          trailing={
            <>
              <Column align="flex-end" gap={spacing.xs}>
                {status !== 'planned' && <Pill {...STATUS_PILLS[status]} />}
                {editId ? <Pill label="Edited" /> : null}
              </Column>
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                color={colors.mutedText}
              />
            </>
          }
        />
      </Touchable>
      {isExpanded && (
        <Column gap={spacing.sm} style={styles.exercises}>
          <PrescriptionList exercises={exercises} />
          <Button
            label="Edit workout"
            aria-label={`Edit ${workout.name}`}
            icon="pencil"
            variant="outlined"
            size="small"
            onPress={() =>
              router.navigate(
                routineId ? `/routines/${routineId}` : `/planned/${getWorkoutKey(workout)}`,
              )
            }
          />
        </Column>
      )}
    </>
  );
}

export function PlanWorkouts({ week }: { week: WeekPlan }): ReactNode {
  const items = listWeekWorkouts(week.plan, week.sessions, week.today);
  return (
    <>
      <SectionHeader title="Workouts" />
      <ListCard>
        {items.map((item) => (
          <WorkoutRow key={item.plannedDate} week={week} item={item} />
        ))}
        {items.length === 0 && (
          <ListRow
            title="No training days left this week"
            description="Your workouts start next week."
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ exercises: { paddingBottom: spacing.md } });
