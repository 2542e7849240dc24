import { type Exercise, MUSCLE_LABELS } from '@fettle/domain/exercises';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Card, Column, Divider, Icon, Pill, Row, Text } from '../ui/index.ts';

/** The cues of an exercise, and its muscles with the primary one highlighted. */
export function TechniqueCard({ exercise }: { exercise: Exercise }): ReactNode {
  const [primaryMuscle, ...secondaryMuscles] = exercise.muscles;
  return (
    <Card gap={spacing.lg}>
      {exercise.cues.length > 0 && (
        <>
          <Column gap={spacing.sm}>
            <Text variant="overline" role="heading">
              How to do it
            </Text>
            {exercise.cues.map((cue) => (
              <Row key={cue} align="flex-start">
                <Icon name="checkmark-circle" color={colors.orange} />
                <Text>{cue}</Text>
              </Row>
            ))}
          </Column>
          <Divider />
        </>
      )}
      <Column gap={spacing.sm}>
        <Text variant="overline" role="heading">
          Muscles
        </Text>
        <Row style={styles.muscles}>
          <Pill label={MUSCLE_LABELS[primaryMuscle]} color={colors.orange} />
          {secondaryMuscles.map((muscle) => (
            <Pill key={muscle} label={MUSCLE_LABELS[muscle]} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  muscles: { flexWrap: 'wrap' },
});
