import { formatPrescription, type SessionExercise } from '@fettle/domain/training-records';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { colors, spacing } from '../../theme.ts';
import { Poster } from '../media/Poster.tsx';
import { Button, Column, Row, Text, Touchable } from '../ui/index.ts';
import { ChangePill } from './ChangePill.tsx';
import { SupersetLabel } from './SupersetLabel.tsx';

/** An exercise with its targets. A tap shows the reason for them. */
export function PrescriptionRow({ prescription }: { prescription: SessionExercise }): ReactNode {
  const { units } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const exercise = useCatalog().getExercise(prescription.code);
  const { code, name } = exercise;
  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap={spacing.md} style={styles.summary}>
          <Poster clipCode={code} size={52} />
          <Column flex={1} gap={1}>
            <SupersetLabel entry={prescription} />
            <Text variant="label">{name}</Text>
            <Text variant="caption">{formatPrescription(exercise, prescription, units)}</Text>
          </Column>
          <ChangePill prescription={prescription} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Row justify="space-between" style={styles.details}>
          <Text variant="caption" color={colors.text}>
            {prescription.reason}
          </Text>
          <Button
            label="Details"
            aria-label={`Details of ${name}`}
            variant="text"
            size="small"
            onPress={() => router.navigate(`/exercises/${code}`)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
  details: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
});
