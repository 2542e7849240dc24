import { findLastEntry, listWorkingSets } from '@fettle/domain/exercise-history';
import type { Exercise } from '@fettle/domain/exercises';
import { isProgressive } from '@fettle/domain/loads';
import {
  formatPrescription,
  formatSets,
  type SessionExercise,
} from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { useTrainingHistory } from '../../../hooks/workout/useTrainingHistory.ts';
import { colors, spacing } from '../../../theme.ts';
import { DemoVideo } from '../../media/DemoVideo.tsx';
import { Card, Column, Text } from '../../ui/index.ts';

function LastTime({ exercise }: { exercise: Exercise }): ReactNode {
  const { units } = useProfile();
  const entry = findLastEntry(useTrainingHistory(), exercise.code);
  const sets = entry ? listWorkingSets(entry) : [];
  return (
    <Column>
      <Text variant="overline">Last time</Text>
      <Text color={colors.mutedText}>
        {sets.length > 0 ? formatSets(exercise, sets, units) : 'Nothing yet'}
      </Text>
    </Column>
  );
}

export function ExerciseCard({ prescription }: { prescription: SessionExercise }): ReactNode {
  const { units } = useProfile();
  const isShortScreen = useIsShortScreen();
  const exercise = useCatalog().getExercise(prescription.code);
  return (
    <Card gap={0} style={styles.card}>
      <Column gap={spacing.xs} justify="space-between" style={styles.details}>
        <Text variant={isShortScreen ? 'heading' : 'headline'} role="heading">
          {exercise.name}
        </Text>
        <Column>
          <Text variant="overline">Target</Text>
          <Text variant="label">{formatPrescription(exercise, prescription, units)}</Text>
        </Column>
        {isProgressive(exercise, prescription.role) && <LastTime exercise={exercise} />}
      </Column>
      <DemoVideo
        clipCode={exercise.code}
        label={exercise.name}
        style={[styles.video, isShortScreen && styles.smallVideo]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  details: { flex: 1, paddingVertical: spacing.md, paddingLeft: 14, paddingRight: spacing.xs },
  video: {
    width: '54%',
    height: 'auto',
    minHeight: 164,
    borderWidth: 0,
    borderLeftWidth: 1,
    borderColor: colors.fill,
    borderRadius: 0,
  },
  smallVideo: { width: '46%', minHeight: 120 },
});
