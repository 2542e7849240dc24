import {
  describeExerciseLog,
  type ExerciseLog,
  findPersonalRecord,
  listExerciseLogs,
  type LoggedWorkout,
} from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useTrainingHistory } from '../../hooks/workout/useTrainingHistory.ts';
import { colors, fonts } from '../../theme.ts';
import { Column, Icon, Row, Text } from '../ui/index.ts';

/** The space before the final unit, where a line must not break. */
const UNIT_SPACE_PATTERN = / (?=\w+$)/;

function SessionLine({ log, isRecord }: { log: ExerciseLog; isRecord: boolean }): ReactNode {
  const { prefix, suffix } = describeExerciseLog(log, useProfile().units);
  return (
    <Row gap={6}>
      <Text color={colors.mutedText} style={styles.text}>
        {prefix}
        <Text style={[styles.text, styles.name]}>{log.exercise.pluralName}</Text>
        {suffix.replace(UNIT_SPACE_PATTERN, '\u00a0')}
      </Text>
      {isRecord && (
        <View accessible role="img" aria-label="Personal record">
          <Icon name="trophy" size={14} color={colors.amber} />
        </View>
      )}
    </Row>
  );
}

/** One plain sentence for each exercise that has a set. */
export function SessionLines({ session, setLogs }: LoggedWorkout): ReactNode {
  const history = useTrainingHistory();
  const logs = listExerciseLogs(session, setLogs, useCatalog()).filter(
    (log) => log.sets.length > 0,
  );
  return (
    <Column gap={2}>
      {logs.map((log) => (
        <SessionLine
          key={log.exercise.code}
          log={log}
          isRecord={findPersonalRecord(log, session, history) !== undefined}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 14 },
  name: { fontFamily: fonts.medium },
});
