import { formatList } from '@fettle/domain/common';
import { isProgressive } from '@fettle/domain/loads';
import type { SetLog } from '@fettle/domain/training-records';
import { type CurrentSet, listSetsWithDrops, listSupersetLogs } from '@fettle/domain/workout';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme.ts';
import { TechniqueCard } from '../../exercises/TechniqueCard.tsx';
import { ExerciseNote } from '../../notes/ExerciseNote.tsx';
import { Button, Column, IconCaption, Row, Text } from '../../ui/index.ts';
import { ChangePill } from '../ChangePill.tsx';
import { SetList } from '../sets/SetList.tsx';
import { ExerciseActions } from './ExerciseActions.tsx';
import { ExerciseCard } from './ExerciseCard.tsx';
import { WarmUps } from './WarmUps.tsx';

/** The logged sets or, before the first one, the warm-ups and the reason for the target. */
function SetsPanel({ log, onLog, onEdit }: ComponentProps<typeof WarmUps>): ReactNode {
  const { exercise, prescription } = log;
  const sets = listSetsWithDrops(log);
  if (sets.length > 0) {
    return (
      <Column style={styles.panel}>
        <SetList exercise={exercise} sets={sets} onEdit={onEdit} />
      </Column>
    );
  }
  if (!isProgressive(exercise, prescription.role)) return null;
  return (
    <Column style={styles.panel}>
      <WarmUps log={log} onLog={onLog} onEdit={onEdit} />
      <Row style={styles.reason}>
        <ChangePill prescription={prescription} />
        <Text variant="caption" style={styles.reasonText}>
          {prescription.reason}
        </Text>
      </Row>
    </Column>
  );
}

interface ExerciseViewProps {
  workout: ActiveWorkout;
  currentSet: CurrentSet;
  onEditSet: (set: SetLog) => void;
  /** The form of `currentSet`. */
  children: ReactNode;
}

export function ExerciseView({
  workout,
  currentSet,
  onEditSet,
  children,
}: ExerciseViewProps): ReactNode {
  const { log } = currentSet;
  const { exercise, prescription } = log;
  const { setting } = useExerciseSetting(exercise);
  const isShortScreen = useIsShortScreen();
  const isNoteFirst = Boolean(setting.note) && !isShortScreen;
  const supersetNames = listSupersetLogs(workout.exerciseLogs, log)
    .filter((other) => other !== log && !other.prescription.isSkipped)
    .map((other) => other.exercise.pluralName);
  return (
    <>
      <ExerciseCard prescription={prescription} note={setting.note} />
      {isNoteFirst && <ExerciseNote exercise={exercise} />}
      {children}
      {supersetNames.length > 0 && (
        <IconCaption icon="repeat" text={`Superset with ${formatList(supersetNames)}`} />
      )}
      <SetsPanel log={log} onLog={workout.logSet} onEdit={onEditSet} />
      {currentSet.kind === 'extra' ? (
        <Button
          label="Cancel this set"
          variant="outlined"
          size="small"
          onPress={() => workout.selectExercise(null)}
        />
      ) : (
        <ExerciseActions workout={workout} log={log} />
      )}
      {!isNoteFirst && <ExerciseNote exercise={exercise} />}
      {!exercise.isPlaceholder && <TechniqueCard exercise={exercise} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, borderRadius: radii.md, backgroundColor: colors.card },
  reason: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  reasonText: { flex: 1 },
});
