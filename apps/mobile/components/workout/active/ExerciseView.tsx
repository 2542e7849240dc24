import { isProgressive } from '@fettle/domain/loads';
import type { CurrentSet, SetLog } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme.ts';
import { TechniqueCard } from '../../exercises/TechniqueCard.tsx';
import { Button, Column, Row, Text } from '../../ui/index.ts';
import { ChangePill } from '../ChangePill.tsx';
import { SetList } from '../sets/SetList.tsx';
import { ExerciseActions } from './ExerciseActions.tsx';
import { ExerciseCard } from './ExerciseCard.tsx';
import { WarmUps } from './WarmUps.tsx';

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
  const { exercise, prescription, sets } = log;
  const isShortScreen = useIsShortScreen();
  const loggedSets = sets.length > 0 && (
    <Column style={styles.panel}>
      <SetList exercise={exercise} sets={sets} onEdit={onEditSet} />
    </Column>
  );
  return (
    <>
      <ExerciseCard prescription={prescription} />
      {!isShortScreen && loggedSets}
      {sets.length === 0 && isProgressive(prescription) && (
        <Column style={styles.panel}>
          <Row style={styles.reason}>
            <ChangePill prescription={prescription} />
            <Text variant="caption" style={styles.reasonText}>
              {prescription.reason}
            </Text>
          </Row>
          <WarmUps log={log} onLog={workout.logSet} onEdit={onEditSet} />
        </Column>
      )}
      {children}
      {isShortScreen && loggedSets}
      {currentSet.kind === 'extra' ? (
        <Button
          label="Cancel this set"
          variant="outlined"
          size="small"
          onPress={() => workout.selectExercise(null)}
        />
      ) : (
        <ExerciseActions workout={workout} exercise={exercise} />
      )}
      <TechniqueCard exercise={exercise} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, borderRadius: radii.md, backgroundColor: colors.card },
  reason: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  reasonText: { flex: 1 },
});
