import { formatTimer } from '@fettle/domain/common';
import { prescribeChosenExercise } from '@fettle/domain/loads';
import { findChoiceRestriction } from '@fettle/domain/planning';
import { formatPrescription, type PlannedExercise } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import { colors, spacing } from '../../theme.ts';
import { Poster } from '../media/Poster.tsx';
import { Column, Icon, Row, Text, Touchable } from '../ui/index.ts';
import { SupersetLabel } from '../workout/SupersetLabel.tsx';

interface EntryRowProps {
  entry: PlannedExercise;
  /** With controls, the row itself is not a button. */
  controls?: ReactNode;
  onEdit: () => void;
}

/** An exercise of the editor, with its next targets. */
export function EntryRow({ entry, controls, onEdit }: EntryRowProps): ReactNode {
  const context = useLoadContext();
  const exercise = context.catalog.getExercise(entry.code);
  const prescription = prescribeChosenExercise(entry, 'high', context);
  const restriction = findChoiceRestriction(exercise, entry, context.member);
  const rest = entry.restSeconds > 0 ? ` · rest\u00a0${formatTimer(entry.restSeconds)}` : '';
  const content = (
    <Row gap={spacing.md} style={styles.row}>
      <Poster clipCode={entry.code} size={44} />
      <Column flex={1} gap={1}>
        <SupersetLabel entry={entry} />
        <Text variant="label">{exercise.name}</Text>
        {restriction === null ? (
          <Text variant="caption">
            {formatPrescription(exercise, prescription, context.member.units) + rest}
          </Text>
        ) : (
          <Text variant="caption" color={colors.amber}>
            Left out for now. {restriction}
          </Text>
        )}
      </Column>
      {controls ?? <Icon name="chevron-forward" size={18} color={colors.mutedText} />}
    </Row>
  );
  return controls ? content : <Touchable onPress={onEdit}>{content}</Touchable>;
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
