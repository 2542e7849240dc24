import { formatCount } from '@fettle/domain/common';
import type { SessionExercise } from '@fettle/domain/training-records';
import { Fragment, type ReactNode, useState } from 'react';
import { colors, spacing } from '../../theme.ts';
import { Divider, Icon, LoadingState, Row, Text, Touchable } from '../ui/index.ts';
import { PrescriptionRow } from '../workout/PrescriptionRow.tsx';
import { Inset } from './Inset.tsx';

interface PrescriptionListProps {
  /** `undefined` while the history is read. */
  exercises: readonly SessionExercise[] | undefined;
  /** The number of rows shown until the list is expanded. By default all are shown. */
  collapsedRowCount?: number;
}

export function PrescriptionList({
  exercises,
  collapsedRowCount = Infinity,
}: PrescriptionListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!exercises) return <LoadingState label="Working out your loads" />;

  const visibleExercises = isExpanded ? exercises : exercises.slice(0, collapsedRowCount);
  const isCollapsible = exercises.length > collapsedRowCount;
  return (
    <Inset padding={spacing.sm}>
      {visibleExercises.map((exercise, index) => (
        <Fragment key={exercise.code}>
          <PrescriptionRow prescription={exercise} />
          {(isCollapsible || index < exercises.length - 1) && <Divider />}
        </Fragment>
      ))}
      {isCollapsible && (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <Row justify="center" gap={spacing.xs}>
            <Text variant="smallLabel" color={colors.mutedText}>
              {isExpanded ? 'Show less' : `Show all ${formatCount(exercises.length, 'exercise')}`}
            </Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={16}
              color={colors.mutedText}
            />
          </Row>
        </Touchable>
      )}
    </Inset>
  );
}
