import type { ExerciseLog } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.ts';
import { Row } from '../ui/index.ts';

interface SetProgressBarProps {
  exerciseLogs: readonly ExerciseLog[];
  /** The exercise whose next set is highlighted. */
  currentCode?: string;
}

function listSegmentColors(log: ExerciseLog, isCurrent: boolean): string[] {
  const remainingColors = Array.from({ length: log.remainingSetCount }, (_, index) =>
    isCurrent && index === 0 ? colors.text : colors.border,
  );
  return [...log.sets.map(() => colors.green), ...remainingColors];
}

/** One segment for each set, grouped by exercise. The counts must also appear as text. */
export function SetProgressBar({ exerciseLogs, currentCode }: SetProgressBarProps): ReactNode {
  return (
    <Row aria-hidden gap={7}>
      {exerciseLogs.map((log) => {
        const segmentColors = listSegmentColors(log, log.exercise.code === currentCode);
        if (segmentColors.length === 0) return null;
        return (
          <Row key={log.exercise.code} gap={2} flex={segmentColors.length}>
            {segmentColors.map((backgroundColor, index) => (
              <View key={index} style={[styles.segment, { backgroundColor }]} />
            ))}
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: radii.round },
});
