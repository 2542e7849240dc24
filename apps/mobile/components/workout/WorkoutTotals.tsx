import { getMassUnit, sumValues } from '@fettle/domain/common';
import {
  computeVolumeKg,
  countSets,
  countUnloggedSets,
  formatVolumeValue,
  getDurationMin,
  listExerciseLogs,
  type LoggedWorkout,
} from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { spacing } from '../../theme.ts';
import { Card, MetricTile } from '../ui/index.ts';

export function WorkoutTotals({ session, setLogs }: LoggedWorkout): ReactNode {
  const { units } = useProfile();
  const catalog = useCatalog();
  const exerciseLogs = listExerciseLogs(session, setLogs, catalog);
  const { doneCount } = countSets(exerciseLogs);
  const totalCount = doneCount + sumValues(exerciseLogs, countUnloggedSets);
  const volumeKg = computeVolumeKg(setLogs, catalog);
  const exerciseCount = exerciseLogs.filter((log) => log.sets.length > 0).length;
  return (
    <Card gap={spacing.sm} style={styles.card}>
      <MetricTile label="Duration" value={String(getDurationMin(session))} unit="min" />
      <MetricTile label="Sets" value={String(doneCount)} unit={`of ${totalCount}`} />
      {volumeKg > 0 ? (
        <MetricTile
          label="Volume"
          value={formatVolumeValue(volumeKg, units)}
          unit={getMassUnit(units).symbol}
        />
      ) : (
        <MetricTile label="Exercises" value={String(exerciseCount)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
});
